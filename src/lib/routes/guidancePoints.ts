import type { GuidancePoint } from '../guidance/types';
import type { Waypoint } from '../waypoints';
import type { MeasuredLeg } from './measurement';

function toGuidancePoint({ id, name, position, precisionDigits }: Waypoint): GuidancePoint {
  return { waypointId: id, name, position, precisionDigits };
}

/** `legs` holds at least one leg. */
export function listGuidancePoints(legs: readonly MeasuredLeg[]): GuidancePoint[] {
  return [
    toGuidancePoint(legs[0].from),
    ...legs.map(({ to, path, climbM }) => ({ ...toGuidancePoint(to), shape: path.slice(1, -1), climbM })),
  ];
}
