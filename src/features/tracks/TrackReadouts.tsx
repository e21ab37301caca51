import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Track } from '../../lib/tracks/types';
import { Readout, ReadoutRow } from '../../ui';
import { useFormatters } from '../units/useFormatters';

export function TrackReadouts({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation('tracks');
  const { formatAltitude, formatDistance, formatDuration } = useFormatters();
  return (
    <ReadoutRow>
      <Readout label={t('distance')} {...formatDistance(track.distanceM)} />
      <Readout label={t('climb')} {...formatAltitude(track.climbM)} />
      {track.durationMs > 0 && <Readout label={t('time')} {...formatDuration(track.durationMs)} />}
    </ReadoutRow>
  );
}
