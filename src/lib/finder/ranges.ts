import type { UnitSystem } from '../settings';
import { LENGTH_UNITS, METRES_PER_UNIT } from '../units';

const RANGE_STEPS = [0.5, 1, 2, 5, 10, 25];

/** The choices of the range filter: round figures in the user's unit, then no limit. */
export function listRangeLimitsM(unitSystem: UnitSystem): number[] {
  const unitM = METRES_PER_UNIT[LENGTH_UNITS[unitSystem].long];
  return [...RANGE_STEPS.map((step) => step * unitM), Infinity];
}
