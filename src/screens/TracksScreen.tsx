import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RecordingCard } from '../features/tracks/RecordingCard';
import { TrackListItem } from '../features/tracks/TrackListItem';
import { useRecordingControls } from '../features/tracks/useRecordingControls';
import { useAppStore } from '../store/StoresContext';
import { spacing } from '../theme';
import { EmptyState, FLOATING_BUTTON_CLEARANCE, FloatingButton, RowGroupItem, Screen, SectionHeader } from '../ui';

export function TracksScreen(): ReactElement {
  const { t } = useTranslation('tracks');
  const tracks = useAppStore('tracks', (state) => state.tracks);
  const hasActiveTrack = useAppStore('tracks', (state) => state.activeTrack !== null);
  const { start } = useRecordingControls();
  const startAction = { icon: 'record-circle-outline', label: t('start'), onPress: start } as const;

  if (tracks.length === 0 && !hasActiveTrack) {
    return (
      <Screen title={t('title')}>
        <EmptyState
          icon="map-marker-distance"
          title={t('empty.title')}
          message={t('empty.message')}
          action={startAction}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      isPadded={false}
      floatingAction={!hasActiveTrack && <FloatingButton {...startAction} />}
    >
      <FlashList
        data={tracks}
        keyExtractor={(track) => track.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponentStyle={hasActiveTrack ? styles.header : undefined}
        ListHeaderComponent={
          <>
            <RecordingCard />
            {hasActiveTrack && tracks.length > 0 && <SectionHeader title={t('savedTracks')} />}
          </>
        }
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === tracks.length - 1}>
            <TrackListItem track={item} />
          </RowGroupItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
