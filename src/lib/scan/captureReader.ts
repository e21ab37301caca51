// Reads one capture: each row, and then the coordinates that continue on the next line.
import type { CoordinateMatch, TextSpan } from '../coordinates/parse/types';
import type { Cell, Row } from './pageLayout';
import { createPassage, doSpansOverlap, listSourceRanges, type Passage } from './passage';
import type { Finding, PassageReading } from './finding';
import { proposeLabel } from './pointLabels';
import type { Frame, InvalidCandidate, SourceRange } from './types';

/** Where something lies in one capture. `frame` is that of its first line. */
export type Placement = { sources: SourceRange[]; frame: Frame; rowIndex: number; label?: string };

/** One coordinate as one capture saw it. `recognizedText` is its text before repair. */
export type Sighting = Placement & { match: CoordinateMatch; recognizedText: string; cost: number };

export type InvalidSighting = Placement & InvalidCandidate;

export type CaptureReading = { sightings: Sighting[]; invalidSightings: InvalidSighting[] };

type PassageReader = (text: string) => PassageReading;
type Entry = { passage: Passage; span: TextSpan; sources: SourceRange[] };

/** A coordinate can only break after a number or the letters of a square, and continue with a short word or a number. */
const OPEN_END = /(?:\d\D{0,8}|\b[A-Z]{2})\W*$/;
const CONTINUATION = /^\W*(?:[A-Za-z]{0,9}[\s:.=−-]{0,3}\d\S*[\d°]|\S{0,3}\d{3})/;
const END_LENGTH = 16;

/** The ranges that belong to an accepted coordinate, by line index. */
type Claims = Map<number, SourceRange[]>;

/** Adds the ranges unless one overlaps an earlier claim, and returns whether it did. */
function claimRanges(claims: Claims, ranges: SourceRange[]): boolean {
  if (ranges.some((range) => claims.get(range.lineIndex)?.some((other) => doSpansOverlap(range, other)))) return false;
  for (const range of ranges) claims.set(range.lineIndex, [...(claims.get(range.lineIndex) ?? []), range]);
  return true;
}

function canContinue(upper: Row | undefined, lower: Row): upper is Row {
  if (!upper) return false;
  const upperEnd = upper[upper.length - 1].text.slice(-END_LENGTH);
  return OPEN_END.test(upperEnd) && CONTINUATION.test(createPassage([lower]).text.slice(0, 2 * END_LENGTH));
}

/** Returns the row or cell with the one or two above it that it may continue. */
function listStack(lower: Row, upper: Row | undefined, topmost: Row | undefined): Row[] {
  if (!canContinue(upper, lower)) return [];
  return canContinue(topmost, upper) ? [topmost, upper, lower] : [upper, lower];
}

/** Stacks whole rows, for wrapped text and labelled values, and single cells, for columns. */
function listStackedPassages(rows: Row[], isRead: (cell: Cell) => boolean): Passage[] {
  const passages = new Map<string, Passage>();
  rows.forEach((row, rowIndex) => {
    const stacks = row.some(isRead) ? [] : [listStack(row, rows[rowIndex - 1], rows[rowIndex - 2])];
    for (const cell of row) {
      const { above } = cell;
      if (above && !isRead(cell)) stacks.push(listStack([cell], [above], above.above && [above.above]));
    }
    for (const stack of stacks.filter(({ length }) => length > 0)) {
      const passage = createPassage(stack);
      passages.set(passage.segments.map(({ lineIndex }) => lineIndex).join(), passage);
    }
  });
  return [...passages.values()];
}

/** Two latitudes of one table column, one above the other, also have the shape of a coordinate. */
function isColumnPair({ format, text, position }: CoordinateMatch): boolean {
  return format === 'dd' && !/[NS]/.test(text) && Math.abs(position.latitude - position.longitude) < 1;
}

function getText({ passage, span }: Entry): string {
  return passage.text.slice(span.start, span.end);
}

function findLabel({ passage, span }: Entry, firstCell: Cell, row: Row, claims: Claims): string | undefined {
  const rowPassage = createPassage([row]);
  const toRowIndex = (lineIndex: number, index: number): number =>
    rowPassage.segments.find((segment) => segment.lineIndex === lineIndex)!.start + index;
  const start = toRowIndex(firstCell.lineIndex, listSourceRanges(passage, span, 0)[0].start);
  const claimed = row.flatMap(({ lineIndex }) => claims.get(lineIndex) ?? []);
  const ends = claimed.map(({ lineIndex, end }) => toRowIndex(lineIndex, end));
  const before = rowPassage.text.slice(Math.max(0, ...ends.filter((end) => end <= start)), start);
  const after = rowPassage.text.slice(Math.max(start, ...ends));
  const { above } = firstCell;
  return proposeLabel(before, after, above && !claims.has(above.lineIndex) ? above.text : '');
}

export function readCapture(rows: Row[], captureIndex: number, readPassage: PassageReader): CaptureReading {
  const locate = (passage: Passage, span: TextSpan): Entry => ({
    passage,
    span,
    sources: listSourceRanges(passage, span, captureIndex),
  });
  const listEntries = (passages: Passage[]): (Entry & { finding: Finding })[] =>
    passages.flatMap((passage) =>
      readPassage(passage.text).findings.map((finding) => ({ ...locate(passage, finding.match.span), finding })),
    );

  const rowPassages = rows.map((row) => createPassage([row]));
  const rowEntries = listEntries(rowPassages);
  const readLines = new Set(
    rowEntries.flatMap(({ sources }) =>
      sources.filter(({ start }) => start < END_LENGTH).map(({ lineIndex }) => lineIndex),
    ),
  );
  const stackedPassages = listStackedPassages(rows, ({ lineIndex }) => readLines.has(lineIndex));
  const stackedEntries = listEntries(stackedPassages).filter(
    (entry) => getText(entry).includes('\n') && !isColumnPair(entry.finding.match),
  );

  const claims: Claims = new Map();
  const entries = [...rowEntries, ...stackedEntries]
    .sort((first, second) => second.finding.score - first.finding.score)
    .filter(({ sources }) => claimRanges(claims, sources));
  const invalidEntries = [...stackedPassages, ...rowPassages]
    .flatMap((passage) =>
      readPassage(passage.text).rejections.map(({ span, error }) => ({ ...locate(passage, span), error })),
    )
    .filter(({ sources }) => claimRanges(claims, sources));

  const cellsByLine = new Map(rows.flatMap((row, rowIndex) => row.map((cell) => [cell.lineIndex, { cell, rowIndex }])));
  const place = (entry: Entry): Placement => {
    const { cell, rowIndex } = cellsByLine.get(entry.sources[0].lineIndex)!;
    return {
      sources: entry.sources,
      frame: cell.frame,
      rowIndex,
      label: findLabel(entry, cell, rows[rowIndex], claims),
    };
  };
  return {
    sightings: entries.map((entry) => ({
      ...place(entry),
      match: entry.finding.match,
      cost: entry.finding.cost,
      recognizedText: getText(entry),
    })),
    invalidSightings: invalidEntries.map((entry) => ({ ...place(entry), text: getText(entry), error: entry.error })),
  };
}
