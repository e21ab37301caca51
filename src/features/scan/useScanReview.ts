import { useState } from 'react';

import { type Datum, WGS84_DATUM } from '../../lib/geodesy';
import { OLD_REFERENCE_AGE_MS } from '../../lib/location/locationStatus';
import { findDatum } from '../../lib/referenceSystems';
import { proposeDatum } from '../../lib/scanReview/proposeDatum';
import { chooseDatum, createReview, updateReview } from '../../lib/scanReview/review';
import { isValidRow, type ScanRow } from '../../lib/scanReview/scanRow';
import { useAppStore } from '../../store/StoresContext';
import { useFormatOptions } from '../coordinates';
import { useFixAgeMs } from '../location/useFixAge';
import { useReferencePosition } from '../location/useLocation';
import type { ScanProgress } from './createScanSession';

export type ScanReview = {
  rows: ScanRow[];
  datum: Datum;
  referenceAgeMs: number | null;
  /** The page names this datum, and the user has yet to accept or decline it. */
  proposedDatum?: Datum;
  setDatum: (datum: Datum) => void;
  updateRows: (update: (rows: ScanRow[]) => ScanRow[]) => void;
};

/** Keeps the confirmation list in step with the captures. A new scan empties the list and keeps the datum. */
export function useScanReview({ scanNumber, captures, status }: ScanProgress, initialDatumId?: string): ScanReview {
  const { datum: settingsDatum = WGS84_DATUM, localGrid } = useFormatOptions();
  const customDatums = useAppStore('referenceSystems', (state) => state.customDatums);
  const referencePosition = useReferencePosition() ?? undefined;
  const referenceAgeMs = useFixAgeMs(OLD_REFERENCE_AGE_MS);
  const [review, setReview] = useState(() =>
    createReview({ datum: findDatum(initialDatumId ?? '', customDatums) ?? settingsDatum, localGrid }),
  );
  const { datum } = review.options;

  const hasPosition = referencePosition !== undefined;
  const [seen, setSeen] = useState({ scanNumber, captures, status, hasPosition });
  const isNewScan = seen.scanNumber !== scanNumber;
  if (isNewScan || seen.captures !== captures || seen.status !== status || seen.hasPosition !== hasPosition) {
    setSeen({ scanNumber, captures, status, hasPosition });
    const lines = captures.map((capture) => capture.lines);
    const baseReview = isNewScan ? createReview({ datum, localGrid }) : review;
    setReview(updateReview(baseReview, lines, { isFinal: status === 'complete', referencePosition, referenceAgeMs }));
  }

  const pagePosition = review.rows.find(isValidRow)?.reading.position ?? referencePosition;
  return {
    rows: review.rows,
    datum,
    referenceAgeMs: review.referenceAgeMs,
    proposedDatum: review.isDatumChosen ? undefined : proposeDatum(review.pageDatumName, datum, pagePosition),
    setDatum: (nextDatum) => setReview((current) => chooseDatum(current, nextDatum)),
    updateRows: (update) => setReview((current) => ({ ...current, rows: update(current.rows) })),
  };
}
