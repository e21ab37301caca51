import { useDeferredValue, useMemo } from 'react';

import { selectVisibleWaypoints, type Waypoint } from '../../lib/waypoints';
import { buildTreeRows, buildWaypointRows, type ListRow } from '../../lib/waypoints/listRows';
import { useAppStore } from '../../store/StoresContext';
import { useSortedWaypoints } from './useSortedWaypoints';

export type WaypointListContent = {
  rows: ListRow[];
  /** Includes the waypoints of collapsed folders. */
  listedWaypoints: Waypoint[];
  hiddenCount: number;
  /** The query that `rows` answers, which can lag behind the typed one. */
  query: string;
  isSearching: boolean;
};

/** The folder tree of the visible layers or, for a `query`, the matches from every folder and layer. */
export function useWaypointList(query: string): WaypointListContent {
  const deferredQuery = useDeferredValue(query);
  const waypoints = useSortedWaypoints(deferredQuery);
  const folders = useAppStore('folders', (state) => state.folders);
  const layers = useAppStore('layers', (state) => state.layers);
  const isSearching = deferredQuery.trim() !== '';

  return useMemo(() => {
    const listedWaypoints = isSearching ? waypoints : selectVisibleWaypoints(waypoints, layers);
    const rows = isSearching ? buildWaypointRows(listedWaypoints) : buildTreeRows(listedWaypoints, folders);
    return {
      rows,
      listedWaypoints,
      hiddenCount: waypoints.length - listedWaypoints.length,
      query: deferredQuery,
      isSearching,
    };
  }, [waypoints, folders, layers, deferredQuery, isSearching]);
}
