// Arranges recognized lines into rows. Engines return table cells as separate lines, in any order.
import type { Frame, RecognizedLine } from './types';

export type Cell = RecognizedLine & {
  lineIndex: number;
  /** The nearest cell above that overlaps this one horizontally. */
  above?: Cell;
};

/** Cells from left to right. */
export type Row = Cell[];

/** How many lines, in order of height on the page, are compared with each line. */
const NEIGHBOUR_COUNT = 8;

/** About 11°. */
const MAXIMUM_SLOPE = 0.2;

/** In line heights. */
const ROW_TOLERANCE = 0.55;
const MAXIMUM_LINE_GAP = 2;

function getCentreY({ top, height }: Frame): number {
  return top + height / 2;
}

function getMedian(values: number[]): number {
  return [...values].sort((first, second) => first - second)[values.length >> 1];
}

/** Estimates the downward slope of the text from the lean of the left edges of lines that are stacked. */
function estimateSlope(cells: Cell[]): number {
  const frames = cells.filter(({ text }) => text.length >= 3).map(({ frame }) => frame);
  frames.sort((first, second) => first.top - second.top);
  const slopes: number[] = [];
  frames.forEach((upper, index) => {
    for (const lower of frames.slice(index + 1, index + NEIGHBOUR_COUNT)) {
      const riseY = getCentreY(lower) - getCentreY(upper);
      const slope = (upper.left - lower.left) / riseY;
      if (riseY >= Math.min(upper.height, lower.height) && Math.abs(slope) <= MAXIMUM_SLOPE) slopes.push(slope);
    }
  });
  return slopes.length >= 2 ? getMedian(slopes) : 0;
}

function computeHorizontalOverlap(first: Frame, second: Frame): number {
  return Math.min(first.left + first.width, second.left + second.width) - Math.max(first.left, second.left);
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
    .map((cell) => ({ cell, levelY: getCentreY(cell.frame) - slope * (cell.frame.left + cell.frame.width / 2) }))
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
