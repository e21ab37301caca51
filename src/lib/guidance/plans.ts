import type { PrecisionDigits } from '../coordinates/types';
import type { Position } from '../geodesy';
import { simplifyPath } from '../path/simplifyPath';
import { followSlope, type Slope } from '../tracks/climb';
import type { Track, TrackVertex } from '../tracks/types';
import type { Waypoint } from '../waypoints';
import type { SpeedProfile } from '../routes/types';
import type { GuidancePlan, GuidancePoint } from './types';

/** Smaller bends are within the receiver's noise, and steering to each would make the arrow wander. */
const SHAPE_TOLERANCE_M = 6;
const BACKTRACK_SLOPE_REVERSAL_M = 10;

type Coordinate = { position: Position; name?: string; precisionDigits?: PrecisionDigits };
type RouteSource = { id: string; name: string; speedProfile: SpeedProfile; points: GuidancePoint[] };

function createPointPlan(point: GuidancePoint): GuidancePlan {
  return { kind: 'point', sourceId: point.waypointId ?? null, name: point.name, speedProfile: 'foot', points: [point] };
}

export function createWaypointPlan({ id, name, position, precisionDigits }: Waypoint): GuidancePlan {
  return createPointPlan({ name, position, precisionDigits, waypointId: id });
}

export function createCoordinatePlan({ position, name = '', precisionDigits }: Coordinate): GuidancePlan {
  return createPointPlan({ name, position, precisionDigits });
}

function simplifyShape(start: Position, shape: readonly Position[], end: Position): Position[] {
  return simplifyPath([start, ...shape, end], SHAPE_TOLERANCE_M).slice(1, -1);
}

export function createRoutePlan({ id, name, speedProfile, points }: RouteSource): GuidancePlan {
  if (points.length === 0) throw new RangeError(`Route ${id} has no points.`);
  const simplifiedPoints = points.map(({ shape, ...point }, index) =>
    index > 0 && shape?.length
      ? { ...point, shape: simplifyShape(points[index - 1].position, shape, point.position) }
      : point,
  );
  return { kind: 'route', sourceId: id, name, speedProfile, points: simplifiedPoints };
}

function sumClimbM(vertices: readonly TrackVertex[]): number {
  let slope: Slope | null = null;
  let totalClimbM = 0;
  for (const { altitudeM } of vertices) {
    if (altitudeM === null) continue;
    const step = followSlope(slope, altitudeM, BACKTRACK_SLOPE_REVERSAL_M);
    slope = step.slope;
    totalClimbM += step.climbM;
  }
  return totalClimbM;
}

/** One shaped leg from the track's end to its start. Pauses and gaps are crossed in a straight line. */
export function createBacktrackPlan(track: Pick<Track, 'id' | 'name'>, outline: readonly TrackVertex[]): GuidancePlan {
  if (outline.length === 0) throw new RangeError(`Track ${track.id} has no vertices.`);
  const reversed = [...outline].reverse();
  const trackEnd = reversed[0].position;
  const trackStart = outline[0].position;
  const shape = simplifyShape(
    trackEnd,
    reversed.slice(1, -1).map(({ position }) => position),
    trackStart,
  );
  return {
    kind: 'backtrack',
    sourceId: track.id,
    name: track.name,
    speedProfile: 'foot',
    points: [
      { name: '', position: trackEnd },
      { name: '', position: trackStart, shape, climbM: sumClimbM(reversed) },
    ],
  };
}

/** Takes over edits of the plan's waypoints, and keeps the copy of a deleted one. Returns `plan` if nothing changed. */
export function applyWaypointEdits(plan: GuidancePlan, waypointsById: ReadonlyMap<string, Waypoint>): GuidancePlan {
  const points = plan.points.map((point) => {
    const waypoint = point.waypointId === undefined ? undefined : waypointsById.get(point.waypointId);
    if (waypoint === undefined) return point;
    const { name, position, precisionDigits } = waypoint;
    const isUnchanged = name === point.name && isSamePosition(position, point.position);
    return isUnchanged ? point : { ...point, name, position, precisionDigits };
  });
  if (points.every((point, index) => point === plan.points[index])) return plan;
  return { ...plan, points, name: plan.kind === 'point' ? points[0].name : plan.name };
}

export function isSamePosition(first: Position, second: Position): boolean {
  return first.latitude === second.latitude && first.longitude === second.longitude;
}
