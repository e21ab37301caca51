import type { Bbox, Line, Worker } from 'tesseract.js';

import { getBoundingRect, getBoxCorners } from '../../../src/lib/photoGeometry/quad';
import type { LocatedLine, Quad } from '../../../src/lib/photoGeometry/types';
import type { Recognizer } from '../../../src/services/recognizer';
import { equalizePage } from './equalizePage';
import { loadBitmap } from './images';

/** Photos are resampled to this size, at which a page's text has a height that Tesseract reads well. */
const WORKING_SIDE_PX = 1200;
/** Tesseract overestimates the height of blurred text, so it is limited to this many character widths. */
const MAX_ROW_HEIGHT_WIDTHS = 1.5;
/** The middle of a digit, as a fraction of the row height. */
const CENTER_ABOVE_BASELINE = 0.4;

/** tesseract.js, with its worker, engine and language data served from node_modules. */
export function createTesseractRecognizer(): Recognizer {
  let workerPromise: Promise<Worker> | undefined;
  return {
    async recognizeText(image) {
      const scale = WORKING_SIDE_PX / Math.max(image.widthPx, image.heightPx);
      const page = await equalizePage(await loadBitmap(image.uri), scale).convertToBlob();
      const worker = await (workerPromise ??= startWorker());
      const { data } = await worker.recognize(page, {}, { blocks: true });
      const lines = (data.blocks ?? []).flatMap((block) => block.paragraphs).flatMap((paragraph) => paragraph.lines);
      return lines.map((line) => convertLine(line, scale));
    },
  };
}

async function startWorker(): Promise<Worker> {
  const { createWorker, OEM } = await import('tesseract.js');
  return createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: '/preview/vendor/tesseract.js/worker.min.js',
    corePath: '/preview/vendor/tesseract.js-core',
    langPath: '/preview/vendor/tesseract-eng',
    cacheMethod: 'none',
  });
}

function convertLine(line: Line, scale: number): LocatedLine {
  const corners = getCorners(line.bbox, line, scale);
  return {
    text: line.words.map((word) => word.text).join(' '),
    frame: getBoundingRect(corners),
    corners,
    words: line.words.map((word) => ({ text: word.text, corners: getCorners(word.bbox, line, scale) })),
  };
}

/** Tesseract's boxes are upright and include specks and rulings, so the height and slope come from the line. */
function getCorners({ x0, x1 }: Bbox, { baseline, rowAttributes, words }: Line, scale: number): Quad {
  const slope = (baseline.y1 - baseline.y0) / Math.max(1, baseline.x1 - baseline.x0);
  const characterWidth = Math.max(...words.map(({ bbox, text }) => (bbox.x1 - bbox.x0) / text.length));
  const rowHeight = Math.min(rowAttributes.rowHeight, characterWidth * MAX_ROW_HEIGHT_WIDTHS);
  const centerX = (x0 + x1) / 2;
  const centerY = baseline.y0 + (centerX - baseline.x0) * slope - rowHeight * CENTER_ABOVE_BASELINE;
  return getBoxCorners({
    center: { x: centerX / scale, y: centerY / scale },
    width: (x1 - x0) / scale,
    height: rowHeight / scale,
    angleRad: Math.atan(slope),
  });
}
