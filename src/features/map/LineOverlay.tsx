import { type ReactElement, useMemo } from 'react';

import type { Position } from '../../lib/geodesy';
import { createFeatureCollection, createLineFeature } from '../../lib/map/geoJson';
import { createLineLayers, type LineVariant } from '../../lib/mapStyle/overlayLayers';
import { useServices } from '../../services/ServicesContext';
import { useMapPalette } from './useMapPalette';

type LineOverlayProps = { id: string; lines: readonly (readonly Position[])[]; variant?: LineVariant };

export function LineOverlay({ id, lines, variant = 'primary' }: LineOverlayProps): ReactElement {
  const { MapOverlay } = useServices().mapView;
  const palette = useMapPalette();
  const layers = useMemo(() => createLineLayers(id, variant, palette), [id, variant, palette]);
  const data = useMemo(
    () => createFeatureCollection(lines.filter((line) => line.length > 1).map((line) => createLineFeature(line))),
    [lines],
  );
  return <MapOverlay id={id} slot="lines" data={data} layers={layers} />;
}
