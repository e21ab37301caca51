import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinCaption } from '../../i18n/coordinateNames';
import type { Track } from '../../lib/tracks/types';
import { useAppStore } from '../../store/StoresContext';
import { iconSizes, radii, spacing, TOUCH_TARGET } from '../../theme';
import { Card, Icon, StatusPill, Text, Touchable } from '../../ui';
import { FigureRow } from '../guidance/FigureRow';
import { useFormatters } from '../units/useFormatters';
import { GapNotice } from './GapNotice';
import { RecordingButtons } from './RecordingButtons';
import { RecordingNotices } from './RecordingNotices';
import { useRecordingTime } from './useRecordingTime';

function RecordingFigures({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation('tracks');
  const { formatAltitude, formatDistance } = useFormatters();
  const time = useRecordingTime();
  return (
    <FigureRow
      figures={[
        { label: t('distance'), quantity: formatDistance(track.distanceM) },
        { label: t('climb'), quantity: formatAltitude(track.climbM) },
        { label: t('time'), quantity: { text: time, value: time, unit: '' } },
      ]}
    />
  );
}

/** The track that is recording or paused, with its controls. */
export function RecordingCard(): ReactElement | null {
  const { t } = useTranslation('tracks');
  const navigation = useNavigation();
  const track = useAppStore('tracks', (state) => state.activeTrack);
  if (track === null) return null;

  const isPaused = track.state === 'paused';
  const stateLabel = t(isPaused ? 'paused' : 'recording');
  return (
    <View style={styles.container}>
      <Card tone={isPaused ? 'neutral' : 'primary'} style={styles.card}>
        <Touchable
          accessibilityLabel={joinCaption(track.name, stateLabel)}
          onPress={() => navigation.navigate('TrackDetail', { trackId: track.id })}
          style={styles.header}
        >
          <View style={styles.title}>
            <Text variant="section" style={styles.name}>
              {track.name}
            </Text>
            <StatusPill
              label={stateLabel}
              tone={isPaused ? 'warning' : 'error'}
              icon={isPaused ? 'pause' : undefined}
            />
          </View>
          <Icon name="chevron-right" size={iconSizes.medium} color="textSecondary" />
        </Touchable>
        <RecordingFigures track={track} />
        <RecordingButtons track={track} />
      </Card>
      {!isPaused && <RecordingNotices />}
      <GapNotice track={track} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  card: { gap: spacing.md, paddingTop: spacing.sm },
  header: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.control,
  },
  title: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1 },
});
