import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ValidScanRow } from '../../lib/scanReview/scanRow';
import type { ScanMode } from '../../navigation/routes/scanRoutes';
import { Button, ButtonRow } from '../../ui';
import { useCoordinateNames } from '../coordinates';
import { useIsCompact } from './useIsCompact';
import type { ScanReview } from './useScanReview';

type ScanActionsProps = {
  mode: ScanMode;
  review: ScanReview;
  selectedRows: ValidScanRow[];
  onUse: () => void;
  onSave: () => void;
};

const ANGLE_FORMATS = ['dd', 'ddm', 'dms'];

/** The buttons that confirm the selected rows. A datum that the page names must be accepted or declined first. */
export function ScanActions({ mode, review, selectedRows, onUse, onSave }: ScanActionsProps): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const names = useCoordinateNames();
  const { datum, proposedDatum, setDatum } = review;
  const isCompact = useIsCompact();
  const count = selectedRows.length;

  if (proposedDatum) {
    return (
      <ButtonRow>
        <Button variant="tonal" label={t('datum.keep', { datum: datum.name })} onPress={() => setDatum(datum)} />
        <Button
          label={t('datum.use', { datum: proposedDatum.name })}
          accessibilityLabel={t('datum.use', { datum: names.getDatumName(proposedDatum) })}
          onPress={() => setDatum(proposedDatum)}
        />
      </ButtonRow>
    );
  }
  if (count > 1) {
    return mode === 'pickMany' ? (
      <Button icon="check" label={t('useSeveral', { count })} onPress={onUse} />
    ) : (
      <Button icon="map-marker-plus-outline" label={t('saveSeveral', { count })} onPress={onSave} />
    );
  }

  const format = (selectedRows[0] ?? review.rows[0]).reading?.format ?? 'mgrs';
  const useLabel = t(ANGLE_FORMATS.includes(format) ? 'useCoordinate' : 'useGrid');
  return (
    <ButtonRow>
      {mode === 'standalone' && (
        <Button
          variant="tonal"
          label={t(isCompact ? 'common:save' : 'saveWaypoint')}
          accessibilityLabel={t('saveWaypoint')}
          isDisabled={count === 0}
          onPress={onSave}
        />
      )}
      <Button icon={isCompact ? undefined : 'check'} label={useLabel} isDisabled={count === 0} onPress={onUse} />
    </ButtonRow>
  );
}
