import { type ReactElement, useMemo } from 'react';

import { buildWaypointFeatures, type DrawableWaypoint } from '../../lib/map/waypointFeatures';
import { createWaypointLayers } from '../../lib/mapStyle/overlayLayers';
import { useServices } from '../../services/ServicesContext';
import { useAppStore } from '../../store/StoresContext';
import { useAppTheme } from '../../theme';
import { getLayerColor } from '../../theme/layerColors';
import { getSymbolImageName, getSymbolImages, SYMBOL_ICON_SIZE } from '../symbols/symbolImages';
import { useMapPalette } from './useMapPalette';

type WaypointOverlayProps = {
  waypoints: readonly DrawableWaypoint[];
  /** Memoise it: a new function sends all waypoints to the map again. */
  onPressWaypoint?: (waypointId: string) => void;
};

/** Draws any number of waypoints as one symbol layer. Names take the colour of their layer. */
export function WaypointOverlay({ waypoints, onPressWaypoint }: WaypointOverlayProps): ReactElement {
  const { MapOverlay } = useServices().mapView;
  const themeName = useAppTheme().name;
  const palette = useMapPalette();
  const waypointLayers = useAppStore('layers', (state) => state.layers);
  const layers = useMemo(() => createWaypointLayers(SYMBOL_ICON_SIZE, palette), [palette]);
  const images = useMemo(
    () =>
      getSymbolImages(
        themeName,
        waypoints.map(({ symbolCode }) => symbolCode),
      ),
    [themeName, waypoints],
  );

  const data = useMemo(() => {
    const colorsByLayerId = new Map(waypointLayers.map(({ id, color }) => [id, getLayerColor(color, themeName)]));
    return buildWaypointFeatures(waypoints, {
      getImageName: (symbolCode) => getSymbolImageName(symbolCode, themeName),
      getColor: (layerId) => colorsByLayerId.get(layerId) ?? palette.label,
    });
  }, [waypoints, waypointLayers, themeName, palette]);

  const handlePressFeature = useMemo(
    () => onPressWaypoint && (({ waypointId }: Record<string, unknown>) => onPressWaypoint(String(waypointId))),
    [onPressWaypoint],
  );

  return (
    <MapOverlay
      id="waypoints"
      slot="markers"
      data={data}
      layers={layers}
      images={images}
      onPressFeature={handlePressFeature}
    />
  );
}
