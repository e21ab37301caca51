import { useState } from 'react';

import type { MapCamera } from '../../lib/map/types';
import { DETAIL_ZOOM } from '../../lib/map/viewport';
import { useStores } from '../../store/StoresContext';

/** Before the first fix, the map opens on the waypoint that was changed last. Undefined shows the world. */
export function useStartCamera(): MapCamera | undefined {
  const { waypoints: waypointStore } = useStores();
  return useState(() => {
    const { waypoints } = waypointStore.getState();
    if (waypoints.length === 0) return undefined;
    const latestWaypoint = waypoints.reduce((latest, waypoint) =>
      waypoint.updatedAt > latest.updatedAt ? waypoint : latest,
    );
    return { center: latestWaypoint.position, zoom: DETAIL_ZOOM };
  })[0];
}
