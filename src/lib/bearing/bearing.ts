import { computeAngleDifferenceDeg, normalizeBearingDeg } from '../geodesy';
import type { AngleUnit, NorthReference } from '../settings';
import { convertFromDegrees, convertToDegrees, UNITS_PER_TURN } from './angles';
import type { NorthOffsets } from './northOffsets';

/** Everything that decides how a bearing reads at one position. */
export type BearingFrame = NorthOffsets & { north: NorthReference; unit: AngleUnit };

/** A bearing as the user reads it. `value` is a whole number: 0 to 359 degrees or 0 to 6399 mils. */
export type DisplayBearing = { value: number; digits: string; north: NorthReference; unit: AngleUnit };

const DIGIT_COUNTS: Record<AngleUnit, number> = { deg: 3, mil: 4 };

/** The true bearing of `north`. */
export function getNorthOffsetDeg(north: NorthReference, offsets: NorthOffsets): number {
  return { true: 0, magnetic: offsets.declinationDeg, grid: offsets.convergenceDeg }[north];
}

/**
 * Turns a true bearing into the user's north and unit. Every bearing that the app shows, prints or speaks comes
 * from here. Grid bearing = true bearing − convergence; magnetic bearing = true bearing − declination.
 */
export function toDisplayBearing(trueBearingDeg: number, frame: BearingFrame): DisplayBearing {
  const { north, unit } = frame;
  const bearingDeg = normalizeBearingDeg(trueBearingDeg - getNorthOffsetDeg(north, frame));
  const value = Math.round(convertFromDegrees(bearingDeg, unit)) % UNITS_PER_TURN[unit];
  return { value, digits: String(value).padStart(DIGIT_COUNTS[unit], '0'), north, unit };
}

/** The inverse of `toDisplayBearing`, for a bearing that the user entered. */
export function toTrueBearingDeg(value: number, frame: BearingFrame): number {
  return normalizeBearingDeg(convertToDegrees(value, frame.unit) + getNorthOffsetDeg(frame.north, frame));
}

/** Bearing of magnetic north, clockwise from grid north: grid bearing = magnetic bearing + this angle. */
export function getGridMagneticAngleDeg({ declinationDeg, convergenceDeg }: NorthOffsets): number {
  return computeAngleDifferenceDeg(convergenceDeg, declinationDeg);
}
