import { parseCoordinates } from '../coordinates';
import type { CoordinateReading, ParseResult } from '../coordinates/parse/types';
import type { Datum } from '../geodesy/types';
import type { PageAnalysis } from '../scan/types';
import { mergeAnalysis } from './mergeAnalysis';
import { createRow, getNextRowId, isValidRow, type ScanRow } from './scanRow';

/** Selects or deselects the valid, unsaved rows among `ids`. Selecting locks a row. */
export function setRowsSelected(rows: ScanRow[], ids: number[], isSelected: boolean): ScanRow[] {
  return rows.map((row) =>
    ids.includes(row.id) && isSelectable(row) ? { ...row, isSelected, isLocked: row.isLocked || isSelected } : row,
  );
}

export function isSelectable(row: ScanRow): boolean {
  return isValidRow(row) && !row.isSaved;
}

export function lockRow(rows: ScanRow[], id: number): ScanRow[] {
  return rows.map((row) => (row.id === id ? { ...row, isLocked: true } : row));
}

export function markRowsSaved(rows: ScanRow[], ids: number[]): ScanRow[] {
  return rows.map((row) => (ids.includes(row.id) ? { ...row, isSaved: true, isSelected: false } : row));
}

/** Gives a row a reading that the user typed or chose. The reading that it replaces becomes an alternative. */
export function replaceReading(rows: ScanRow[], id: number, reading: CoordinateReading): ScanRow[] {
  return rows.map((row) => {
    if (row.id !== id || (isValidRow(row) && row.text === reading.text)) return row;
    const isAlternative = row.alternatives.some(({ text }) => text === reading.text);
    const otherReadings = row.reading && isAlternative ? [row.reading, ...row.alternatives] : [];
    return {
      ...row,
      ...describeUserReading(reading),
      alternatives: otherReadings.filter(({ text }) => text !== reading.text),
      isLocked: true,
      isEdited: true,
      isContradicted: false,
    };
  });
}

/** Appends a coordinate that the user typed. */
export function addTypedRow(rows: ScanRow[], reading: CoordinateReading): ScanRow[] {
  const row = createRow({ ...describeUserReading(reading), alternatives: [], sources: [] }, getNextRowId(rows));
  return [...rows, { ...row, isLocked: true, isEdited: true }];
}

/**
 * Moves every row to `datum`, on which `analysis` was made. An edited row keeps its text. Any other
 * row follows the analysis, as a datum can change a completed grid square, and is deselected if its text changes.
 */
export function changeRowDatum(rows: ScanRow[], analysis: PageAnalysis, datum: Datum): ScanRow[] {
  const preparedRows = rows.map((row) =>
    row.isEdited ? reparseRow(row, datum) : { ...row, isLocked: false, isContradicted: false },
  );
  return mergeAnalysis(preparedRows, analysis).map((row) => {
    const isUnchanged = rows.some(({ id, text }) => id === row.id && text === row.text);
    const isSelected = row.isSelected && isUnchanged && isValidRow(row);
    // A waypoint saved earlier is on the previous datum.
    return { ...row, isSelected, isLocked: row.isLocked || isSelected, isSaved: false };
  });
}

function describeUserReading(
  reading: CoordinateReading,
): Pick<ScanRow, 'text' | 'reading' | 'error' | 'marks' | 'confidence'> {
  const marks = Array.from(reading.completedPrefix ?? '', (_, index) => ({ index, kind: 'completed' as const }));
  return { text: reading.text, reading, error: null, marks, confidence: 'low' };
}

function reparseRow(row: ScanRow, datum: Datum): ScanRow {
  const reparse = (text: string, previous: CoordinateReading | null): ParseResult =>
    parseCoordinates(text, { datum, format: previous?.format, localGrid: previous?.localGrid });
  const { matches, error = null } = reparse(row.text, row.reading);
  const alternatives = row.alternatives.flatMap((reading) => reparse(reading.text, reading).matches.slice(0, 1));
  return { ...row, reading: matches[0] ?? null, error, alternatives };
}
