import type { Position } from '../geodesy';
import { computeChordM, interpolateNearbyPosition, toSurfacePoint } from '../path/surfacePoint';
import type { TrackPoint } from './types';

/** The filtered position and altitude. */
export type Estimate = { position: Position; altitudeM: number | null };

const POSITION_TIME_CONSTANT_MS = 7_000;
const ALTITUDE_TIME_CONSTANT_MS = 12_000;
/** In multiples of the accuracy. At driving speed the estimate would otherwise trail far enough to cut corners. */
const MAX_POSITION_LAG = 3;
const MAX_ALTITUDE_LAG = 5;

export function computeNearbyDistanceM(start: Position, end: Position): number {
  return computeChordM(toSurfacePoint(start), toSurfacePoint(end));
}

/** The weight of a new sample in an exponential average that stays within `maxLagM` of it. */
function getSampleWeight(elapsedTimeConstants: number, lagM: number, maxLagM: number): number {
  return Math.max(1 - Math.exp(-elapsedTimeConstants), lagM > maxLagM ? 1 - maxLagM / lagM : 0);
}

function smoothAltitudeM(
  estimateM: number | null,
  sampleM: number | null,
  elapsedMs: number,
  accuracyM: number,
): number | null {
  if (estimateM === null || sampleM === null) return sampleM ?? estimateM;
  const changeM = sampleM - estimateM;
  const weight = getSampleWeight(
    elapsedMs / ALTITUDE_TIME_CONSTANT_MS,
    Math.abs(changeM),
    MAX_ALTITUDE_LAG * accuracyM,
  );
  return estimateM + weight * changeM;
}

export function smoothEstimate(estimate: Estimate, point: TrackPoint, elapsedMs: number, accuracyM: number): Estimate {
  const lagM = computeNearbyDistanceM(estimate.position, point.position);
  const weight = getSampleWeight(elapsedMs / POSITION_TIME_CONSTANT_MS, lagM, MAX_POSITION_LAG * accuracyM);
  return {
    position: interpolateNearbyPosition(estimate.position, point.position, weight),
    altitudeM: smoothAltitudeM(estimate.altitudeM, point.altitudeM, elapsedMs, accuracyM),
  };
}
