import type { Attitude, WorldVector } from '../orientation/attitude';

const MIN_WEIGHT = 0.15;
/** An axis that moves this far in one reading, about 11°, is followed without delay. */
const FULL_WEIGHT_MOVEMENT = 0.2;

function measureMovement(from: WorldVector, to: WorldVector): number {
  return Math.hypot(to.east - from.east, to.north - from.north, to.up - from.up);
}

/** Damps sensor noise, and follows a turn the more closely the faster it is. The axes stay within 0.2% of unit length. */
export function smoothAttitude(previous: Attitude | null, next: Attitude): Attitude {
  if (previous === null) return next;
  const movement = Math.max(measureMovement(previous.x, next.x), measureMovement(previous.z, next.z));
  const weight = Math.min(1, MIN_WEIGHT + movement / FULL_WEIGHT_MOVEMENT);
  const blendAxis = (from: WorldVector, to: WorldVector): WorldVector => ({
    east: from.east + weight * (to.east - from.east),
    north: from.north + weight * (to.north - from.north),
    up: from.up + weight * (to.up - from.up),
  });
  return { x: blendAxis(previous.x, next.x), y: blendAxis(previous.y, next.y), z: blendAxis(previous.z, next.z) };
}
