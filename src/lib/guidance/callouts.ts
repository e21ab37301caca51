import { computeAngleDifferenceDeg } from '../geodesy';
import type { UnitSystem } from '../settings';
import { LENGTH_UNITS, METRES_PER_UNIT } from '../units';
import type { GuidanceReading } from './types';

const SHORT_MILESTONES = {
  metric: [50, 100, 200, 500],
  imperial: [150, 300, 1000, 2640],
  nautical: [50, 100, 200, 500],
};
const LONG_MILESTONES = [1, 2, 3, 4, 5, 10, 20, 50, 100];
const MIN_TURN_DEG = 40;
const MIN_CALLOUT_INTERVAL_MS = 15_000;

function listMilestonesM(unitSystem: UnitSystem): number[] {
  const { short, long } = LENGTH_UNITS[unitSystem];
  return [
    ...SHORT_MILESTONES[unitSystem].map((value) => value * METRES_PER_UNIT[short]),
    ...LONG_MILESTONES.map((value) => value * METRES_PER_UNIT[long]),
  ];
}

/** Range and bearing are spoken again when the range passes a round figure or the bearing has changed by a turn. */
export function isCalloutDue(spoken: GuidanceReading, reading: GuidanceReading, unitSystem: UnitSystem): boolean {
  if (Math.abs(reading.fixTimeMs - spoken.fixTimeMs) < MIN_CALLOUT_INTERVAL_MS) return false;
  const turnDeg = Math.abs(computeAngleDifferenceDeg(spoken.trueBearingDeg, reading.trueBearingDeg));
  return (
    turnDeg >= MIN_TURN_DEG ||
    listMilestonesM(unitSystem).some((milestoneM) => reading.rangeM <= milestoneM && milestoneM < spoken.rangeM)
  );
}
