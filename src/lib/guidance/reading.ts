import { computeDistanceM, computeLine, type Position } from '../geodesy';
import type { Fix } from '../location/fix';
import { estimateDurationMs } from '../routes/travelTime';
import {
  buildLeg,
  computeCrossTrackM,
  findEarliestNearest,
  getMatchPosition,
  getPlanLegs,
  type Leg,
  type LegMatch,
  matchSegments,
} from './leg';
import type { GuidancePlan, GuidanceProgress, GuidanceReading } from './types';

/** Only this much of the leg ahead is searched, so a later part that crosses or runs beside it is not taken. */
const SEARCH_DISTANCE_M = 30;
/** The arrow moves on to the next bend when this one is nearer, as its bearing would swing with the noise. */
const MIN_AIM_DISTANCE_M = 12;
/** Above this multiple of the profile's speed the user has other transport, and the measured speed is used. */
const MAX_PROFILE_SPEED_RATIO = 2.5;

export function getCurrentLeg(plan: GuidancePlan, { pointIndex, startPosition }: GuidanceProgress): Leg {
  return pointIndex === 0 && startPosition !== null
    ? buildLeg([startPosition, plan.points[0].position])
    : getPlanLegs(plan)[pointIndex];
}

export function matchCurrentLeg(leg: Leg, { alongM }: GuidanceProgress, position: Position): LegMatch {
  return findEarliestNearest(matchSegments(leg, position, alongM, alongM + SEARCH_DISTANCE_M), 0);
}

function findAimIndex({ distancesM }: Leg, { alongM }: LegMatch): number {
  const index = distancesM.findIndex((distanceM) => distanceM > alongM + MIN_AIM_DISTANCE_M);
  return index < 0 ? distancesM.length - 1 : index;
}

/** Straight to the next bend, and from there along the leg. */
export function computeLegRangeM(leg: Leg, match: LegMatch, position: Position): number {
  const aimIndex = findAimIndex(leg, match);
  return computeDistanceM(position, leg.positions[aimIndex]) + leg.lengthM - leg.distancesM[aimIndex];
}

function estimateTimeMs({ speedProfile }: GuidancePlan, { speedMps }: Fix, distanceM: number, climbM: number): number {
  const measuredTimeMs = speedMps ? (distanceM / speedMps) * 1000 : Infinity;
  const isFaster =
    measuredTimeMs * MAX_PROFILE_SPEED_RATIO < estimateDurationMs({ distanceM, climbM: 0 }, speedProfile);
  return isFaster ? measuredTimeMs : estimateDurationMs({ distanceM, climbM }, speedProfile);
}

const sumValues = (values: number[]): number => values.reduce((sum, value) => sum + value, 0);

export function computeReading(plan: GuidancePlan, progress: GuidanceProgress, fix: Fix): GuidanceReading {
  const { pointIndex, isOffRoute } = progress;
  const origin = fix.position;
  const leg = getCurrentLeg(plan, progress);
  const match = matchCurrentLeg(leg, progress, origin);

  // A shaped leg is a path known to be passable, so the way back leads to it and not to its next bend.
  const isReturningToPath = isOffRoute && plan.points[pointIndex].shape !== undefined;
  const aimPosition = isReturningToPath ? getMatchPosition(leg, match) : leg.positions[findAimIndex(leg, match)];
  const aim = computeLine(origin, aimPosition);
  const rangeM = isReturningToPath ? aim.distanceM + leg.lengthM - match.alongM : computeLegRangeM(leg, match, origin);

  const remainingFraction = leg.lengthM > 0 ? Math.min(1, rangeM / leg.lengthM) : 0;
  const climbM = (plan.points[pointIndex].climbM ?? 0) * remainingFraction;
  const laterRangeM = sumValues(
    getPlanLegs(plan)
      .slice(pointIndex + 1)
      .map(({ lengthM }) => lengthM),
  );
  const laterClimbM = sumValues(plan.points.slice(pointIndex + 1).map((point) => point.climbM ?? 0));
  const [segmentStart, segmentEnd] = leg.positions.slice(match.segmentIndex, match.segmentIndex + 2);
  return {
    origin,
    fixTimeMs: fix.timeMs,
    aimPosition,
    aimRangeM: aim.distanceM,
    trueBearingDeg: aim.bearingDeg,
    rangeM,
    timeMs: estimateTimeMs(plan, fix, rangeM, climbM),
    crossTrackM: leg.lengthM > 0 ? computeCrossTrackM(segmentStart, segmentEnd, origin) : null,
    totalRangeM: rangeM + laterRangeM,
    totalTimeMs: estimateTimeMs(plan, fix, rangeM + laterRangeM, climbM + laterClimbM),
  };
}
