import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinCaption } from '../../i18n/coordinateNames';
import { ignoreError } from '../../lib/concurrency/ignoreError';
import type { Position } from '../../lib/geodesy';
import { buildTrackLines } from '../../lib/tracks/outline';
import type { Track } from '../../lib/tracks/types';
import { getFormatLocale } from '../../lib/units/number';
import { useStores } from '../../store/StoresContext';
import { spacing } from '../../theme';
import { ListRow, Text } from '../../ui';
import { PathThumbnail } from '../routes/PathThumbnail';
import { useFormatters } from '../units/useFormatters';

const THUMBNAIL_VERTEX_COUNT = 80;

function TrackThumbnail({ track }: { track: Track }): ReactElement {
  const { tracks } = useStores();
  const [lines, setLines] = useState<Position[][]>([]);
  useEffect(() => {
    // After a failed read the thumbnail stays empty; the track's own screen reports the failure.
    tracks
      .getState()
      .readThinnedOutline(track, THUMBNAIL_VERTEX_COUNT)
      .then((outline) => setLines(buildTrackLines(outline).segments), ignoreError);
  }, [tracks, track]);
  return <PathThumbnail lines={lines} />;
}

export function TrackListItem({ track }: { track: Track }): ReactElement {
  const { t, i18n } = useTranslation('tracks');
  const navigation = useNavigation();
  const { formatAltitude, formatDistance, formatDuration } = useFormatters();
  const figures = joinCaption(
    formatDistance(track.distanceM).text,
    track.durationMs > 0 && formatDuration(track.durationMs).text,
  );
  const climb = t('climbValue', { climb: formatAltitude(track.climbM).text });
  const date = new Date(track.startedAt).toLocaleDateString(getFormatLocale(i18n.language), {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  return (
    <ListRow
      hasChevron
      title={track.name}
      leading={<TrackThumbnail key={track.id} track={track} />}
      subtitle={
        <>
          <View style={styles.figures}>
            <Text variant="captionStrong">{figures}</Text>
            <Text variant="caption" color="textSecondary">
              {climb}
            </Text>
          </View>
          <Text variant="caption" color="textSecondary">
            {date}
          </Text>
        </>
      }
      onPress={() => navigation.navigate('TrackDetail', { trackId: track.id })}
    />
  );
}

const styles = StyleSheet.create({ figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm } });
