import { type BearingFrame, convertToDegrees, type DisplayBearing, toTrueBearingDeg, UNITS_PER_TURN } from '../bearing';
import { computeAngleDifferenceDeg } from '../geodesy';
import type { AngleUnit, Settings } from '../settings';

/** A lock keeps the north that it was set in, so a grid bearing stays that grid bearing as the user moves. */
export type LockedBearing = NonNullable<Settings['lockedBearing']>;

const ON_LINE_ENTER_DEG = 2;
const ON_LINE_LEAVE_DEG = 4;

export function createLockedBearing({ value, unit, north }: Omit<DisplayBearing, 'digits'>): LockedBearing {
  return { bearingDeg: convertToDegrees(value, unit) % 360, north };
}

export function getLockedTrueBearingDeg({ bearingDeg, north }: LockedBearing, frame: BearingFrame): number {
  return toTrueBearingDeg(bearingDeg, { ...frame, north, unit: 'deg' });
}

/** The turn from `heading` to `target`, positive to the right. It uses the figures as shown, so that they add up. */
export function getDeviationDeg(heading: DisplayBearing, target: DisplayBearing): number {
  return computeAngleDifferenceDeg(
    convertToDegrees(heading.value, heading.unit),
    convertToDegrees(target.value, target.unit),
  );
}

/** Leaving the line takes a larger deviation than reaching it, so that hand tremor does not repeat the tick. */
export function isOnLine(deviationDeg: number, wasOnLine: boolean): boolean {
  return Math.abs(deviationDeg) <= (wasOnLine ? ON_LINE_LEAVE_DEG : ON_LINE_ENTER_DEG);
}

/** A full turn is accepted, since north is commonly given as 360° or 6400 mils. */
export function isBearingInRange(value: number, unit: AngleUnit): boolean {
  return value >= 0 && value <= UNITS_PER_TURN[unit];
}
