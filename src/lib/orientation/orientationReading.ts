import { computeAngleDifferenceDeg } from '../geodesy';
import { type Attitude, type DeviceVector, getAzimuthDeg, toWorldVector } from './attitude';

export type OrientationReading = {
  /** Relative to magnetic north. */
  attitude: Attitude;
  /** The calibrated magnetometer's field; null until its first sample. */
  magneticFieldUt: DeviceVector | null;
  /** The platform's own verdict, which it gives only with location permission. */
  isAccuracyLow: boolean;
};

/** The Earth's field is 22 to 67 µT everywhere at the surface. */
const MIN_FIELD_UT = 18;
const MAX_FIELD_UT = 75;
const MAX_NORTH_ERROR_DEG = 20;

/**
 * Checks the fused attitude against the magnetometer. A field that is not the Earth's means a magnet or a lost
 * calibration. A field that does not point to the attitude's north means that the attitude is not a heading, as
 * when iOS falls back to an arbitrary reference frame.
 */
export function isReadingReliable({ attitude, magneticFieldUt, isAccuracyLow }: OrientationReading): boolean {
  if (isAccuracyLow) return false;
  if (magneticFieldUt === null) return true;

  const intensityUt = Math.hypot(magneticFieldUt.x, magneticFieldUt.y, magneticFieldUt.z);
  const northErrorDeg = computeAngleDifferenceDeg(0, getAzimuthDeg(toWorldVector(attitude, magneticFieldUt)));
  return intensityUt >= MIN_FIELD_UT && intensityUt <= MAX_FIELD_UT && Math.abs(northErrorDeg) <= MAX_NORTH_ERROR_DEG;
}
