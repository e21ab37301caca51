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

/** A backtrack starts where the path is nearest. A route starts on the first leg that the user is on, if any. */
function joinPlan(plan: GuidancePlan, progress: GuidanceProgress, fix: Fix): GuidanceProgress {
  const matches = getPlanLegs(plan).map((leg) => matchRestOfLeg(leg, fix, 0));
  const legIndex = matches.findIndex(({ offsetM }, index) => index > 0 && offsetM <= ON_ROUTE_DISTANCE_M);
  const isAtFirstPoint = matches[0].offsetM <= ON_ROUTE_DISTANCE_M && matches.length > 1;
  const pointIndex = progress.pointIndex > 0 ? progress.pointIndex : isAtFirstPoint ? 1 : Math.max(0, legIndex);
  return { ...progress, pointIndex, startPosition: fix.position, alongM: matches[pointIndex].alongM };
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
  const isInRadius =
    fix.accuracyM <= MAX_ARRIVAL_ACCURACY * radiusM && computeLegRangeM(leg, match, fix.position) <= radiusM;
  const progress = {
    ...joined,
    // Far from the path the nearest segment is arbitrary, and following it would skip part of the leg.
    alongM: match.offsetM <= OFF_ROUTE_DISTANCE_M ? match.alongM : joined.alongM,
    arrivalFixCount: isInRadius ? joined.arrivalFixCount + 1 : 0,
  };
  if (progress.arrivalFixCount >= CONFIRMING_FIX_COUNT) return reachPoint(plan, progress);

  // The way to a single point, or to the start of a route, is the user's choice.
  return progress.pointIndex === 0 ? { progress, alert: null } : followCorridor(leg, progress, fix, match.offsetM);
}
