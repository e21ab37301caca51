import type { DatumName } from '../coordinates/parse/types';
import type { Datum, LocalGrid, Position } from '../geodesy/types';
import { analyzePage } from '../scan';
import type { PageAnalysis, RecognizedLine } from '../scan/types';
import { changeRowDatum, setRowsSelected } from './editRows';
import { mergeAnalysis } from './mergeAnalysis';
import type { ScanRow } from './scanRow';

export type ReviewOptions = { datum: Datum; localGrid?: LocalGrid; referencePosition?: Position };

/** The confirmation list of one scan, and what it was read from. */
export type Review = {
  options: ReviewOptions;
  /** The age of the fix behind `options.referencePosition` when the review adopted it. */
  referenceAgeMs: number | null;
  captures: RecognizedLine[][];
  rows: ScanRow[];
  /** The datum that the page names. */
  pageDatumName?: DatumName;
  /** The user has chosen a datum for this page, so the page's own is no longer proposed. */
  isDatumChosen: boolean;
};

type ReviewUpdate = { isFinal: boolean; referencePosition?: Position; referenceAgeMs?: number | null };

export function createReview(options: ReviewOptions): Review {
  return { options, referenceAgeMs: null, captures: [], rows: [], isDatumChosen: false };
}

/**
 * Reads `captures` into the review. `referencePosition` is adopted only if the review has none, so that
 * a partial grid is not completed anew as the user moves. When no capture will follow, a lone row on
 * which the captures agree is selected; any other row waits for the user to check it.
 */
export function updateReview(
  review: Review,
  captures: RecognizedLine[][],
  { isFinal, referencePosition, referenceAgeMs = null }: ReviewUpdate,
): Review {
  const options = { ...review.options, referencePosition: review.options.referencePosition ?? referencePosition };
  const analysis = analyzeCaptures(captures, options);
  const rows = mergeAnalysis(review.rows, analysis);
  const isPreselected = isFinal && rows.length === 1 && !rows[0].isLocked && isBeyondDoubt(rows[0]);
  return {
    ...review,
    options,
    referenceAgeMs: review.options.referencePosition ? review.referenceAgeMs : referenceAgeMs,
    captures,
    rows: isPreselected ? setRowsSelected(rows, [rows[0].id], true) : rows,
    pageDatumName: analysis.datumName ?? review.pageDatumName,
  };
}

export function chooseDatum(review: Review, datum: Datum): Review {
  if (datum.id === review.options.datum.id) return { ...review, isDatumChosen: true };
  const options = { ...review.options, datum };
  const rows = changeRowDatum(review.rows, analyzeCaptures(review.captures, options), datum);
  return { ...review, options, rows, isDatumChosen: true };
}

function isBeyondDoubt(row: ScanRow): boolean {
  return row.confidence === 'high' && row.alternatives.length === 0;
}

function analyzeCaptures(captures: RecognizedLine[][], options: ReviewOptions): PageAnalysis {
  return captures.length > 0 ? analyzePage(captures, options) : { matches: [], invalidCandidates: [] };
}
