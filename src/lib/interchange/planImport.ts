import type { Position } from '../geodesy';
import { buildStops, MIN_STOP_COUNT, type Route, type RoutePoint } from '../routes';
import type { TrackPoint } from '../tracks/types';
import { buildWaypoint, type Waypoint } from '../waypoints';
import { createDuplicateIndex, isSamePosition } from './duplicates';
import { shortenName } from './fields';
import { POINTS_PER_STEP, type SlicedTask } from './runTask';
import type { FileContent, FilePoint, FileRoute, FileTrack } from './types';

/** A route with more named points than this has had its shape points numbered by the exporting app. */
const MAX_NAMED_STOP_COUNT = 100;

export type PlannedTrack = { id: string; name: string; points: TrackPoint[] };

/** The records that an import adds. `waypoints` includes the route stops that the file does not list as waypoints. */
export type ImportPlan = {
  waypoints: Waypoint[];
  routes: Route[];
  tracks: PlannedTrack[];
  /** The names of the records that are already stored or that the file repeats. */
  duplicateNames: string[];
};

export type PlanContext = {
  /** `tracks` may be limited to those that have as many points as one of the file's. */
  stored: { waypoints: readonly Waypoint[]; routes: readonly Route[]; tracks: readonly PlannedTrack[] };
  skipsDuplicates: boolean;
  /** Names the records that have no name. */
  title: string;
  getRouteEndName: (routeName: string, end: 'start' | 'end') => string;
  createId: () => string;
  nowMs: number;
};

function getPositionKey({ latitude, longitude }: Position): string {
  return `${latitude} ${longitude}`;
}

function getRouteKey({ name, stops }: Pick<Route, 'name' | 'stops'>): string {
  return JSON.stringify([name, stops.map(({ waypointId, shape }) => [waypointId, shape?.positions ?? []])]);
}

function toTrackPoints({ segments }: FileTrack): TrackPoint[] {
  return segments.flatMap((segment, segmentIndex) =>
    segment.map(({ position, timeMs, altitudeM }) => ({ position, timeMs, altitudeM, accuracyM: null, segmentIndex })),
  );
}

function isSameTrack(track: PlannedTrack, name: string, points: readonly TrackPoint[]): boolean {
  if (track.name !== name || track.points.length !== points.length) return false;
  return track.points.every(
    ({ position, timeMs }, index) =>
      timeMs === points[index].timeMs && isSamePosition(position, points[index].position),
  );
}

export function* planImport(content: FileContent, context: PlanContext): SlicedTask<ImportPlan> {
  const { stored, skipsDuplicates, title, createId, nowMs } = context;
  const plan: ImportPlan = { waypoints: [], routes: [], tracks: [], duplicateNames: [] };
  const knownWaypoints = createDuplicateIndex(stored.waypoints);
  const listedWaypointsByPosition = new Map<string, Waypoint>();
  const storedRouteKeys = new Set(stored.routes.map(getRouteKey));

  function getDefaultName(index: number, recordCount: number): string {
    return recordCount === 1 ? shortenName(title) : `${Array.from(title).slice(0, 50).join('')} ${index + 1}`;
  }

  function addWaypoint(point: FilePoint): Waypoint {
    const waypoint = buildWaypoint({ ...point, source: 'import' }, createId(), nowMs);
    plan.waypoints.push(waypoint);
    knownWaypoints.add(waypoint);
    return waypoint;
  }

  /** Reports a duplicate, and returns whether it is left out. */
  function skipDuplicate(name: string): boolean {
    plan.duplicateNames.push(name);
    return skipsDuplicates;
  }

  /** The stops are the two ends, the named points, and the points at one of the file's waypoints. */
  function* listRoutePoints({ name: routeName, points }: FileRoute): SlicedTask<RoutePoint[]> {
    const usesNames = points.filter(({ name }) => name !== '').length <= MAX_NAMED_STOP_COUNT;
    const routePoints: RoutePoint[] = [];
    for (const [index, point] of points.entries()) {
      const isLast = index === points.length - 1;
      let waypoint = knownWaypoints.find(point);
      if (!usesNames || point.name === '') waypoint ??= listedWaypointsByPosition.get(getPositionKey(point.position));
      if (index === 0 || isLast || (usesNames && point.name !== '')) {
        const name = point.name || shortenName(context.getRouteEndName(routeName, isLast ? 'end' : 'start'));
        waypoint ??= knownWaypoints.find({ ...point, name }) ?? addWaypoint({ ...point, name });
      }
      routePoints.push({ position: point.position, waypointId: waypoint?.id });
      if (!isLast) point.shapeAfter?.forEach((position) => routePoints.push({ position }));
      if (index % POINTS_PER_STEP === 0) yield;
    }
    return routePoints;
  }

  for (const [index, filePoint] of content.waypoints.entries()) {
    const point = { ...filePoint, name: filePoint.name || getDefaultName(index, content.waypoints.length) };
    const duplicate = knownWaypoints.find(point);
    const waypoint = duplicate && skipDuplicate(point.name) ? duplicate : addWaypoint(point);
    listedWaypointsByPosition.set(getPositionKey(point.position), waypoint);
    if (index % POINTS_PER_STEP === 0) yield;
  }

  for (const [index, fileRoute] of content.routes.entries()) {
    const name = fileRoute.name || getDefaultName(index, content.routes.length);
    const stops = buildStops(yield* listRoutePoints({ ...fileRoute, name }));
    // The only point of a route is imported as a waypoint.
    if (stops.length < MIN_STOP_COUNT) continue;
    if (storedRouteKeys.has(getRouteKey({ name, stops })) && skipDuplicate(name)) continue;
    plan.routes.push({ id: createId(), name, stops, speedProfile: 'foot', createdAt: nowMs });
  }

  for (const [index, fileTrack] of content.tracks.entries()) {
    const name = fileTrack.name || getDefaultName(index, content.tracks.length);
    const points = toTrackPoints(fileTrack);
    if (stored.tracks.some((track) => isSameTrack(track, name, points)) && skipDuplicate(name)) continue;
    plan.tracks.push({ id: createId(), name, points });
    yield;
  }
  return plan;
}

export function countPlannedRecords({ waypoints, routes, tracks }: ImportPlan): number {
  return waypoints.length + routes.length + tracks.length;
}
