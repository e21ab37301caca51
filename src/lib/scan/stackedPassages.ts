// Joins the lines that a coordinate may continue across.
import type { Cell, Row } from './pageLayout';
import { createPassage, type Passage } from './passage';
import type { SourceRange } from './types';

/** A coordinate can only break after a number or the letters of a square, and continue with a short word or a number. */
const OPEN_END = /(?:\d\D{0,8}|\b[A-Z]{2})\W*$/;
const CONTINUATION = /^\W*(?:[A-Za-z]{0,9}[\s:.=−-]{0,3}\S?\d\S*[\d°]|\S{0,3}\d{3}|\d \d{3})/;
const END_LENGTH = 16;
/** The middle one of three lines lies wholly inside the coordinate. */
const MAXIMUM_MIDDLE_LENGTH = 24;
/** Less text than this after a coordinate may be its own remainder, such as the E of "UJ 2348 E". */
const MINIMUM_TAIL_LENGTH = 6;

/** GPS receivers print the name of the grid before the northing, on the second line. */
const GRID_NAME = /^(?:UTM|UPS|MGRS|USNG|BNG) ?(?=\w{5,7}$)/;

function canContinue(upper: Row | undefined, lower: Row): upper is Row {
  if (!upper) return false;
  const upperEnd = upper[upper.length - 1].text.slice(-END_LENGTH);
  return OPEN_END.test(upperEnd) && CONTINUATION.test(createPassage([lower]).text.slice(0, 2 * END_LENGTH));
}

function skipGridName(row: Row): Row {
  const gridName = GRID_NAME.exec(row[0].text);
  return gridName ? [{ ...row[0], textStart: gridName[0].length }, ...row.slice(1)] : row;
}

/** Returns the row or cell with the one or two above it that it may continue. */
function listStack(lower: Row, upper: Row | undefined, topmost: Row | undefined): Row[] {
  if (!canContinue(upper, lower)) return [];
  const stack = [upper, skipGridName(lower)];
  const fitsInCoordinate = createPassage([upper]).text.length <= MAXIMUM_MIDDLE_LENGTH;
  return fitsInCoordinate && canContinue(topmost, upper) ? [topmost, ...stack] : stack;
}

/** Leaves out the part of the row's last cell up to the end of its coordinates, so that it is not read twice. */
function skipReadText(row: Row, readEnds: Map<number, number>): Row {
  const lastCell = row[row.length - 1];
  const readEnd = readEnds.get(lastCell.lineIndex);
  if (readEnd === undefined || lastCell.text.length - readEnd < MINIMUM_TAIL_LENGTH) return row;
  return [{ ...lastCell, textStart: readEnd }];
}

/** Stacks whole rows, for wrapped text and labelled values, and single cells, for columns. */
export function listStackedPassages(rows: Row[], readRanges: SourceRange[]): Passage[] {
  const readLines = new Set(readRanges.filter(({ start }) => start < END_LENGTH).map(({ lineIndex }) => lineIndex));
  const isRead = ({ lineIndex }: Cell): boolean => readLines.has(lineIndex);
  const readEnds = new Map(readRanges.map(({ lineIndex, end }) => [lineIndex, end]));
  const passages = new Map<string, Passage>();
  rows.forEach((row, rowIndex) => {
    const stacks = row.some(isRead) ? [] : [listStack(row, rows[rowIndex - 1], rows[rowIndex - 2])];
    for (const cell of row) {
      const { above } = cell;
      if (above && !isRead(cell)) stacks.push(listStack([cell], [above], above.above && [above.above]));
    }
    for (const [topRow, ...lowerRows] of stacks.filter(({ length }) => length > 0)) {
      const passage = createPassage([skipReadText(topRow, readEnds), ...lowerRows]);
      passages.set(passage.segments.map(({ lineIndex }) => lineIndex).join(), passage);
    }
  });
  return [...passages.values()];
}

/**
 * Whether two cells in successive rows belong to different entries of a table. `cells` are all those of the coordinate,
 * and `lowerRow` is the row of `lower`.
 */
export function areInOtherColumns(upper: Cell, lower: Cell, lowerRow: Row, cells: Cell[]): boolean {
  if (lower.above?.lineIndex === upper.lineIndex) return false;
  const isOtherNumber = (cell?: Cell): boolean =>
    cell !== undefined && /\d\d/.test(cell.text) && !cells.some(({ lineIndex }) => lineIndex === cell.lineIndex);
  const belowUpper = lowerRow.find(({ above }) => above?.lineIndex === upper.lineIndex);
  if (isOtherNumber(lower.above) && isOtherNumber(belowUpper)) return true;
  // Text wraps to the start of the next line, never further along it.
  return lower.frame.left > upper.frame.left + upper.frame.width;
}
