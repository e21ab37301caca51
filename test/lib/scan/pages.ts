import { analyzePage, type RecognizedLine, type ScanOptions } from '../../../src/lib/scan';

export const WASHINGTON = { latitude: 38.89, longitude: -77.03 };
export const NEAR_WASHINGTON = { referencePosition: WASHINGTON };

/** Lays out rows of tab-separated cells, and returns the cells by column as an engine may. */
export function createLines(page: string, slope = 0): RecognizedLine[] {
  const lines = page.split('\n').flatMap((row, rowIndex) =>
    row.split('\t').map((text, columnIndex) => {
      const frame = { left: 200 * columnIndex, top: 30 * rowIndex, width: 10 * text.length, height: 20 };
      return { text, frame: { ...frame, top: frame.top + slope * (frame.left + frame.width / 2) } };
    }),
  );
  return lines.sort((first, second) => first.frame.left - second.frame.left);
}

export function scanPage(page: string, options?: ScanOptions) {
  return analyzePage([createLines(page)], options);
}

export function scanCaptures(pages: string[], options?: ScanOptions) {
  return analyzePage(
    pages.map((page) => createLines(page)),
    options,
  ).matches;
}

export function readTexts(page: string, options?: ScanOptions): string[] {
  return scanPage(page, options).matches.map(({ text }) => text);
}
