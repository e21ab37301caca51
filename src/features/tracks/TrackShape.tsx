import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { buildTrackProfile } from '../../lib/tracks/outline';
import type { Track } from '../../lib/tracks/types';
import { spacing } from '../../theme';
import { Banner, Card, IconButton, Loading } from '../../ui';
import { ElevationChart } from '../elevation/ElevationChart';
import { TrackMap } from './TrackMap';
import { useTrackOutline } from './useTrackOutline';

/** The map and the elevation profile of a track. */
export function TrackShape({ track }: { track: Track }): ReactElement | null {
  const { t } = useTranslation(['tracks', 'common']);
  const navigation = useNavigation();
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
      <Card isPadded={false}>
        <TrackMap isInteractive={false} vertices={vertices} hasEnded={track.state === 'stopped'} style={styles.map} />
        <View style={styles.expandButton}>
          <IconButton
            variant="floating"
            icon="arrow-expand"
            label={t('enlargeMap')}
            onPress={() => navigation.navigate('TrackMap', { trackId: track.id })}
          />
        </View>
      </Card>
      {hasAltitudes && track.distanceM > 0 && <ElevationChart points={profile} />}
      {!hasAltitudes && <Banner tone="neutral" icon="image-filter-hdr" message={t('noElevation')} />}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 260 },
  expandButton: { position: 'absolute', top: spacing.sm, end: spacing.sm },
});
