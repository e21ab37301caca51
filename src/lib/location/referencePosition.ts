import { computeDistanceM } from '../geodesy';
import type { Fix } from './fix';

const MIN_DISTANCE_M = 10;
const MIN_INTERVAL_MS = 5_000;
const JUMP_DISTANCE_M = 200;

/** The reference position follows a walk in steps of 10 m and 5 s, and a jump at once. */
export function shouldMoveReference(referenceFix: Fix | null, fix: Fix): boolean {
  if (referenceFix === null) return true;
  const distanceM = computeDistanceM(referenceFix.position, fix.position);
  const intervalMs = Math.abs(fix.timeMs - referenceFix.timeMs);
  return distanceM >= JUMP_DISTANCE_M || (distanceM >= MIN_DISTANCE_M && intervalMs >= MIN_INTERVAL_MS);
}
