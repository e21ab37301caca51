import type { Position } from '../geodesy';
import type { Waypoint } from '../waypoints';

export const SPEED_PROFILES = ['foot', 'loadedFoot', 'vehicle'] as const;

export type SpeedProfile = (typeof SPEED_PROFILES)[number];

/** The points between two waypoints, without either. It applies only while the leg starts at `fromWaypointId`. */
export type LegShape = { fromWaypointId: string; positions: Position[] };

/** `shape` belongs to the leg that ends here; null is a straight leg. */
export type RouteStop = { waypointId: string; shape: LegShape | null };

export type Route = {
  id: string;
  name: string;
  /** Can refer to deleted waypoints, which may be restored: read it through `resolveStops`. */
  stops: RouteStop[];
  speedProfile: SpeedProfile;
  createdAt: number;
};

/** A stop whose waypoint exists. `storedIndex` is its index in `Route.stops`; a stop added by an edit has none. */
export type ResolvedStop = { waypoint: Waypoint; shape: LegShape | null; storedIndex?: number };

/** `path` runs from the position of `from` to that of `to`, through the shape if the leg has one. */
export type Leg = { from: Waypoint; to: Waypoint; path: Position[] };
