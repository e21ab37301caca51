// Reads one capture: each row, and then the coordinates that continue on the next line.
import type { CoordinateMatch, TextSpan } from '../coordinates/parse/types';
import { pairLabelledValues } from './axisLabels';
import type { Cell, Row } from './pageLayout';
import { createPassage, listSourceRanges, type Passage } from './passage';
import { type Finding, isCompletionError, type PassageReading } from './finding';
import { proposeLabel } from './pointLabels';
import { areInOtherColumns, listStackedPassages } from './stackedPassages';
import type { Frame, InvalidCandidate, SourceRange } from './types';

/** Where something lies in one capture. `frame` is that of its first line. */
export type Placement = { sources: SourceRange[]; frame: Frame; rowIndex: number; label?: string };

/** One coordinate as one capture saw it. `recognizedText` is its text before repair. */
export type Sighting = Placement & {
  match: CoordinateMatch;
  recognizedText: string;
  cost: number;
  isDoubtful: boolean;
};

export type InvalidSighting = Placement & InvalidCandidate;

export type CaptureReading = { sightings: Sighting[]; invalidSightings: InvalidSighting[] };

type PassageReader = (text: string) => PassageReading;
type Entry = { passage: Passage; span: TextSpan; sources: SourceRange[] };

/** The indices of the characters that belong to an accepted coordinate, by line index. */
type Claims = Map<number, Set<number>>;

/** Stands for a claimed character in the text in which labels are looked for. */
const CLAIMED = '\n';

function listIndices({ start, end }: TextSpan): number[] {
  return Array.from({ length: end - start }, (_, offset) => start + offset);
}

/** Adds the ranges unless one overlaps an earlier claim, and returns whether it did. */
function claimRanges(claims: Claims, ranges: SourceRange[]): boolean {
  const isClaimed = (range: SourceRange): boolean => {
    const indices = claims.get(range.lineIndex);
    return indices !== undefined && listIndices(range).some((index) => indices.has(index));
  };
  if (ranges.some(isClaimed)) return false;
  for (const range of ranges) {
    const indices = claims.get(range.lineIndex) ?? new Set();
    for (let index = range.start; index < range.end; index++) indices.add(index);
    claims.set(range.lineIndex, indices);
  }
  return true;
}

/** Two latitudes of one table column, one above the other, also have the shape of a coordinate. */
function isColumnPair({ format, text, position }: CoordinateMatch): boolean {
  return format === 'dd' && !/[NS]/.test(text) && Math.abs(position.latitude - position.longitude) < 1;
}

function getText({ passage, span }: Entry): string {
  return passage.text.slice(span.start, span.end);
}

function maskClaims(row: Row, claims: Claims): Passage {
  const maskCell = ({ text, lineIndex, frame }: Cell): Cell => {
    const indices = claims.get(lineIndex);
    const characters = indices && text.split('').map((character, index) => (indices.has(index) ? CLAIMED : character));
    return { text: characters?.join('') ?? text, lineIndex, frame };
  };
  return createPassage([row.map(maskCell)]);
}

/** `maskedRow` is the row of `firstCell`, from `maskClaims`. */
function findLabel({ sources }: Entry, firstCell: Cell, maskedRow: Passage, claims: Claims): string | undefined {
  const { text, segments } = maskedRow;
  const start = segments.find(({ lineIndex }) => lineIndex === firstCell.lineIndex)!.start + sources[0].start;
  const before = text.slice(text.lastIndexOf(CLAIMED, Math.max(0, start - 1)) + 1, start);
  const after = text.slice(text.lastIndexOf(CLAIMED) + 1);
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

  const cellsByLine = new Map(rows.flatMap((row, rowIndex) => row.map((cell) => [cell.lineIndex, { cell, rowIndex }])));
  const crossesColumns = ({ sources }: Entry): boolean => {
    const locations = sources.map(({ lineIndex }) => cellsByLine.get(lineIndex)!);
    const cells = locations.map(({ cell }) => cell);
    return locations.some(
      ({ cell, rowIndex }, index) =>
        rowIndex > locations[index - 1]?.rowIndex && areInOtherColumns(cells[index - 1], cell, rows[rowIndex], cells),
    );
  };

  const rowPassages = rows.map((row) => createPassage([row]));
  const rowEntries = listEntries(rowPassages);
  const readRanges = rowEntries.flatMap(({ sources }) => sources);
  const labelled = pairLabelledValues(rows);
  const stackedPassages = [...listStackedPassages(rows, readRanges), ...labelled.stacks.map(createPassage)];
  const stackedEntries = listEntries(stackedPassages).filter(
    (entry) => getText(entry).includes('\n') && !isColumnPair(entry.finding.match) && !crossesColumns(entry),
  );

  const claims: Claims = new Map();
  const entries = [...rowEntries, ...stackedEntries]
    .sort((first, second) => second.finding.score - first.finding.score)
    .filter(({ sources }) => claimRanges(claims, sources));
  const invalidEntries = [...stackedPassages, ...rowPassages]
    .flatMap((passage) =>
      readPassage(passage.text).rejections.map(({ span, error }) => ({ ...locate(passage, span), error })),
    )
    // A heading of two letters above a column of numbers is no partial grid.
    .filter((entry) => !(isCompletionError(entry.error) && getText(entry).includes('\n')))
    .filter(({ sources }) => claimRanges(claims, sources));

  const maskedRows = rows.map((row) => maskClaims(row, claims));
  const place = (entry: Entry): Placement => {
    const { cell, rowIndex } = cellsByLine.get(entry.sources[0].lineIndex)!;
    return {
      sources: entry.sources,
      frame: cell.frame,
      rowIndex,
      label: findLabel(entry, cell, maskedRows[rowIndex], claims),
    };
  };
  return {
    sightings: entries.map((entry) => ({
      ...place(entry),
      match: entry.finding.match,
      cost: entry.finding.cost,
      isDoubtful: entry.finding.isDoubtful ?? (labelled.hasUnpairedLabel && getText(entry).includes('\n')),
      recognizedText: getText(entry),
    })),
    invalidSightings: invalidEntries.map((entry) => ({ ...place(entry), text: getText(entry), error: entry.error })),
  };
}
