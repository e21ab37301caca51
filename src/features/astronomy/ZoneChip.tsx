import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinCaption } from '../../i18n/coordinateNames';
import type { Almanac } from '../../lib/astronomy/almanac';
import { getLongitudeZone, getUtcOffsetMinutes } from '../../lib/astronomy/calendar';
import type { Position } from '../../lib/geodesy';
import { formatUtcOffset, getZoneLetter } from '../../lib/time/dateTimeGroup';
import { OptionChip } from '../../ui';
import type { ZoneSource } from './useAlmanac';

type ZoneChipProps = { almanac: Almanac; position: Position; onChange: (source: ZoneSource) => void };

export function ZoneChip({ almanac: { zone, span }, position, onChange }: ZoneChipProps): ReactElement {
  const { t } = useTranslation('astronomy');
  const source: ZoneSource = zone === 'device' ? 'device' : 'longitude';
  const longitudeZone = getLongitudeZone(position);
  const zoneNames = {
    device: joinCaption(
      new Intl.DateTimeFormat().resolvedOptions().timeZone?.replace(/_/g, ' '),
      formatUtcOffset(getUtcOffsetMinutes('device', (span.startMs + span.endMs) / 2)),
    ),
    longitude: joinCaption(t('zone.letter', { letter: getZoneLetter(longitudeZone) }), formatUtcOffset(longitudeZone)),
  };
  return (
    <OptionChip<ZoneSource>
      title={t('zone.title')}
      label={zoneNames[source]}
      options={[
        { value: 'device', label: t('zone.device'), description: zoneNames.device },
        {
          value: 'longitude',
          label: t('zone.longitude'),
          description: joinCaption(zoneNames.longitude, t('zone.longitudeHint')),
        },
      ]}
      value={source}
      onChange={onChange}
    />
  );
}
