import { computeAngleDifferenceDeg, normalizeBearingDeg, toDegrees, toRadians } from '../geodesy';

export type WorldVector = { east: number; north: number; up: number };

/** On both platforms x is the phone's right edge, y its top edge and z points out of the screen. */
export type DeviceVector = { x: number; y: number; z: number };

/** The phone's axes as unit vectors in the world. The sensors give them relative to magnetic north. */
export type Attitude = { x: WorldVector; y: WorldVector; z: WorldVector };

/**
 * Intrinsic z-x′-y″ rotations from lying face up with the top edge to the north: `headingDeg` clockwise seen from
 * above, `pitchDeg` raising the top edge (90 is upright), `rollDeg` lowering the right edge.
 */
export type EulerAngles = { headingDeg: number; pitchDeg: number; rollDeg: number };

/** Between these tilts the heading passes from the top edge to the camera. They agree unless the phone is rolled. */
const FLAT_MAX_TILT_DEG = 55;
const UPRIGHT_MIN_TILT_DEG = 75;

function turnClockwise({ east, north, up }: WorldVector, angleDeg: number): WorldVector {
  const sine = Math.sin(toRadians(angleDeg));
  const cosine = Math.cos(toRadians(angleDeg));
  return { east: east * cosine + north * sine, north: north * cosine - east * sine, up };
}

/** Adds `angleDeg` to every bearing. Passing the declination turns a magnetic attitude into a true one. */
export function turnAttitude({ x, y, z }: Attitude, angleDeg: number): Attitude {
  return { x: turnClockwise(x, angleDeg), y: turnClockwise(y, angleDeg), z: turnClockwise(z, angleDeg) };
}

export function createAttitude({ headingDeg, pitchDeg, rollDeg }: EulerAngles): Attitude {
  const sinPitch = Math.sin(toRadians(pitchDeg));
  const cosPitch = Math.cos(toRadians(pitchDeg));
  const sinRoll = Math.sin(toRadians(rollDeg));
  const cosRoll = Math.cos(toRadians(rollDeg));
  const facingNorth = {
    x: { east: cosRoll, north: sinPitch * sinRoll, up: -cosPitch * sinRoll },
    y: { east: 0, north: cosPitch, up: sinPitch },
    z: { east: sinRoll, north: -sinPitch * cosRoll, up: cosPitch * cosRoll },
  };
  return turnAttitude(facingNorth, headingDeg);
}

export function toWorldVector(attitude: Attitude, { x, y, z }: DeviceVector): WorldVector {
  const project = (axis: keyof WorldVector): number =>
    x * attitude.x[axis] + y * attitude.y[axis] + z * attitude.z[axis];
  return { east: project('east'), north: project('north'), up: project('up') };
}

export function toDeviceVector(attitude: Attitude, { east, north, up }: WorldVector): DeviceVector {
  const project = (axis: WorldVector): number => east * axis.east + north * axis.north + up * axis.up;
  return { x: project(attitude.x), y: project(attitude.y), z: project(attitude.z) };
}

export function getAzimuthDeg({ east, north }: WorldVector): number {
  return normalizeBearingDeg(toDegrees(Math.atan2(east, north)));
}

/** 0 when the phone lies face up, 90 when it is upright and 180 when it faces down. */
export function getTiltDeg({ z }: Attitude): number {
  return toDegrees(Math.atan2(Math.hypot(z.east, z.north), z.up));
}

/** The direction in which the rear camera looks. */
export function getCameraAzimuthDeg(attitude: Attitude): number {
  return normalizeBearingDeg(getAzimuthDeg(attitude.z) + 180);
}

/** The direction that the user faces: along the top edge of a flat phone, and along the camera of an upright one. */
export function getHeadingDeg(attitude: Attitude): number {
  const tiltDeg = getTiltDeg(attitude);
  if (tiltDeg >= UPRIGHT_MIN_TILT_DEG) return getCameraAzimuthDeg(attitude);

  const topEdgeDeg = getAzimuthDeg(attitude.y);
  const cameraWeight = Math.max(0, tiltDeg - FLAT_MAX_TILT_DEG) / (UPRIGHT_MIN_TILT_DEG - FLAT_MAX_TILT_DEG);
  const differenceDeg = computeAngleDifferenceDeg(topEdgeDeg, getCameraAzimuthDeg(attitude));
  return normalizeBearingDeg(topEdgeDeg + cameraWeight * differenceDeg);
}
