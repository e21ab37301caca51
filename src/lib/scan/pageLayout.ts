// Arranges recognized lines into rows. Engines return table cells as separate lines, in any order.
import type { Frame, RecognizedLine } from './types';

export type Cell = RecognizedLine & {
  lineIndex: number;
  /** The nearest cell above that overlaps this one horizontally. */
  above?: Cell;
  /** The part of `text` to read, where the rest is a label. */
  textStart?: number;
  textEnd?: number;
  /** A hemisphere that the column's heading gives. It is read after `text`. */
  suffix?: string;
};

/** Cells from left to right. */
export type Row = Cell[];

/** How many lines, in order of height on the page, are compared with each line. */
const NEIGHBOUR_COUNT = 10;

/** About 11°. */
const MAXIMUM_SLOPE = 0.2;
const SLOPE_TOLERANCE = 0.03;
const LEVEL_SLOPE = 0.01;
const MINIMUM_PAIR_COUNT = 3;

/** In line heights. */
const ROW_TOLERANCE = 0.55;
const MAXIMUM_LINE_GAP = 3;

function getCentreX({ left, width }: Frame): number {
  return left + width / 2;
}

function getCentreY({ top, height }: Frame): number {
  return top + height / 2;
}

function getMedian(values: number[]): number {
  return [...values].sort((first, second) => first - second)[values.length >> 1];
}

export function computeHorizontalOverlap(first: Frame, second: Frame): number {
  return Math.min(first.left + first.width, second.left + second.width) - Math.max(first.left, second.left);
}

/** Returns the slopes between the centres of cells that are side by side, in ascending order. */
function listNeighbourSlopes(cells: Cell[]): number[] {
  const frames = cells.filter(({ text }) => text.length >= 3).map(({ frame }) => frame);
  frames.sort((first, second) => first.top - second.top);
  const slopes: number[] = [];
  frames.forEach((frame, index) => {
    for (const other of frames.slice(index + 1, index + NEIGHBOUR_COUNT)) {
      if (computeHorizontalOverlap(frame, other) > 0) continue;
      const slope = (getCentreY(other) - getCentreY(frame)) / (getCentreX(other) - getCentreX(frame));
      if (Math.abs(slope) <= MAXIMUM_SLOPE) slopes.push(slope);
    }
  });
  return slopes.sort((first, second) => first - second);
}

/** The slope of the text is the one that most pairs share: the cells of a row all agree, and those of two rows do not. */
function estimateSlope(cells: Cell[]): number {
  const slopes = listNeighbourSlopes(cells);
  // Three cells on a diagonal of a small table also agree, so another slope needs a lead over a level page.
  const levelCount = slopes.filter((slope) => Math.abs(slope) <= LEVEL_SLOPE).length;
  let best = { slope: 0, score: Math.max(MINIMUM_PAIR_COUNT - 1, levelCount + 1) };
  let end = 0;
  slopes.forEach((lowestSlope, start) => {
    while (end < slopes.length && slopes[end] <= lowestSlope + SLOPE_TOLERANCE) end++;
    const slope = slopes[(start + end - 1) >> 1];
    const score = (end - start) * (1 - Math.abs(slope));
    if (score > best.score) best = { slope, score };
  });
  return best.slope;
}

function canJoinRow(cell: Cell, row: Row): boolean {
  const { frame } = cell;
  return row.every(
    (other) => computeHorizontalOverlap(frame, other.frame) < Math.min(frame.width, other.frame.width) / 2,
  );
}

function groupRows(cells: Cell[]): Row[] {
  const slope = estimateSlope(cells);
  const placedCells = cells
    .map((cell) => ({ cell, levelY: getCentreY(cell.frame) - slope * getCentreX(cell.frame) }))
    .sort((first, second) => first.levelY - second.levelY);
  const toleranceY = ROW_TOLERANCE * getMedian(cells.map(({ frame }) => frame.height));

  const rows: Row[] = [];
  let previousY = -Infinity;
  for (const { cell, levelY } of placedCells) {
    const row = rows[rows.length - 1];
    if (row && levelY - previousY <= toleranceY && canJoinRow(cell, row)) row.push(cell);
    else rows.push([cell]);
    previousY = levelY;
  }
  return rows.map((row) => row.sort((first, second) => first.frame.left - second.frame.left));
}

function findCellAbove({ frame }: Cell, upperRows: Row[]): Cell | undefined {
  for (const row of upperRows) {
    const cell = row.find((other) => computeHorizontalOverlap(frame, other.frame) > 0);
    if (!cell) continue;
    const gap = frame.top - cell.frame.top - cell.frame.height;
    return gap <= MAXIMUM_LINE_GAP * Math.max(frame.height, cell.frame.height) ? cell : undefined;
  }
  return undefined;
}

/** A page that was photographed sideways has tall frames, and only the engine's order tells how it reads. */
function isSideways(cells: Cell[]): boolean {
  const longCells = cells.filter(({ text }) => text.length >= 6);
  return longCells.filter(({ frame }) => frame.height > frame.width).length > longCells.length / 2;
}

/** Returns the rows from top to bottom. */
export function arrangeRows(lines: RecognizedLine[]): Row[] {
  const cells: Cell[] = lines
    .map(({ text, frame }, lineIndex) => ({ text, frame, lineIndex }))
    .filter(({ text }) => text.trim() !== '');
  if (isSideways(cells)) {
    cells.forEach((cell, index) => (cell.above = cells[index - 1]));
    return cells.map((cell) => [cell]);
  }
  const rows = groupRows(cells);
  rows.forEach((row, rowIndex) => {
    const upperRows = rows.slice(Math.max(0, rowIndex - 3), rowIndex).reverse();
    for (const cell of row) cell.above = findCellAbove(cell, upperRows);
  });
  return rows;
}
