import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { Rect } from '../lib/photoGeometry/types';
import type { ImageService, UprightImage } from '../services/images';

/** Where expo-camera, expo-image-picker and expo-image-manipulator write, within the cache directory. */
const TEMPORARY_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];
const JPEG_QUALITY = 0.92;

export function createImageService(): ImageService {
  return { pickFromLibrary, importPhoto, cropImage, deleteTemporaryImage, deleteAllTemporaryImages };
}

/** The system picker runs outside the app, so it needs no permission. */
async function pickFromLibrary(): Promise<string | null> {
  const result = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 });
  return result.canceled ? null : result.assets[0].uri;
}

async function importPhoto(uri: string, maxSidePx: number): Promise<UprightImage> {
  // Loading applies all eight EXIF orientations: through Glide on Android and UIImage on iOS.
  const context = ImageManipulator.manipulate(uri);
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    if (Math.max(image.width, image.height) > maxSidePx) {
      context.resize(image.width > image.height ? { width: maxSidePx } : { height: maxSidePx });
      const fullSizeImage = image;
      image = await context.renderAsync();
      fullSizeImage.release();
    }
    return await saveImage(image);
  } finally {
    image?.release();
    context.release();
    deleteTemporaryImage(uri);
  }
}

async function cropImage({ uri }: UprightImage, { left, top, width, height }: Rect): Promise<UprightImage> {
  const context = ImageManipulator.manipulate(uri);
  let image: ImageRef | undefined;
  try {
    context.crop({ originX: left, originY: top, width, height });
    image = await context.renderAsync();
    return await saveImage(image);
  } finally {
    image?.release();
    context.release();
  }
}

async function saveImage(image: ImageRef): Promise<UprightImage> {
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri: saved.uri, widthPx: saved.width, heightPx: saved.height };
}

function deleteIfPresent(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch {
    // Callers run during start-up and unmounting, and the next launch deletes what is left.
  }
}

function deleteTemporaryImage(uri: string): void {
  deleteIfPresent(new File(uri));
}

function deleteAllTemporaryImages(): void {
  for (const name of TEMPORARY_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
}
