export const RADIANS_PER_DEGREE = Math.PI / 180;

export function toRadians(angleDeg: number): number {
  return angleDeg * RADIANS_PER_DEGREE;
}

export function toDegrees(angleRad: number): number {
  return angleRad / RADIANS_PER_DEGREE;
}

/** Reduces an angle to [0, 360). */
export function normalizeBearingDeg(angleDeg: number): number {
  return angleDeg > 0 && angleDeg < 360 ? angleDeg : ((angleDeg % 360) + 360) % 360;
}

/** Reduces an angle to [-180, 180). A value already in that range is returned without rounding error. */
export function normalizeLongitudeDeg(angleDeg: number): number {
  return angleDeg >= -180 && angleDeg < 180 ? angleDeg : normalizeBearingDeg(angleDeg + 180) - 180;
}

/** Returns the shortest turn from `fromDeg` to `toDeg`, in [-180, 180), clockwise positive. */
export function computeAngleDifferenceDeg(fromDeg: number, toDeg: number): number {
  return normalizeLongitudeDeg(toDeg - fromDeg);
}
