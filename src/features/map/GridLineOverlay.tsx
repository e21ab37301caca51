import { type ReactElement, useMemo } from 'react';
import { useStore } from 'zustand';

import type { GridOverlayCache } from '../../lib/grid/gridSelection';
import { createGridLayers } from '../../lib/mapStyle/overlayLayers';
import { useServices } from '../../services/ServicesContext';
import { useEnclosingMap } from './mapController';
import { useMapPalette } from './useMapPalette';

export function GridLineOverlay({ getGridOverlay }: { getGridOverlay: GridOverlayCache }): ReactElement {
  const { MapOverlay } = useServices().mapView;
  const palette = useMapPalette();
  const layers = useMemo(() => createGridLayers(palette), [palette]);
  const { geoJson } = useStore(useEnclosingMap().store, (state) => getGridOverlay(state.viewport));
  return <MapOverlay id="grid" slot="grid" data={geoJson} layers={layers} />;
}
