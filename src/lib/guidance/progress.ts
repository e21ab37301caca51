import { computeDistanceM } from '../geodesy';
import { type Fix, MAX_USABLE_ACCURACY_M } from '../location/fix';
import { findEarliestNearest, getPlanLegs, type Leg, type LegMatch, matchSegments } from './leg';
import { computeLegRangeM, getCurrentLeg, matchCurrentLeg } from './reading';
import type { SpeedProfile } from '../routes/types';
import type { GuidanceAlert, GuidancePlan, GuidanceProgress } from './types';

export type ProgressChange = { progress: GuidanceProgress; alert: GuidanceAlert | null };

/** One stray fix must raise no alert, so each needs this many in a row. */
const CONFIRMING_FIX_COUNT = 3;
const ARRIVAL_RADII_M: Record<SpeedProfile, number> = { foot: 15, loadedFoot: 15, vehicle: 50 };
/** A fix that is less accurate than this many arrival radii cannot confirm an arrival. */
const MAX_ARRIVAL_ACCURACY = 2;
/** The user is off the route beyond this distance plus the fix's accuracy, and on it again within the second. */
const OFF_ROUTE_DISTANCE_M = 50;
const ON_ROUTE_DISTANCE_M = 30;
const OFF_ROUTE_DELAY_MS = 15_000;
const AT_FINISH_DISTANCE_M = 50;
/** A user who leaves a leg this near to its end and takes the next leg has passed the point between them. */
const MAX_PASSING_DISTANCE_M = 50;
/** Where a path passes the user more than once, the passes within this distance of the nearest count as equal. */
const SAME_PATH_TOLERANCE_M = 15;

/** The progress at the start of the leg to `pointIndex`. */
export function createProgress(pointIndex: number, startPosition: GuidanceProgress['startPosition']): GuidanceProgress {
  return {
    pointIndex,
    startPosition,
    alongM: 0,
    arrivalFixCount: 0,
    deviation: null,
    isOffRoute: false,
    isDirect: false,
    hasArrived: false,
  };
}

export function createInitialProgress(plan: GuidancePlan): GuidanceProgress {
  return createProgress(plan.kind === 'backtrack' ? 1 : 0, null);
}

function matchRestOfLeg(leg: Leg, fix: Fix, fromM: number): LegMatch {
  return findEarliestNearest(matchSegments(leg, fix.position, fromM, Infinity), SAME_PATH_TOLERANCE_M);
}

/** The first leg that the user is on. Away from the route, or at its finish, the whole route is still ahead. */
function findStartingPointIndex({ points }: GuidancePlan, matches: readonly LegMatch[], { position }: Fix): number {
  if (matches.length > 1 && matches[0].offsetM <= ON_ROUTE_DISTANCE_M) return 1;
  if (computeDistanceM(position, points[points.length - 1].position) <= AT_FINISH_DISTANCE_M) return 0;
  return Math.max(
    0,
    matches.findIndex(({ offsetM }) => offsetM <= ON_ROUTE_DISTANCE_M),
  );
}

/** A backtrack starts where the path is nearest. */
function joinPlan(plan: GuidancePlan, progress: GuidanceProgress, fix: Fix): GuidanceProgress {
  const matches = getPlanLegs(plan).map((leg) => matchRestOfLeg(leg, fix, 0));
  const pointIndex = progress.pointIndex > 0 ? progress.pointIndex : findStartingPointIndex(plan, matches, fix);
  return { ...progress, pointIndex, startPosition: fix.position, alongM: matches[pointIndex].alongM };
}

/** The centre of a coarse grid square can be out of reach, and a fast user crosses the arrival radius between fixes. */
function hasPassedPoint(plan: GuidancePlan, progress: GuidanceProgress, leg: Leg, match: LegMatch, fix: Fix): boolean {
  const nextLeg = getPlanLegs(plan).at(progress.pointIndex + 1);
  const hasLeftLegEnd = match.offsetM > OFF_ROUTE_DISTANCE_M && leg.lengthM - progress.alongM <= MAX_PASSING_DISTANCE_M;
  return nextLeg !== undefined && hasLeftLegEnd && matchRestOfLeg(nextLeg, fix, 0).offsetM <= ON_ROUTE_DISTANCE_M;
}

function reachPoint(plan: GuidancePlan, progress: GuidanceProgress): ProgressChange {
  const { pointIndex, startPosition } = progress;
  return pointIndex === plan.points.length - 1
    ? { progress: { ...progress, deviation: null, isOffRoute: false, hasArrived: true }, alert: 'arrived' }
    : { progress: createProgress(pointIndex + 1, startPosition), alert: 'pointReached' };
}

function followCorridor(leg: Leg, progress: GuidanceProgress, fix: Fix, offsetM: number): ProgressChange {
  const { isOffRoute } = progress;
  const returnToRoute = (alongM: number): ProgressChange => ({
    progress: { ...progress, alongM, deviation: null, isOffRoute: false, isDirect: false },
    alert: isOffRoute ? 'backOnRoute' : null,
  });
  if (offsetM <= (isOffRoute ? ON_ROUTE_DISTANCE_M : OFF_ROUTE_DISTANCE_M + fix.accuracyM)) {
    return returnToRoute(progress.alongM);
  }

  const deviation = {
    fixCount: (progress.deviation?.fixCount ?? 0) + 1,
    startedAt: progress.deviation?.startedAt ?? fix.timeMs,
  };
  if (deviation.fixCount < CONFIRMING_FIX_COUNT) return { progress: { ...progress, deviation }, alert: null };

  // After a shortcut, or a time without fixes, the user is on a later part of the leg.
  const laterMatch = matchRestOfLeg(leg, fix, progress.alongM);
  if (laterMatch.offsetM <= ON_ROUTE_DISTANCE_M) return returnToRoute(laterMatch.alongM);

  const isConfirmed =
    !isOffRoute && !progress.isDirect && Math.abs(fix.timeMs - deviation.startedAt) >= OFF_ROUTE_DELAY_MS;
  return {
    progress: { ...progress, deviation, isOffRoute: isOffRoute || isConfirmed },
    alert: isConfirmed ? 'offRoute' : null,
  };
}

export function advanceProgress(plan: GuidancePlan, previous: GuidanceProgress, fix: Fix): ProgressChange {
  if (previous.hasArrived || fix.accuracyM > MAX_USABLE_ACCURACY_M) return { progress: previous, alert: null };

  const joined = previous.startPosition === null ? joinPlan(plan, previous, fix) : previous;
  const leg = getCurrentLeg(plan, joined);
  const match = matchCurrentLeg(leg, joined, fix.position);
  const radiusM = ARRIVAL_RADII_M[plan.speedProfile];
  const isAtPoint =
    fix.accuracyM <= MAX_ARRIVAL_ACCURACY * radiusM &&
    (computeLegRangeM(leg, match, fix.position) <= radiusM || hasPassedPoint(plan, joined, leg, match, fix));
  const progress = {
    ...joined,
    // Far from the path the nearest segment is arbitrary, and following it would skip part of the leg.
    alongM: match.offsetM <= OFF_ROUTE_DISTANCE_M ? match.alongM : joined.alongM,
    arrivalFixCount: isAtPoint ? joined.arrivalFixCount + 1 : 0,
  };
  if (progress.arrivalFixCount >= CONFIRMING_FIX_COUNT) return reachPoint(plan, progress);

  // The way to a single point, or to the start of a route, is the user's choice.
  return progress.pointIndex === 0 ? { progress, alert: null } : followCorridor(leg, progress, fix, match.offsetM);
}
