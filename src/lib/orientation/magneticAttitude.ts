import type { Attitude, DeviceVector } from './attitude';

/** The share of a new sample in a smoothed vector. Without a gyroscope, each step of the user shakes the samples. */
const SAMPLE_WEIGHT = 0.15;

function computeCrossProduct(a: DeviceVector, b: DeviceVector): DeviceVector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

function normalizeVector({ x, y, z }: DeviceVector): DeviceVector | null {
  const length = Math.hypot(x, y, z);
  return length > 0 ? { x: x / length, y: y / length, z: z / length } : null;
}

export function smoothVector(previous: DeviceVector | null, sample: DeviceVector): DeviceVector {
  if (previous === null) return sample;
  const smooth = (axis: keyof DeviceVector): number => previous[axis] + SAMPLE_WEIGHT * (sample[axis] - previous[axis]);
  return { x: smooth('x'), y: smooth('y'), z: smooth('z') };
}

/**
 * The tilt-compensated attitude from the upward direction and the magnetic field alone (the TRIAD method), for a
 * phone without a gyroscope. Null when either vector is zero or the two are parallel.
 */
export function createMagneticAttitude(upward: DeviceVector, magneticField: DeviceVector): Attitude | null {
  const up = normalizeVector(upward);
  const east = normalizeVector(computeCrossProduct(magneticField, upward));
  if (up === null || east === null) return null;

  const north = computeCrossProduct(up, east);
  return {
    x: { east: east.x, north: north.x, up: up.x },
    y: { east: east.y, north: north.y, up: up.y },
    z: { east: east.z, north: north.z, up: up.z },
  };
}
