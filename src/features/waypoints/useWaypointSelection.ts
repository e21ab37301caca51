import { useCallback, useState } from 'react';

import type { Waypoint } from '../../lib/waypoints';

export type WaypointSelection = {
  /** In the order of selection. Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Enters selection mode if necessary. */
  toggleWaypoint: (waypoint: Waypoint) => void;
  selectWaypoints: (waypoints: readonly Waypoint[]) => void;
  endSelection: () => void;
};

export function useWaypointSelection(): WaypointSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const toggleWaypoint = useCallback(({ id }: Waypoint) => {
    setSelectedIds((currentIds) => {
      const ids = new Set(currentIds);
      return ids.delete(id) ? ids : ids.add(id);
    });
  }, []);
  return {
    selectedIds,
    toggleWaypoint,
    selectWaypoints: (waypoints) => setSelectedIds(new Set(waypoints.map((waypoint) => waypoint.id))),
    endSelection: () => setSelectedIds(null),
  };
}
