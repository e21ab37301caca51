import { renderHook, waitFor } from '@testing-library/react-native';

import { useCroppedImage } from '../../../src/features/scan/useCroppedImage';
import type { ImageService } from '../../../src/services/images';
import { useServices } from '../../../src/services/ServicesContext';
import { createFakeImages } from '../../fakes/images';

jest.mock('../../../src/services/ServicesContext', () => ({ useServices: jest.fn() }));

const PHOTO = { uri: 'file:///cache/photo.jpg', widthPx: 1200, heightPx: 1600 };
const RECT = { left: 100, top: 200, width: 600, height: 60 };

async function renderCrop(images: ImageService) {
  (useServices as jest.Mock).mockReturnValue({ images });
  const hook = renderHook(() => useCroppedImage(PHOTO, RECT));
  await waitFor(() => expect(hook.result.current).not.toBeNull());
  return hook;
}

describe('useCroppedImage', () => {
  it('returns the crop with its origin in the photo', async () => {
    const { result } = await renderCrop(createFakeImages());
    expect(result.current).toMatchObject({ image: { widthPx: 600, heightPx: 60 }, origin: { x: 100, y: 200 } });
  });

  it('deletes the crop on unmounting', async () => {
    const images = createFakeImages();
    const { unmount } = await renderCrop(images);
    expect(images.getTemporaryUris()).toHaveLength(1);
    unmount();
    expect(images.getTemporaryUris()).toEqual([]);
  });

  it('returns the whole photo when cropping fails', async () => {
    const cropImage = () => Promise.reject(new Error('No space left on device'));
    const { result } = await renderCrop({ ...createFakeImages(), cropImage });
    expect(result.current).toEqual({ image: PHOTO, origin: { x: 0, y: 0 } });
  });
});
