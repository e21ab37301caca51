import { calculateMagneticField, MODEL_EPOCH, MODEL_VALID_UNTIL } from 'magvar';

import type { Position } from '../geodesy';

/** How far a magnetic compass can be trusted: the WMM's caution and blackout zones surround the magnetic poles. */
export type CompassZone = 'normal' | 'caution' | 'blackout';

export type MagneticField = {
  /** Bearing of magnetic north, clockwise from true north. */
  declinationDeg: number;
  horizontalIntensityNt: number;
  totalIntensityNt: number;
  compassZone: CompassZone;
  /** The date is outside 2025.0 to 2030.0, so the values are extrapolated. */
  isModelExpired: boolean;
};

const CAUTION_ZONE_INTENSITY_NT = 6_000;
const BLACKOUT_ZONE_INTENSITY_NT = 2_000;

function getDecimalYear(timeMs: number): number {
  const year = new Date(timeMs).getUTCFullYear();
  const yearStartMs = Date.UTC(year, 0);
  return year + (timeMs - yearStartMs) / (Date.UTC(year + 1, 0) - yearStartMs);
}

function getCompassZone(horizontalIntensityNt: number): CompassZone {
  if (horizontalIntensityNt < BLACKOUT_ZONE_INTENSITY_NT) return 'blackout';
  return horizontalIntensityNt < CAUTION_ZONE_INTENSITY_NT ? 'caution' : 'normal';
}

/** Evaluates the World Magnetic Model WMM2025. */
export function getMagneticField(position: Position, timeMs: number, ellipsoidHeightM = 0): MagneticField {
  const decimalYear = getDecimalYear(timeMs);
  const field = calculateMagneticField(decimalYear, position.latitude, position.longitude, ellipsoidHeightM / 1000);
  return {
    declinationDeg: field.declination,
    horizontalIntensityNt: field.h,
    totalIntensityNt: field.f,
    compassZone: getCompassZone(field.h),
    isModelExpired: decimalYear < MODEL_EPOCH || decimalYear >= MODEL_VALID_UNTIL,
  };
}
