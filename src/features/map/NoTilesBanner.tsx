import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { isCameraCovered } from '../../lib/regions/regionStatus';
import { useAppStore } from '../../store/StoresContext';
import { radii, spacing, TOUCH_TARGET } from '../../theme';
import { StatusPill, Touchable } from '../../ui';
import type { MapController } from './mapController';

/** Shows outside the downloaded regions, and while a tile request is slow. It leads to a download. */
export function NoTilesBanner({ controller }: { controller: MapController }): ReactElement | null {
  const { t } = useTranslation(['map', 'regions']);
  const navigation = useNavigation();
  const regions = useAppStore('regions', (state) => state.regions);
  const isDownloading = useAppStore('regions', (state) => state.queuedIds.length > 0);
  const isTileRequestSlow = useAppStore('map', (state) => state.isTileRequestSlow);
  const isCovered = useStore(controller.store, (state) => isCameraCovered(regions, state.settledViewport));
  if (isCovered && !isTileRequestSlow) return null;

  function openDownload(): void {
    const { center, zoom } = controller.store.getState().viewport;
    if (isDownloading) navigation.navigate('Regions');
    else navigation.navigate('RegionPicker', { camera: { center, zoom } });
  }

  return (
    <Touchable
      accessibilityLabel={t('noTiles')}
      accessibilityHint={t('regions:add')}
      onPress={openDownload}
      style={styles.target}
    >
      <StatusPill isFloating tone="warning" icon="cloud-download-outline" label={t('noTiles')} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The margin keeps the pill as close to its neighbours as one without a touch target.
  target: {
    minHeight: TOUCH_TARGET,
    flexShrink: 1,
    justifyContent: 'center',
    marginVertical: -spacing.sm,
    borderRadius: radii.card,
  },
});
