import { CAPTURE_TIMEOUT_MS, createScanSession } from '../../../src/features/scan/createScanSession';
import { createFakeImages, type FakeImagesOptions } from '../../fakes/images';
import { createFakeRecognizer, createPendingRecognition, type FakeRecognition } from '../../fakes/recognizer';

function setUp(results: FakeRecognition[], imageOptions?: FakeImagesOptions) {
  const images = createFakeImages(imageOptions);
  const session = createScanSession({ images, recognizer: createFakeRecognizer({ results }) });
  const takePhoto = jest.fn(async () => images.addTemporaryImage());
  const startScan = async () => {
    void session.getState().start(takePhoto, 3);
    await jest.advanceTimersByTimeAsync(0);
  };
  const getTexts = () => session.getState().captures.map((capture) => capture.lines[0].text);
  return { images, session, takePhoto, startScan, getTexts };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('scan session', () => {
  it('recognises three photos in order', async () => {
    const { session, startScan, getTexts } = setUp([['a'], ['b'], ['c']]);
    await startScan();
    expect(getTexts()).toEqual(['a', 'b', 'c']);
    expect(session.getState().status).toBe('complete');
  });

  it('takes all photos without waiting for recognition', async () => {
    const { session, takePhoto, startScan } = setUp([createPendingRecognition().promise]);
    await startScan();
    expect(takePhoto).toHaveBeenCalledTimes(3);
    expect(session.getState().isTakingPhotos).toBe(false);
  });

  it('publishes the first capture while the second is pending', async () => {
    const { session, startScan, getTexts } = setUp([['a'], createPendingRecognition().promise]);
    await startScan();
    expect(getTexts()).toEqual(['a']);
    expect(session.getState().status).toBe('running');
  });

  it('completes with the first capture when the second fails', async () => {
    const { session, startScan, getTexts } = setUp([['a'], new Error('Text recognition failed')]);
    await startScan();
    expect(getTexts()).toEqual(['a']);
    expect(session.getState()).toMatchObject({ status: 'complete', failure: null });
  });

  it('fails when the camera takes no photo', async () => {
    const { session, takePhoto, startScan } = setUp([['a']]);
    takePhoto.mockRejectedValue(new Error('Camera is not ready'));
    await startScan();
    expect(session.getState()).toMatchObject({ status: 'failed', failure: 'error' });
  });

  it('reports a photo that cannot be decoded', async () => {
    const { session, startScan } = setUp([['a']], { isDecodable: false });
    await startScan();
    expect(session.getState().failure).toBe('unreadablePhoto');
  });

  it('times out when recognition does not finish', async () => {
    const { session, startScan } = setUp([createPendingRecognition().promise]);
    await startScan();
    await jest.advanceTimersByTimeAsync(CAPTURE_TIMEOUT_MS);
    expect(session.getState()).toMatchObject({ status: 'failed', failure: 'timeout' });
  });

  it('keeps the result of a cancelled scan out of the next one', async () => {
    const cancelled = createPendingRecognition();
    const { startScan, getTexts } = setUp([cancelled.promise, ['new']]);
    await startScan();
    await startScan();
    cancelled.resolve(['old']);
    await jest.advanceTimersByTimeAsync(0);
    expect(getTexts()).toEqual(['new', 'new', 'new']);
  });

  it('deletes photos that wait behind a recognition that never finishes', async () => {
    const { images, session, startScan } = setUp([createPendingRecognition().promise]);
    await startScan();
    session.getState().reset();
    expect(images.getTemporaryUris()).toEqual([]);
  });

  it('deletes a photo that arrives after a reset', async () => {
    const { images, session, takePhoto, startScan } = setUp([['a']]);
    takePhoto.mockImplementation(async () => {
      session.getState().reset();
      return images.addTemporaryImage();
    });
    await startScan();
    expect(images.getTemporaryUris()).toEqual([]);
  });
});
