import { useEffect, useMemo, useState } from 'react';

import {
  listLegs,
  measureFlatRoute,
  measureTerrain,
  resolveStops,
  type ResolvedStop,
  type Route,
  type RouteMeasurement,
} from '../../lib/routes';
import { useAppStore, useStores } from '../../store/StoresContext';

export function useResolvedStops({ stops }: Route): ResolvedStop[] {
  const waypointsById = useAppStore('waypoints', (state) => state.waypointsById);
  return useMemo(() => resolveStops({ stops }, waypointsById), [stops, waypointsById]);
}

export function useFlatMeasurement(stops: readonly ResolvedStop[]): RouteMeasurement {
  return useMemo(() => measureFlatRoute(listLegs(stops)), [stops]);
}

/** Null until the terrain has been read. Measures again when tiles are downloaded or deleted. */
export function useTerrainMeasurement(flatRoute: RouteMeasurement): RouteMeasurement | null {
  const { map } = useStores();
  const tileRevision = useAppStore('map', (state) => state.tileRevision);
  const [result, setResult] = useState<{ flatRoute: RouteMeasurement; measurement: RouteMeasurement } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void measureTerrain(flatRoute, map.getState().sampleElevations).then((measurement) => {
      if (isCurrent) setResult({ flatRoute, measurement });
    });
    return () => {
      isCurrent = false;
    };
  }, [flatRoute, map, tileRevision]);

  return result?.flatRoute === flatRoute ? result.measurement : null;
}
