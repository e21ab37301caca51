import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isValidRow } from '../../lib/scanReview/scanRow';
import { IconButton, StatusPill } from '../../ui';
import { DatumChip } from '../coordinates';
import { CAPTURES_PER_SCAN, type ScanProgress } from './createScanSession';
import type { ScanReview } from './useScanReview';

type PhotoControlsProps = { progress: ScanProgress; review: ScanReview; onShowOnMap?: () => void };

/** The datum in use, and beside it the progress of the later captures or the way to the map. */
export function PhotoControls({ progress, review, onShowOnMap }: PhotoControlsProps): ReactElement {
  const { t } = useTranslation(['scan', 'waypoints']);
  const { status, captures, isTakingPhotos } = progress;
  const isRefining = status === 'running' && captures.length < CAPTURES_PER_SCAN;
  const progressText = isTakingPhotos
    ? t('holdStill')
    : t('refining', { number: captures.length + 1, total: CAPTURES_PER_SCAN });
  const position = review.rows.find(isValidRow)?.reading.position ?? null;

  return (
    <>
      <DatumChip value={review.datum} position={position} onChange={review.setDatum} />
      {isRefining && <StatusPill isFloating icon="camera-burst" label={progressText} />}
      {!isRefining && onShowOnMap && (
        <IconButton variant="floating" icon="map-outline" label={t('waypoints:showOnMap')} onPress={onShowOnMap} />
      )}
    </>
  );
}
