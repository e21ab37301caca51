import { computeDestination, computeLine, type Position } from '../geodesy';

const STEP_M = 10_000;
const MAX_STEP_COUNT = 64;

/** Positions along the geodesic, so that a long line is drawn on the map where its bearing leads. */
export function traceGeodesic(start: Position, end: Position): Position[] {
  const { distanceM, bearingDeg } = computeLine(start, end);
  const stepCount = Math.min(MAX_STEP_COUNT, Math.ceil(distanceM / STEP_M));
  const between = Array.from({ length: Math.max(0, stepCount - 1) }, (_, index) =>
    computeDestination(start, bearingDeg, (distanceM * (index + 1)) / stepCount),
  );
  return [start, ...between, end];
}
