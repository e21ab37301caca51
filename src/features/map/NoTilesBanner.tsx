import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { hasTilesAtCenter } from '../../lib/map/tileCoverage';
import { useAppStore } from '../../store/StoresContext';
import { StatusPill } from '../../ui';
import type { MapController } from './mapController';

/** Shows outside the downloaded regions, and while a tile request is slow. */
export function NoTilesBanner({ controller }: { controller: MapController }): ReactElement | null {
  const { t } = useTranslation('map');
  const tileAreas = useAppStore('map', (state) => state.tileAreas);
  const isTileRequestSlow = useAppStore('map', (state) => state.isTileRequestSlow);
  const hasTiles = useStore(controller.store, (state) => hasTilesAtCenter(tileAreas, state.settledViewport));
  if (hasTiles && !isTileRequestSlow) return null;
  return (
    <View accessible role="alert" style={{ pointerEvents: 'none' }}>
      <StatusPill isFloating tone="warning" icon="cloud-off-outline" label={t('noTiles')} />
    </View>
  );
}
