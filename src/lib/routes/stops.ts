import type { Position } from '../geodesy';
import type { Waypoint } from '../waypoints';
import type { Leg, LegShape, ResolvedStop, Route, RouteStop } from './types';
import { MIN_STOP_COUNT } from './validation';

type WaypointsById = ReadonlyMap<string, Waypoint>;

/** A vertex of a line. Only one with a `waypointId` becomes a stop. */
export type RoutePoint = { position: Position; waypointId?: string };

/** Skips the stops of deleted waypoints. */
export function resolveStops(route: Pick<Route, 'stops'>, waypointsById: WaypointsById): ResolvedStop[] {
  return route.stops.flatMap(({ waypointId, shape }, storedIndex) => {
    const waypoint = waypointsById.get(waypointId);
    return waypoint ? { waypoint, shape, storedIndex } : [];
  });
}

/** The shape of the leg that ends at `stops[index]`, unless that leg now starts at another waypoint. */
function getLegShape(stops: readonly ResolvedStop[], index: number): LegShape | null {
  const shape = stops[index]?.shape;
  return shape && shape.fromWaypointId === stops[index - 1]?.waypoint.id ? shape : null;
}

export function toRouteStops(stops: readonly ResolvedStop[]): RouteStop[] {
  return stops.map(({ waypoint }, index) => ({ waypointId: waypoint.id, shape: getLegShape(stops, index) }));
}

export function listLegs(stops: readonly ResolvedStop[]): Leg[] {
  return stops.slice(1).map(({ waypoint: to }, legIndex) => {
    const from = stops[legIndex].waypoint;
    const shapePositions = getLegShape(stops, legIndex + 1)?.positions ?? [];
    return { from, to, path: [from.position, ...shapePositions, to.position] };
  });
}

export function hasShape(leg: Leg): boolean {
  return leg.path.length > 2;
}

/** Every vertex of the route in order, with `waypoint` set at the stops. */
export function listVertices(stops: readonly ResolvedStop[]): { position: Position; waypoint?: Waypoint }[] {
  return stops.flatMap(({ waypoint }, index) => [
    ...(getLegShape(stops, index)?.positions ?? []).map((position) => ({ position })),
    { position: waypoint.position, waypoint },
  ]);
}

/** `fromWaypointId` is the start of the reversed leg. */
export function reverseShape({ positions }: LegShape, fromWaypointId: string): LegShape {
  return { fromWaypointId, positions: [...positions].reverse() };
}

export function reverseStops<Stop extends ResolvedStop>(stops: readonly Stop[]): Stop[] {
  return stops
    .map((stop, index) => {
      const nextShape = getLegShape(stops, index + 1);
      return { ...stop, shape: nextShape && reverseShape(nextShape, stops[index + 1].waypoint.id) };
    })
    .reverse();
}

/** The points between two stops become the shape of their leg. Throws unless both ends have a `waypointId`. */
export function buildStops(points: readonly RoutePoint[]): RouteStop[] {
  if (!points[0]?.waypointId || !points[points.length - 1].waypointId) {
    throw new RangeError('The first and the last of points must have a waypointId.');
  }
  const stops: RouteStop[] = [];
  let positions: Position[] = [];
  for (const { position, waypointId } of points) {
    if (waypointId === undefined) {
      positions.push(position);
      continue;
    }
    const shape = positions.length > 0 ? { fromWaypointId: stops[stops.length - 1].waypointId, positions } : null;
    stops.push({ waypointId, shape });
    positions = [];
  }
  return stops;
}

export function hasSameStopOrder(first: Pick<Route, 'stops'>, second: Pick<Route, 'stops'>): boolean {
  return (
    first.stops.length === second.stops.length &&
    first.stops.every(({ waypointId }, index) => waypointId === second.stops[index].waypointId)
  );
}

/** The routes that used one of `deletedIds` and have fewer than two stops in `waypointsById`. */
export function findBrokenRoutes(
  routes: readonly Route[],
  deletedIds: ReadonlySet<string>,
  waypointsById: WaypointsById,
): Route[] {
  return routes.filter(
    (route) =>
      route.stops.some(({ waypointId }) => deletedIds.has(waypointId)) &&
      resolveStops(route, waypointsById).length < MIN_STOP_COUNT,
  );
}
