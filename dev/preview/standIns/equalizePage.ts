import { createCanvas } from './images';

/** The paper's brightness is sampled on a grid with this many cells along the longer side. */
const BACKGROUND_CELL_COUNT = 16;
/** The share of pixels, darkest first, that become pure black. */
const INK_FRACTION = 0.01;

/**
 * Redraws a photo as dark text on evenly lit white paper. ML Kit reads dim, tinted and
 * light-on-dark pages as they are; Tesseract's single threshold does not.
 */
export function equalizePage(bitmap: ImageBitmap, scale: number): OffscreenCanvas {
  const { canvas, context } = createCanvas(bitmap.width * scale, bitmap.height * scale);
  context.filter = `blur(${scale * 0.5}px)`;
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const image = context.getImageData(0, 0, canvas.width, canvas.height);

  const background = estimateBackground(canvas);
  const contrasts = new Float32Array(canvas.width * canvas.height).map((_, index) => {
    const paperBrightness = getBrightness(background, index);
    return (getBrightness(image, index) - paperBrightness) / (paperBrightness + 16);
  });

  const sortedContrasts = contrasts.slice().sort();
  const darkest = sortedContrasts[Math.floor(contrasts.length * INK_FRACTION)];
  const brightest = sortedContrasts[Math.floor(contrasts.length * (1 - INK_FRACTION))];
  const inkContrast = brightest > -darkest ? brightest : darkest;

  contrasts.forEach((contrast, index) => {
    image.data.fill(255 * (1 - contrast / inkContrast), index * 4, index * 4 + 3);
    image.data[index * 4 + 3] = 255;
  });
  context.putImageData(image, 0, 0);
  return canvas;
}

function estimateBackground(page: OffscreenCanvas): ImageData {
  const cellSizePx = Math.max(page.width, page.height) / BACKGROUND_CELL_COUNT;
  const cells = createCanvas(Math.ceil(page.width / cellSizePx), Math.ceil(page.height / cellSizePx));
  cells.context.drawImage(page, 0, 0, cells.canvas.width, cells.canvas.height);
  const { context } = createCanvas(page.width, page.height);
  context.drawImage(cells.canvas, 0, 0, page.width, page.height);
  return context.getImageData(0, 0, page.width, page.height);
}

/** The strongest channel, so that a page under red light keeps its contrast. */
function getBrightness({ data }: ImageData, pixelIndex: number): number {
  return Math.max(data[pixelIndex * 4], data[pixelIndex * 4 + 1], data[pixelIndex * 4 + 2]);
}
