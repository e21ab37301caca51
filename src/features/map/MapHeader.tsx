import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, TOUCH_TARGET } from '../../theme';
import { IconButton } from '../../ui';
import { AccuracyPill } from '../location/AccuracyPill';
import { RecordingPill } from '../tracks/RecordingPill';
import { GridPill } from './GridPill';
import type { MapController } from './mapController';
import { MapLayersSheet } from './MapLayersSheet';
import { NoTilesBanner } from './NoTilesBanner';

type MapHeaderProps = { controller: MapController; onHeightChange: (height: number) => void };

export function MapHeader({ controller, onHeightChange }: MapHeaderProps): ReactElement {
  const { t } = useTranslation('map');
  const { top } = useSafeAreaInsets();
  const [isLayersSheetVisible, setIsLayersSheetVisible] = useState(false);
  return (
    <View
      style={[styles.header, { paddingTop: top + spacing.sm }]}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      <View style={styles.pills}>
        <AccuracyPill isFloating />
        <GridPill controller={controller} />
        <RecordingPill />
        <NoTilesBanner controller={controller} />
      </View>
      <IconButton
        variant="floating"
        icon="layers-outline"
        label={t('layers.title')}
        onPress={() => setIsLayersSheetVisible(true)}
      />
      <MapLayersSheet isVisible={isLayersSheetVisible} onClose={() => setIsLayersSheetVisible(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  pills: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    gap: 6,
    pointerEvents: 'box-none',
  },
});
