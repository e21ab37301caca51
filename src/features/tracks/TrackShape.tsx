import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { buildTrackProfile } from '../../lib/tracks/outline';
import type { Track } from '../../lib/tracks/types';
import { Banner, Loading } from '../../ui';
import { ElevationChart } from '../elevation/ElevationChart';
import { TrackMapCard } from './TrackMapCard';
import { useTrackOutline } from './useTrackOutline';

/** The map and the elevation profile of a track. */
export function TrackShape({ track }: { track: Track }): ReactElement | null {
  const { t } = useTranslation(['tracks', 'common']);
  const { vertices, hasFailed, retry } = useTrackOutline(track);
  const profile = useMemo(() => buildTrackProfile(vertices ?? []), [vertices]);

  if (hasFailed) {
    return <Banner tone="error" message={t('loadFailed')} action={{ label: t('common:retry'), onPress: retry }} />;
  }
  if (vertices === null) return <Loading />;
  if (vertices.length === 0) return null;

  const hasAltitudes = vertices.some(({ altitudeM }) => altitudeM !== null);
  return (
    <>
      <TrackMapCard vertices={vertices} hasEnded={track.state === 'stopped'} />
      {hasAltitudes && track.distanceM > 0 && <ElevationChart points={profile} />}
      {!hasAltitudes && <Banner tone="neutral" icon="image-filter-hdr" message={t('noElevation')} />}
    </>
  );
}
