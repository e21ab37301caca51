import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getMaxTileZoom } from '../../lib/map/tileCoverage';
import { buildBaseStyle } from '../../lib/mapStyle/baseStyle';
import { useServices } from '../../services/ServicesContext';
import { useAppStore, useSetting } from '../../store/StoresContext';
import type { MapController } from './mapController';
import { useElevationUnit } from './useElevationUnit';
import { useMapPalette } from './useMapPalette';

export function useBaseStyle(controller: MapController): StyleSpecification {
  const { getDataUri } = useServices().files;
  const { language } = useTranslation().i18n;
  const palette = useMapPalette();
  const elevationUnit = useElevationUnit();
  const hasHillshade = useSetting('isMapHillshadeVisible');
  const tileRevision = useAppStore('map', (state) => state.tileRevision);
  const tileAreas = useAppStore('map', (state) => state.tileAreas);
  const maxTileZoom = useStore(controller.store, (state) => getMaxTileZoom(tileAreas, state.settledViewport));
  return useMemo(
    () => buildBaseStyle({ palette, getDataUri, language, elevationUnit, hasHillshade, tileRevision, maxTileZoom }),
    [palette, getDataUri, language, elevationUnit, hasHillshade, tileRevision, maxTileZoom],
  );
}
