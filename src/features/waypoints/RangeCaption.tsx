import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { computeDistanceM, type Position } from '../../lib/geodesy';
import { Text } from '../../ui';
import { useFix, useLocationStatus } from '../location/useLocation';
import { useFormatters } from '../units/useFormatters';

/** Range and bearing from the user. Absent without a fresh fix, and within its accuracy, where a bearing is noise. */
export function RangeCaption({ position }: { position: Position }): ReactElement | null {
  const { t } = useTranslation('waypoints');
  const { formatRangeAndBearing } = useFormatters();
  const fix = useFix();
  const status = useLocationStatus();
  if (!fix || status !== 'fresh' || computeDistanceM(fix.position, position) <= (fix.accuracyM ?? 0)) return null;
  return (
    <Text variant="caption" color="textSecondary">
      {t('fromYou', { rangeAndBearing: formatRangeAndBearing(fix.position, position).text })}
    </Text>
  );
}
