// An edit shows only the stops whose waypoints exist. The hidden ones are kept, because a deletion can be undone.
import { reverseShape, toRouteStops } from './stops';
import type { LegShape, ResolvedStop, RouteStop } from './types';

/** `initialStops` is what `resolveStops` returned for `storedStops` when the edit began. */
export type StopEdit = {
  storedStops: readonly RouteStop[];
  initialStops: readonly ResolvedStop[];
  editedStops: readonly ResolvedStop[];
};

type IndexedStop = RouteStop & { storedIndex?: number };

/** Whether most of the stored stops now precede the stop that they followed. */
function isOrderReversed(editedStops: readonly ResolvedStop[]): boolean {
  const indices = editedStops.flatMap(({ storedIndex }) => storedIndex ?? []);
  const descendingCount = indices.slice(1).filter((storedIndex, index) => storedIndex < indices[index]).length;
  return descendingCount > (indices.length - 1) / 2;
}

/** The stored shape of the leg between two stops, in either direction. */
function findStoredShape(storedStops: readonly RouteStop[], from: IndexedStop, to: IndexedStop): LegShape | null {
  if (from.storedIndex === undefined || to.storedIndex === undefined) return null;
  const forwardShape = storedStops[to.storedIndex].shape;
  if (forwardShape?.fromWaypointId === from.waypointId) return forwardShape;
  const backwardShape = storedStops[from.storedIndex].shape;
  return backwardShape?.fromWaypointId === to.waypointId ? reverseShape(backwardShape, from.waypointId) : null;
}

/** Returns the stops to store. A hidden stop follows the nearest remaining stop that preceded it, also in reverse. */
export function applyStopEdit({ storedStops, initialStops, editedStops }: StopEdit): RouteStop[] {
  const shownIndices = new Set(initialStops.map(({ storedIndex }) => storedIndex));
  const stops = toRouteStops(editedStops).map((stop, index): IndexedStop => ({
    ...stop,
    storedIndex: editedStops[index].storedIndex,
  }));
  const storedIndices = storedStops.map((_, index) => index);
  if (isOrderReversed(editedStops)) storedIndices.reverse();

  let insertionIndex = 0;
  for (const storedIndex of storedIndices) {
    if (!shownIndices.has(storedIndex)) {
      stops.splice(insertionIndex, 0, { waypointId: storedStops[storedIndex].waypointId, shape: null, storedIndex });
    }
    const index = stops.findIndex((stop) => stop.storedIndex === storedIndex);
    if (index >= 0) insertionIndex = index + 1;
  }
  return stops.map((stop, index) => ({
    waypointId: stop.waypointId,
    shape: stop.shape ?? (index > 0 ? findStoredShape(storedStops, stops[index - 1], stop) : null),
  }));
}
