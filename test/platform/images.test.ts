import { Directory } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { createImageService } from '../../src/platform/images';

const mockDeletedUris: string[] = [];

jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: {} }));
jest.mock('expo-file-system', () => {
  const createEntry = (...parts: string[]) => ({ exists: true, delete: () => mockDeletedUris.push(parts.join('/')) });
  return { Paths: { cache: 'file:///cache' }, File: jest.fn(createEntry), Directory: jest.fn(createEntry) };
});

const SOURCE_URI = 'file:///cache/Camera/1.jpg';

/** Makes the manipulator decode an image of the given upright size. */
function stubDecodedImage(width: number, height: number) {
  const saveAsync = async () => ({ uri: 'file:///cache/ImageManipulator/1.jpg', width, height });
  const context = {
    resize: jest.fn(),
    crop: jest.fn(),
    release: jest.fn(),
    renderAsync: jest.fn(async () => ({ width, height, saveAsync, release: jest.fn() })),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return context;
}

beforeEach(() => mockDeletedUris.splice(0));

describe('image service', () => {
  it.each([
    [3000, 4000, { height: 2000 }],
    [4000, 3000, { width: 2000 }],
  ])('limits the longer side of a %d × %d photo', async (width, height, expectedSize) => {
    const context = stubDecodedImage(width, height);
    await createImageService().importPhoto(SOURCE_URI, 2000);
    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  it('does not enlarge a small photo', async () => {
    const context = stubDecodedImage(600, 400);
    await createImageService().importPhoto(SOURCE_URI, 2000);
    expect(context.resize).not.toHaveBeenCalled();
  });

  it('deletes a source that cannot be decoded', async () => {
    stubDecodedImage(0, 0).renderAsync.mockRejectedValue(new Error('Loading bitmap failed'));
    await expect(createImageService().importPhoto(SOURCE_URI, 2000)).rejects.toThrow('Loading bitmap failed');
    expect(mockDeletedUris).toEqual([SOURCE_URI]);
  });

  it('crops a photo without deleting it', async () => {
    const context = stubDecodedImage(600, 400);
    const photo = { uri: SOURCE_URI, widthPx: 600, heightPx: 400 };
    await createImageService().cropImage(photo, { left: 10, top: 20, width: 300, height: 40 });
    expect(context.crop).toHaveBeenCalledWith({ originX: 10, originY: 20, width: 300, height: 40 });
    expect(mockDeletedUris).toEqual([]);
  });

  it('deletes the other cache directories when one cannot be deleted', () => {
    const throwError = () => {
      throw new Error('Permission denied.');
    };
    (Directory as unknown as jest.Mock).mockReturnValueOnce({ exists: true, delete: throwError });
    createImageService().deleteAllTemporaryImages();
    expect(mockDeletedUris).toHaveLength(2);
  });

  it('deletes the cache directories of the camera, the picker and the manipulator', () => {
    createImageService().deleteAllTemporaryImages();
    expect(mockDeletedUris).toEqual([
      'file:///cache/Camera',
      'file:///cache/ImagePicker',
      'file:///cache/ImageManipulator',
    ]);
  });
});
