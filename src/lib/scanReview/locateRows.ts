import { locateText } from '../photoGeometry/locateText';
import type { TextBox } from '../photoGeometry/quad';
import type { LocatedLine } from '../photoGeometry/types';
import type { ScanRow } from './scanRow';

/** Returns the boxes of a row in one capture; none if that capture did not see it. */
export function locateRow(row: ScanRow, captureIndex: number, lines: LocatedLine[]): TextBox[] {
  const ranges = row.sources.filter((source) => source.captureIndex === captureIndex);
  return locateText(lines, ranges);
}

/** Returns the index of the earliest capture that saw the most rows. */
export function findOverviewCaptureIndex(rows: ScanRow[], captureCount: number): number {
  const rowCounts = Array.from(
    { length: captureCount },
    (_, index) => rows.filter((row) => row.sources.some((source) => source.captureIndex === index)).length,
  );
  return Math.max(0, rowCounts.indexOf(Math.max(...rowCounts)));
}
