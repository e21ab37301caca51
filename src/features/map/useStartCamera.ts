import { useState } from 'react';

import type { MapCamera } from '../../lib/map/types';
import { DETAIL_ZOOM } from '../../lib/map/viewport';
import { useStores } from '../../store/StoresContext';

/** Before the first fix, the map opens where it was left, or on the waypoint changed last. Undefined shows the world. */
export function useStartCamera(): MapCamera | undefined {
  const { map, waypoints: waypointStore } = useStores();
  return useState(() => {
    const { savedCamera } = map.getState();
    if (savedCamera) return savedCamera;
    const { waypoints } = waypointStore.getState();
    if (waypoints.length === 0) return undefined;
    const latestWaypoint = waypoints.reduce((latest, waypoint) =>
      waypoint.updatedAt > latest.updatedAt ? waypoint : latest,
    );
    return { center: latestWaypoint.position, zoom: DETAIL_ZOOM };
  })[0];
}
