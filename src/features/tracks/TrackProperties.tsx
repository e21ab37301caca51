import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateTimeGroup, getDeviceUtcOffsetMinutes } from '../../lib/time/dateTimeGroup';
import { HOUR_MS } from '../../lib/time/durations';
import type { Track } from '../../lib/tracks/types';
import { LENGTH_UNITS, METRES_PER_UNIT } from '../../lib/units';
import { useSetting } from '../../store/StoresContext';
import { ListRow, RowGroup } from '../../ui';
import { useFormatters } from '../units/useFormatters';

const formatLocalTime = (timeMs: number): string => formatDateTimeGroup(timeMs, getDeviceUtcOffsetMinutes(timeMs));

export function TrackProperties({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation('tracks');
  const { formatNumber } = useFormatters();
  const unitSystem = useSetting('unitSystem');
  const { startedAt, endedAt, distanceM, durationMs, pointCount } = track;
  const speed = distanceM / METRES_PER_UNIT[LENGTH_UNITS[unitSystem].long] / (durationMs / HOUR_MS);
  return (
    <RowGroup>
      <ListRow title={t('started')} value={formatLocalTime(startedAt)} />
      {endedAt !== null && <ListRow title={t('ended')} value={formatLocalTime(endedAt)} />}
      {durationMs > 0 && (
        <ListRow title={t('averageSpeed')} value={t(`speed.${unitSystem}`, { value: formatNumber(speed, 1) })} />
      )}
      <ListRow title={t('points')} value={formatNumber(pointCount, 0)} />
    </RowGroup>
  );
}
