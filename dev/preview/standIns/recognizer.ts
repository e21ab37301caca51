import type { Bbox, Line, Worker } from 'tesseract.js';

import { getBoundingRect, getBoxCorners } from '../../../src/lib/photoGeometry/quad';
import type { LocatedLine, Quad } from '../../../src/lib/photoGeometry/types';
import type { Recognizer } from '../../../src/services/recognizer';
import { equalizePage } from './equalizePage';
import { loadBitmap } from './images';

/** Photos are resampled to this size, at which a page's text has a height that Tesseract reads well. */
const WORKING_SIDE_PX = 1200;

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

function convertLine({ baseline, bbox, words }: Line, scale: number): LocatedLine {
  const angleRad = Math.atan2(baseline.y1 - baseline.y0, baseline.x1 - baseline.x0);
  const corners = estimateCorners(bbox, angleRad, scale);
  return {
    text: words.map((word) => word.text).join(' '),
    frame: getBoundingRect(corners),
    corners,
    words: words.map((word) => ({ text: word.text, corners: estimateCorners(word.bbox, angleRad, scale) })),
  };
}

/** Tesseract reports upright boxes, which a slope makes taller than their text. */
function estimateCorners({ x0, y0, x1, y1 }: Bbox, angleRad: number, scale: number): Quad {
  const textHeight = Math.max((y1 - y0) / 4, y1 - y0 - (x1 - x0) * Math.abs(Math.tan(angleRad)));
  return getBoxCorners({
    center: { x: (x0 + x1) / 2 / scale, y: (y0 + y1) / 2 / scale },
    width: (x1 - x0) / scale,
    height: textHeight / scale,
    angleRad,
  });
}
