import type { ContourUnit } from '../../lib/terrain/contourPlan';
import { LENGTH_UNITS } from '../../lib/units';
import { useSetting } from '../../store/StoresContext';

export function useElevationUnit(): ContourUnit {
  return LENGTH_UNITS[useSetting('unitSystem')].short === 'ft' ? 'ft' : 'm';
}
