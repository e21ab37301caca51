import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecord } from '../features/errors/MissingRecord';
import { OwnPositionOverlay } from '../features/map/OwnPositionOverlay';
import { TrackMap } from '../features/tracks/TrackMap';
import { useTrackOutline } from '../features/tracks/useTrackOutline';
import type { Track } from '../lib/tracks/types';
import { useRouteParams } from '../navigation/useRouteParams';
import { useAppStore } from '../store/StoresContext';
import { findTrack } from '../store/trackStore';
import { EmptyState, Loading, Screen } from '../ui';

export function TrackMapScreen(): ReactElement {
  const { trackId } = useRouteParams<'TrackMap'>();
  const track = useAppStore('tracks', (state) => findTrack(state, trackId));
  if (!track) return <MissingRecord kind="track" />;
  return (
    <Screen title={track.name} isScrollable={false} isPadded={false}>
      <FullTrackMap key={track.id} track={track} />
    </Screen>
  );
}

function FullTrackMap({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation(['tracks', 'common']);
  const { vertices, hasFailed, retry } = useTrackOutline(track);
  if (hasFailed) {
    const action = { label: t('common:retry'), onPress: retry };
    return <EmptyState kind="error" icon="alert-circle-outline" title={t('loadFailed')} action={action} />;
  }
  if (!vertices?.length) return <Loading />;
  return (
    <TrackMap isInteractive vertices={vertices} hasEnded={track.state === 'stopped'}>
      <OwnPositionOverlay />
    </TrackMap>
  );
}
