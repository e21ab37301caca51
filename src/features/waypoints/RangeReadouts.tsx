import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Position } from '../../lib/geodesy';
import { Readout, ReadoutRow } from '../../ui';
import { useFix } from '../location/useLocation';
import { useFormatters } from '../units/useFormatters';

/** Range and bearing from the latest fix. Show it with a LocationNotice, which says when that fix is stale. */
export function RangeReadouts({ position }: { position: Position }): ReactElement | null {
  const { t } = useTranslation('waypoints');
  const { formatRangeAndBearing } = useFormatters();
  const fix = useFix();
  if (!fix) return null;
  const { distance, bearing } = formatRangeAndBearing(fix.position, position);
  return (
    <ReadoutRow>
      <Readout label={t('detail.range')} value={distance.value} unit={distance.unit} />
      <Readout label={t('detail.bearing')} value={bearing.value} unit={bearing.unit} />
    </ReadoutRow>
  );
}
