import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reorderItems } from 'react-native-reorderable-list';

import { resolveStops, reverseStops, type ResolvedStop, type RouteStop } from '../../lib/routes';
import {
  buildWaypoint,
  findNameError,
  getNextWaypointName,
  type Waypoint,
  type WaypointDraft,
} from '../../lib/waypoints';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../store/StoresContext';

/** `key` tells apart two stops at one waypoint. The waypoint of an `isNew` stop is stored with the route. */
export type EditorStop = ResolvedStop & { key: string; isNew: boolean };

export type StopList = {
  stops: EditorStop[];
  initialStops: EditorStop[];
  areStopsEdited: boolean;
  /** Keeps its identity between renders. */
  addWaypoints: (waypoints: readonly Waypoint[]) => void;
  /** Adds new waypoints. One without a valid name gets the next unused name. */
  addDrafts: (drafts: readonly WaypointDraft[]) => void;
  moveStop: (fromIndex: number, toIndex: number) => void;
  removeStop: (index: number) => void;
  reverse: () => void;
};

/** The stops of the route editor. */
export function useStopList(storedStops: RouteStop[]): StopList {
  const { t } = useTranslation('waypoints');
  const { clock, ids } = useServices();
  const { waypoints: waypointStore } = useStores();
  const [initialStops] = useState(() =>
    resolveStops({ stops: storedStops }, waypointStore.getState().waypointsById).map((stop) => ({
      ...stop,
      key: ids.createId(),
      isNew: false,
    })),
  );
  const [stops, setStops] = useState(initialStops);

  const addWaypoints = useCallback(
    (waypoints: readonly Waypoint[]) => {
      const { waypointsById } = waypointStore.getState();
      const addedStops = waypoints.map((waypoint) => ({
        waypoint,
        shape: null,
        key: ids.createId(),
        isNew: !waypointsById.has(waypoint.id),
      }));
      setStops((currentStops) => [...currentStops, ...addedStops]);
    },
    [ids, waypointStore],
  );

  function addDrafts(drafts: readonly WaypointDraft[]): void {
    const namedRecords = [...waypointStore.getState().waypoints, ...stops.map((stop) => stop.waypoint), ...drafts];
    const waypoints = drafts.map((draft) => {
      const name = findNameError(draft.name) ? getNextWaypointName(namedRecords, t('defaultNamePrefix')) : draft.name;
      const waypoint = buildWaypoint({ ...draft, name }, ids.createId(), clock.getNowMs());
      namedRecords.push(waypoint);
      return waypoint;
    });
    addWaypoints(waypoints);
  }

  return {
    stops,
    initialStops,
    areStopsEdited:
      stops.length !== initialStops.length || stops.some((stop, index) => stop.key !== initialStops[index].key),
    addWaypoints,
    addDrafts,
    moveStop: (fromIndex, toIndex) => setStops((currentStops) => reorderItems(currentStops, fromIndex, toIndex)),
    removeStop: (removedIndex) => setStops((currentStops) => currentStops.filter((_, index) => index !== removedIndex)),
    reverse: () => setStops(reverseStops),
  };
}
