import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecord } from '../features/errors/MissingRecord';
import { GapNotice } from '../features/tracks/GapNotice';
import { RecordingButtons } from '../features/tracks/RecordingButtons';
import { RecordingNotices } from '../features/tracks/RecordingNotices';
import { TrackMenu } from '../features/tracks/TrackMenu';
import { TrackProperties } from '../features/tracks/TrackProperties';
import { TrackReadouts } from '../features/tracks/TrackReadouts';
import { TrackShape } from '../features/tracks/TrackShape';
import { useBacktrack } from '../features/tracks/useBacktrack';
import type { Track } from '../lib/tracks/types';
import { useRouteParams } from '../navigation/useRouteParams';
import { useAppStore } from '../store/StoresContext';
import { findTrack } from '../store/trackStore';
import { Button, Screen } from '../ui';

export function TrackDetailScreen(): ReactElement {
  const { trackId } = useRouteParams<'TrackDetail'>();
  const track = useAppStore('tracks', (state) => findTrack(state, trackId));
  return track ? <TrackDetail key={track.id} track={track} /> : <MissingRecord kind="track" />;
}

function TrackDetail({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation(['tracks', 'common']);
  const navigation = useNavigation();
  const startBacktrack = useBacktrack();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const isStopped = track.state === 'stopped';

  return (
    <Screen
      title={track.name}
      actions={[{ icon: 'dots-vertical', label: t('common:moreActions'), onPress: () => setIsMenuVisible(true) }]}
      footer={
        <Button
          icon="arrow-u-left-top"
          label={t('backtrack')}
          variant={isStopped ? 'primary' : 'tonal'}
          isDisabled={track.vertexCount === 0}
          onPress={() => void startBacktrack(track)}
        />
      }
    >
      <TrackReadouts track={track} />
      {!isStopped && <RecordingButtons track={track} />}
      {track.state === 'recording' && <RecordingNotices />}
      <GapNotice track={track} />
      <TrackShape track={track} />
      <TrackProperties track={track} />
      <TrackMenu
        track={track}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        onDeleted={() => navigation.goBack()}
      />
    </Screen>
  );
}
