import type { CoordinateReading, ParseError } from '../coordinates/parse/types';
import type { CharacterMark, InvalidCandidate, ScanMatch, SourceRange } from '../scan/types';

/** What was read at one location on the page. Exactly one of `reading` and `error` is set. */
export type RowContent = {
  text: string;
  reading: CoordinateReading | null;
  error: ParseError | null;
  marks: CharacterMark[];
  alternatives: CoordinateReading[];
  confidence: 'high' | 'low';
  /** Empty for a coordinate that was typed rather than scanned. */
  sources: SourceRange[];
  label?: string;
};

/** One entry of the confirmation list: its content, and what the user has done with it. */
export type ScanRow = RowContent & {
  id: number;
  isSelected: boolean;
  /** The user has selected the row or opened it for editing, so later captures leave its text alone. */
  isLocked: boolean;
  /** The user typed the text or chose it from the alternatives. */
  isEdited: boolean;
  /** Later captures favour another reading than the locked one. It is the first alternative. */
  isContradicted: boolean;
  isSaved: boolean;
};

export type ValidScanRow = ScanRow & { reading: CoordinateReading };

export function isValidRow(row: ScanRow): row is ValidScanRow {
  return row.reading !== null;
}

export function convertMatch(match: ScanMatch): RowContent {
  const { sources, marks, alternatives, confidence, label, isFarFromUser, isFarFromOthers, ...reading } = match;
  return { text: reading.text, reading, error: null, marks, alternatives, confidence, sources, label };
}

export function convertInvalidCandidate({ text, error, sources, label }: InvalidCandidate): RowContent {
  return { text, reading: null, error, marks: [], alternatives: [], confidence: 'low', sources, label };
}

export function createRow(content: RowContent, id: number): ScanRow {
  return { ...content, id, isSelected: false, isLocked: false, isEdited: false, isContradicted: false, isSaved: false };
}

export function getNextRowId(rows: ScanRow[]): number {
  return Math.max(0, ...rows.map((row) => row.id)) + 1;
}
