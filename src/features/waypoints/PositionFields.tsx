import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { computeDistanceM, type Position } from '../../lib/geodesy';
import { Banner, Chip } from '../../ui';
import { CoordinateInput } from '../coordinateInput';
import { useLocationStatus } from '../location/useLocation';
import { useFormatters } from '../units/useFormatters';
import { RangeCaption } from './RangeCaption';
import type { PositionField } from './usePositionField';

type PositionFieldsProps = { field: PositionField; storedPosition?: Position; isSubmitted: boolean };

export function PositionFields({ field, storedPosition, isSubmitted }: PositionFieldsProps): ReactElement {
  const { t } = useTranslation('waypoints');
  const { formatDistance } = useFormatters();
  const hasFreshFix = useLocationStatus() === 'fresh';
  const position = field.values?.position;
  const movedM = position && storedPosition ? computeDistanceM(storedPosition, position) : 0;
  return (
    <>
      <CoordinateInput
        input={field.input}
        label={t('coordinates')}
        error={isSubmitted && !position ? t('coordinatesRequired') : undefined}
        onScan={field.fillFromScanner}
        extraChips={
          hasFreshFix && <Chip icon="crosshairs-gps" label={t('useMyPosition')} onPress={field.fillFromFix} />
        }
      />
      {position && <RangeCaption position={position} />}
      {movedM > 0 && (
        <Banner icon="map-marker-right" message={t('movesBy', { distance: formatDistance(movedM).text })} />
      )}
    </>
  );
}
