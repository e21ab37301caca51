import type { UnitSystem } from '../settings';
import { LENGTH_UNITS, type LengthUnit, METRES_PER_UNIT } from '../units/length';
import type { MapCamera } from './types';
import { getMetersPerPoint } from './viewport';

/** `width` is in screen points. */
export type ScaleBar = { value: number; unit: LengthUnit; width: number };

const MAX_WIDTH = 110;

/** Returns the longest bar of 1, 2 or 5 times a power of ten that fits, true at the centre of the map. */
export function computeScaleBar(camera: MapCamera, unitSystem: UnitSystem): ScaleBar {
  const metersPerPoint = getMetersPerPoint(camera);
  const maxLengthM = MAX_WIDTH * metersPerPoint;
  const { short, long } = LENGTH_UNITS[unitSystem];
  const unit = maxLengthM >= METRES_PER_UNIT[long] ? long : short;
  const maxValue = maxLengthM / METRES_PER_UNIT[unit];
  const powerOfTen = 10 ** Math.floor(Math.log10(maxValue));
  const value = powerOfTen * ([5, 2].find((factor) => factor * powerOfTen <= maxValue) ?? 1);
  return { value, unit, width: (value * METRES_PER_UNIT[unit]) / metersPerPoint };
}
