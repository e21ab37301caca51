import { type ReactElement, useMemo } from 'react';

import type { Position } from '../../lib/geodesy';
import { createFeatureCollection, createPointFeature } from '../../lib/map/geoJson';
import { createMarkerLayers } from '../../lib/mapStyle/overlayLayers';
import { useServices } from '../../services/ServicesContext';
import { useMapPalette } from './useMapPalette';

export type Marker = { position: Position; label?: string };

type MarkerOverlayProps = { id: string; markers: readonly Marker[]; onPress?: () => void };

export function MarkerOverlay({ id, markers, onPress }: MarkerOverlayProps): ReactElement {
  const { MapOverlay } = useServices().mapView;
  const palette = useMapPalette();
  const layers = useMemo(() => createMarkerLayers(id, palette), [id, palette]);
  const data = useMemo(
    () => createFeatureCollection(markers.map(({ position, label = '' }) => createPointFeature(position, { label }))),
    [markers],
  );
  return <MapOverlay id={id} slot="markers" data={data} layers={layers} onPressFeature={onPress} />;
}
