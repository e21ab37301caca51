import { useTranslation } from 'react-i18next';

import { flagDistantPositions } from '../../lib/scan';
import { type DistanceFlags, getRowStatus, type RowStatus } from '../../lib/scanReview/rowStatus';
import { isValidRow, type ScanRow } from '../../lib/scanReview/scanRow';
import type { Tone } from '../../ui';
import { useReferencePosition } from '../location/useLocation';

/** A row with what the list and the photo show about it. */
export type ListedRow = { row: ScanRow; name: string; flags: DistanceFlags; status: RowStatus; tone: Tone };

const NO_FLAGS: DistanceFlags = { isFarFromUser: false, isFarFromOthers: false };

const STATUS_TONES: Record<RowStatus, Tone> = {
  saved: 'success',
  invalid: 'error',
  contradicted: 'warning',
  doubtfulDigits: 'warning',
  doubtfulCharacters: 'warning',
  far: 'warning',
  edited: 'primary',
  ambiguous: 'warning',
  clear: 'success',
  unconfirmed: 'primary',
};

export function useListedRows(rows: ScanRow[]): ListedRow[] {
  const { t } = useTranslation('scan');
  const userPosition = useReferencePosition() ?? undefined;
  const validRows = rows.filter(isValidRow);
  const validRowFlags = flagDistantPositions(
    validRows.map((row) => row.reading.position),
    userPosition,
  );

  return rows.map((row, index) => {
    const flags = isValidRow(row) ? validRowFlags[validRows.indexOf(row)] : NO_FLAGS;
    const status = getRowStatus(row, flags);
    return {
      row,
      name: row.label ?? t('unnamedRow', { number: index + 1 }),
      flags,
      status,
      tone: STATUS_TONES[status],
    };
  });
}
