import type { UnitSystem } from '../settings';

export type LengthUnit = 'm' | 'km' | 'ft' | 'mi' | 'nmi';

/** A length in the unit and with the number of decimals at which it is shown. */
export type DisplayLength = { value: number; unit: LengthUnit; fractionDigits: number };

export const METRES_PER_UNIT: Record<LengthUnit, number> = { m: 1, km: 1000, ft: 0.3048, mi: 1609.344, nmi: 1852 };

/** The unit of altitudes and short distances, and the unit of long distances. */
export const LENGTH_UNITS: Record<UnitSystem, { short: LengthUnit; long: LengthUnit }> = {
  metric: { short: 'm', long: 'km' },
  imperial: { short: 'ft', long: 'mi' },
  nautical: { short: 'm', long: 'nmi' },
};

const SHORT_UNIT_LIMIT = 1000;

export function toDisplayLength(lengthM: number, unit: LengthUnit, fractionDigits: number): DisplayLength {
  // Adding 0 turns −0 into 0.
  const value = Number((lengthM / METRES_PER_UNIT[unit]).toFixed(fractionDigits)) + 0;
  return { value, unit, fractionDigits };
}

/** Whole metres or feet below 1,000 of them, and three significant digits of the long unit from there. */
export function toDisplayDistance(distanceM: number, unitSystem: UnitSystem): DisplayLength {
  const { short, long } = LENGTH_UNITS[unitSystem];
  const shortLength = toDisplayLength(distanceM, short, 0);
  if (Math.abs(shortLength.value) < SHORT_UNIT_LIMIT) return shortLength;

  const magnitude = Math.abs(distanceM) / METRES_PER_UNIT[long];
  if (magnitude < 9.995) return toDisplayLength(distanceM, long, 2);
  return toDisplayLength(distanceM, long, magnitude < 99.95 ? 1 : 0);
}

export function toDisplayAltitude(altitudeM: number, unitSystem: UnitSystem): DisplayLength {
  return toDisplayLength(altitudeM, LENGTH_UNITS[unitSystem].short, 0);
}

/** Rounds up to a whole metre or foot, so that a fix never looks better than it is. */
export function toDisplayAccuracy(accuracyM: number, unitSystem: UnitSystem): DisplayLength {
  const unitM = METRES_PER_UNIT[LENGTH_UNITS[unitSystem].short];
  return toDisplayDistance(Math.ceil(accuracyM / unitM) * unitM, unitSystem);
}
