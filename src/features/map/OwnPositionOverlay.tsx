import { type ReactElement, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Position } from '../../lib/geodesy';
import { NO_FEATURES } from '../../lib/map/geoJson';
import { buildHeadingCone, buildOwnPosition } from '../../lib/map/ownPosition';
import { createHeadingLayers, createOwnPositionLayers } from '../../lib/mapStyle/overlayLayers';
import { useServices } from '../../services/ServicesContext';
import { useFix, useLocationStatus } from '../location/useLocation';
import { useTrueHeadingDeg } from '../orientation/useHeading';
import { useEnclosingMap } from './mapController';
import { useMapPalette } from './useMapPalette';

const HEADING_STEP_DEG = 3;
const ZOOM_STEPS_PER_LEVEL = 4;

function HeadingOverlay({ position }: { position: Position }): ReactElement {
  const { MapOverlay } = useServices().mapView;
  const palette = useMapPalette();
  const layers = useMemo(() => createHeadingLayers(palette), [palette]);
  const headingDeg = useTrueHeadingDeg(HEADING_STEP_DEG);
  const zoom = useStore(
    useEnclosingMap().store,
    ({ viewport }) => Math.round(viewport.zoom * ZOOM_STEPS_PER_LEVEL) / ZOOM_STEPS_PER_LEVEL,
  );
  const data = useMemo(
    () => (headingDeg === null ? NO_FEATURES : buildHeadingCone(position, headingDeg, zoom)),
    [position, headingDeg, zoom],
  );
  return <MapOverlay id="heading" slot="lines" data={data} layers={layers} />;
}

/** The user's position with its accuracy circle and heading. A stale fix is drawn subdued and without a heading. */
export function OwnPositionOverlay(): ReactElement {
  const { MapOverlay } = useServices().mapView;
  const palette = useMapPalette();
  const layers = useMemo(() => createOwnPositionLayers(palette), [palette]);
  const fix = useFix();
  const isStale = useLocationStatus() === 'stale';
  const data = useMemo(
    () => (fix ? buildOwnPosition(fix.position, fix.accuracyM, isStale) : NO_FEATURES),
    [fix, isStale],
  );
  return (
    <>
      {fix && !isStale && <HeadingOverlay position={fix.position} />}
      <MapOverlay id="own-position" slot="position" data={data} layers={layers} />
    </>
  );
}
