/**
 * The card is divided into pages here, because WebKit does not repeat a table's header when it prints.
 * Heights are in CSS pixels and are upper estimates of those that `styles.ts` produces.
 */
import type { PaperSize } from './paper';
import type { CardRow, RouteCardContent } from './types';

/** `sketchHeight` is set on the last page, which holds the sketch and the profile. */
export type CardPage = { rowIndexes: number[]; sketchHeight?: number };

export const PROFILE_HEIGHT = 150;

/** WebKit's scale. Chromium fits more, 1.33. */
const PIXELS_PER_POINT = 1.25;
const MARGINS_HEIGHT = 90;
const HEADER_HEIGHT = 84;
const TOTALS_HEIGHT = 72;
const TABLE_HEADER_HEIGHT = 54;
const LINE_HEIGHT = 15;
const ROW_PADDING = 7;
const FIGURE_FRAME_HEIGHT = 36;
const MIN_SKETCH_HEIGHT = 200;
const MAX_SKETCH_HEIGHT = 520;
/** The name's limit holds for full-width characters. */
const CHARACTERS_PER_LINE = { name: 15, grid: 28, note: 80 };

function estimateTextHeight(text: string, charactersPerLine: number): number {
  return LINE_HEIGHT * Math.ceil(Array.from(text).length / charactersPerLine);
}

function estimateRowHeight({ name, grid }: CardRow): number {
  return (
    ROW_PADDING +
    estimateTextHeight(name, CHARACTERS_PER_LINE.name) +
    estimateTextHeight(grid, CHARACTERS_PER_LINE.grid)
  );
}

/** Each further page starts with the last stop of the previous one, so that its first leg has an origin. */
export function paginateCard(
  { rows, notes, warnings, measurement }: RouteCardContent,
  paperSize: PaperSize,
): CardPage[] {
  const bodyHeight = Math.floor(paperSize.height * PIXELS_PER_POINT) - MARGINS_HEIGHT - HEADER_HEIGHT;
  const notesHeight = [...notes, ...warnings].reduce(
    (height, note) => height + estimateTextHeight(note, CHARACTERS_PER_LINE.note),
    0,
  );
  const pages: CardPage[] = [{ rowIndexes: [] }];
  let freeHeight = bodyHeight - TOTALS_HEIGHT - notesHeight - TABLE_HEADER_HEIGHT;
  rows.forEach((row, index) => {
    if (estimateRowHeight(row) > freeHeight) {
      pages.push({ rowIndexes: [index - 1] });
      freeHeight = bodyHeight - TABLE_HEADER_HEIGHT - estimateRowHeight(rows[index - 1]);
    }
    pages[pages.length - 1].rowIndexes.push(index);
    freeHeight -= estimateRowHeight(row);
  });

  const profileHeight = measurement.coverage === 'none' ? 0 : PROFILE_HEIGHT + FIGURE_FRAME_HEIGHT;
  const reservedHeight = profileHeight + FIGURE_FRAME_HEIGHT;
  if (freeHeight - reservedHeight < MIN_SKETCH_HEIGHT) {
    pages.push({ rowIndexes: [] });
    freeHeight = bodyHeight;
  }
  pages[pages.length - 1].sketchHeight = Math.min(MAX_SKETCH_HEIGHT, freeHeight - reservedHeight);
  return pages;
}
