import type { ImageService } from '../../src/services/images';

export type FakeImagesOptions = {
  /** What the photo picker returns; null cancels it. */
  libraryUri?: string | null;
  isDecodable?: boolean;
  /** Temporary files that exist before the app starts. */
  leftoverUris?: string[];
};

export type FakeImages = ImageService & {
  /** Creates a temporary file, as the camera does, and returns its URI. */
  addTemporaryImage: () => string;
  getTemporaryUris: () => string[];
};

export function createFakeImages(options: FakeImagesOptions = {}): FakeImages {
  const { libraryUri = 'file:///cache/ImagePicker/1.jpg', isDecodable = true, leftoverUris = [] } = options;
  const temporaryUris = new Set(leftoverUris);
  let fileCount = 0;

  function addTemporaryImage(): string {
    const uri = `file:///cache/images/${++fileCount}.jpg`;
    temporaryUris.add(uri);
    return uri;
  }

  return {
    async pickFromLibrary() {
      if (libraryUri) temporaryUris.add(libraryUri);
      return libraryUri;
    },
    async importPhoto(sourceUri) {
      temporaryUris.delete(sourceUri);
      if (!isDecodable) throw new Error(`Cannot decode ${sourceUri}`);
      return { uri: addTemporaryImage(), widthPx: 1200, heightPx: 1600 };
    },
    cropImage: async (_image, { width, height }) => ({ uri: addTemporaryImage(), widthPx: width, heightPx: height }),
    deleteTemporaryImage: (uri) => void temporaryUris.delete(uri),
    deleteAllTemporaryImages: () => temporaryUris.clear(),
    addTemporaryImage,
    getTemporaryUris: () => [...temporaryUris],
  };
}
