import type { PrecisionDigits } from '../coordinates/types';
import type { Position } from '../geodesy';
import type { SpeedProfile } from '../routes/types';

/** The end of a leg. */
export type GuidancePoint = {
  /** Empty for an unnamed coordinate. */
  name: string;
  position: Position;
  precisionDigits?: PrecisionDigits;
  waypointId?: string;
  /** The positions between the previous point and this one. Without them the leg is a straight line. */
  shape?: Position[];
  /** The climb of the leg that ends here. */
  climbM?: number;
};

/** Holds copies of all that guidance needs, so it outlives the waypoint, route or track that it was made from. */
export type GuidancePlan = {
  kind: 'point' | 'route' | 'backtrack';
  /** The id of the waypoint, route or track. */
  sourceId: string | null;
  name: string;
  speedProfile: SpeedProfile;
  points: GuidancePoint[];
};

export type GuidanceProgress = {
  /** The index in `points` of the end of the current leg. */
  pointIndex: number;
  /** Where the first usable fix was. The leg to the first point starts here. */
  startPosition: Position | null;
  /** The distance covered along the current leg. */
  alongM: number;
  /** Consecutive fixes inside the arrival radius. */
  arrivalFixCount: number;
  /** Consecutive fixes outside the corridor, and the time of the first. */
  deviation: { fixCount: number; startedAt: number } | null;
  isOffRoute: boolean;
  /** True from selecting a point by hand until the user is on its leg. Meanwhile no off-route alert is raised. */
  isDirect: boolean;
  /** True once the last point is reached. */
  hasArrived: boolean;
};

export type GuidanceReading = {
  /** The position and time of the fix that the other fields are computed from. */
  origin: Position;
  fixTimeMs: number;
  /** The end of the leg, or on a shaped leg its next bend. */
  aimPosition: Position;
  aimRangeM: number;
  /** From `origin` to `aimPosition`. */
  trueBearingDeg: number;
  /** To the end of the leg, along its shape. */
  rangeM: number;
  timeMs: number;
  /** Positive to the right of the line. Null until the leg has a start. */
  crossTrackM: number | null;
  /** To the last point. */
  totalRangeM: number;
  totalTimeMs: number;
};

export type GuidanceAlert = 'pointReached' | 'arrived' | 'offRoute' | 'backOnRoute';
