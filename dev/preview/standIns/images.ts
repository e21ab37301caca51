import type { ImageService } from '../../../src/services/images';

const JPEG_QUALITY = 0.95;
const temporaryUris = new Set<string>();

/** Temporary files are object URLs, and the photo library is the browser's file chooser. */
export function createBrowserImages(): ImageService {
  return {
    pickFromLibrary: () =>
      new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
        input.onchange = () => resolve(input.files?.[0] ? createTemporaryUri(input.files[0]) : null);
        input.oncancel = () => resolve(null);
        input.click();
      }),
    async importPhoto(uri, maxSidePx) {
      const bitmap = await loadBitmap(uri).finally(() => deleteTemporaryImage(uri));
      const scale = Math.min(1, maxSidePx / Math.max(bitmap.width, bitmap.height));
      const { canvas, context } = createCanvas(bitmap.width * scale, bitmap.height * scale);
      context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
      return { uri: await saveTemporaryImage(canvas), widthPx: canvas.width, heightPx: canvas.height };
    },
    async cropImage({ uri }, { left, top, width, height }) {
      const { canvas, context } = createCanvas(width, height);
      context.drawImage(await loadBitmap(uri), -left, -top);
      return { uri: await saveTemporaryImage(canvas), widthPx: width, heightPx: height };
    },
    deleteTemporaryImage,
    deleteAllTemporaryImages: () => temporaryUris.forEach(deleteTemporaryImage),
  };
}

/** Decodes the image at `uri` with its EXIF orientation applied. */
export async function loadBitmap(uri: string): Promise<ImageBitmap> {
  return createImageBitmap(await (await fetch(uri)).blob(), { imageOrientation: 'from-image' });
}

export function createCanvas(
  widthPx: number,
  heightPx: number,
): { canvas: OffscreenCanvas; context: OffscreenCanvasRenderingContext2D } {
  const canvas = new OffscreenCanvas(Math.round(widthPx), Math.round(heightPx));
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.imageSmoothingQuality = 'high';
  return { canvas, context };
}

export async function saveTemporaryImage(canvas: OffscreenCanvas): Promise<string> {
  return createTemporaryUri(await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }));
}

function createTemporaryUri(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  temporaryUris.add(uri);
  return uri;
}

function deleteTemporaryImage(uri: string): void {
  URL.revokeObjectURL(uri);
  temporaryUris.delete(uri);
}
