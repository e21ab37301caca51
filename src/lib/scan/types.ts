import type { CoordinateMatch, CoordinateReading, DatumName, ParseError } from '../coordinates/parse/types';
import type { Datum, LocalGrid, Position } from '../geodesy/types';

/** A rectangle in the pixels of one capture. */
export type Frame = { left: number; top: number; width: number; height: number };

export type RecognizedLine = { text: string; frame: Frame };

export type ScanOptions = { referencePosition?: Position; datum?: Datum; localGrid?: LocalGrid };

/** A range of `captures[captureIndex][lineIndex].text`; `end` is exclusive. */
export type SourceRange = { captureIndex: number; lineIndex: number; start: number; end: number };

/** A character of a match's `text` that the user should compare with the photo. One index has at most one mark. */
export type CharacterMark =
  /** `original` is the recognized character, or empty when the character was missing. */
  | { index: number; kind: 'repaired'; original: string }
  /** `others` are the characters that other captures have at this index. */
  | { index: number; kind: 'disputed'; others: string[] }
  /** Not on the page: part of the prefix that completes a partial grid. */
  | { index: number; kind: 'completed' };

export type ScanMatch = Omit<CoordinateMatch, 'span' | 'alternatives'> & {
  /** Other readings of the same text, and the readings of captures that disagree. */
  alternatives: CoordinateReading[];
  /** Where each capture saw the coordinate, by capture and then in reading order. */
  sources: SourceRange[];
  marks: CharacterMark[];
  /** The proposed name: a label beside the coordinate, such as "CP 1". */
  label?: string;
  /** High only when at least two captures agree, none disagrees, and nothing was repaired or flagged. */
  confidence: 'high' | 'low';
  isFarFromUser: boolean;
  isFarFromOthers: boolean;
};

/** Text that looks like a coordinate but names no position, offered for correction. */
export type InvalidCandidate = { text: string; sources: SourceRange[]; error: ParseError; label?: string };

export type PageAnalysis = {
  /** In page order. */
  matches: ScanMatch[];
  invalidCandidates: InvalidCandidate[];
  /** A datum named on the page. It is only proposed: `ScanOptions.datum` decides. */
  datumName?: DatumName;
};
