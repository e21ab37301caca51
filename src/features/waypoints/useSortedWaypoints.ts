import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { computeDistanceM, type Position } from '../../lib/geodesy';
import type { Waypoint } from '../../lib/waypoints';
import { createSearch } from '../../lib/waypoints/search';
import { sortWaypoints } from '../../lib/waypoints/sorting';
import { useAppStore, useSetting, useStores } from '../../store/StoresContext';
import { useLocationWatch } from '../location/useLocation';

/** The user moves this far between two sorts, so that rows do not swap under a finger. */
const RESORT_DISTANCE_M = 100;

function useSortOrigin(isEnabled: boolean): Position | null {
  const { location } = useStores();
  const [origin, setOrigin] = useState(location.getState().referencePosition);
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      function followPosition(): void {
        const position = location.getState().referencePosition;
        if (position && (!origin || computeDistanceM(origin, position) >= RESORT_DISTANCE_M)) setOrigin(position);
      }
      followPosition();
      return location.subscribe(followPosition);
    }, [isEnabled, location, origin]),
  );
  return origin;
}

/** Every waypoint in the user's sort order; only those whose name matches when `query` is not blank. */
export function useSortedWaypoints(query: string): Waypoint[] {
  useLocationWatch();
  const waypoints = useAppStore('waypoints', (state) => state.waypoints);
  const order = useSetting('waypointSortOrder');
  const origin = useSortOrigin(order === 'distance');
  const isSearching = query.trim() !== '';
  const sortedWaypoints = useMemo(() => sortWaypoints(waypoints, order, origin), [waypoints, order, origin]);
  const search = useMemo(() => createSearch(sortedWaypoints, (waypoint) => waypoint.name), [sortedWaypoints]);
  return useMemo(() => (isSearching ? search(query) : sortedWaypoints), [isSearching, search, query, sortedWaypoints]);
}
