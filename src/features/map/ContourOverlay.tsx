import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { NO_FEATURES } from '../../lib/map/geoJson';
import { createContourLayers } from '../../lib/mapStyle/overlayLayers';
import { createContourPlanner } from '../../lib/terrain/contourPlan';
import { buildContours } from '../../lib/terrain/contours';
import { useServices } from '../../services/ServicesContext';
import { useAppStore } from '../../store/StoresContext';
import { useEnclosingMap } from './mapController';
import { useElevationUnit } from './useElevationUnit';
import { useMapPalette } from './useMapPalette';

/** Contours are built in short slices after the map has come to rest, and a gesture cancels the work. */
export function ContourOverlay(): ReactElement {
  const { MapOverlay } = useServices().mapView;
  const { store } = useEnclosingMap();
  const palette = useMapPalette();
  const layers = useMemo(() => createContourLayers(palette), [palette]);
  const unit = useElevationUnit();
  const planContours = useMemo(() => createContourPlanner(unit), [unit]);
  const plan = useStore(store, (state) => planContours(state.settledViewport));
  const readTerrain = useAppStore('map', (state) => state.readTerrain);
  const [geoJson, setGeoJson] = useState<string | null>(null);

  useEffect(() => {
    if (!plan) return;
    let task: AbortController | null = null;
    let isBuilt = false;

    const updateTask = (): void => {
      if (store.getState().isGestureActive) {
        task?.abort();
        task = null;
      } else if (!task && !isBuilt) {
        task = new AbortController();
        const { signal } = task;
        buildContours(plan, readTerrain, signal).then((contours) => {
          if (signal.aborted) return;
          isBuilt = true;
          setGeoJson(contours);
        });
      }
    };

    updateTask();
    const unsubscribe = store.subscribe(updateTask);
    return () => {
      unsubscribe();
      task?.abort();
    };
  }, [store, plan, readTerrain]);

  return <MapOverlay id="contours" slot="terrain" data={(plan && geoJson) ?? NO_FEATURES} layers={layers} />;
}
