import { useTranslation } from 'react-i18next';

import { joinCaption } from '../../i18n/coordinateNames';
import type { LocalGrid } from '../../lib/geodesy';
import { useCoordinateNames } from '../coordinates';

/** Returns a function that writes "ED50 · Türkiye · Meridian 30°E". */
export function useGridSummary(): (grid: LocalGrid) => string {
  const { t } = useTranslation('settings');
  const names = useCoordinateNames();
  return ({ datum, centralMeridianDeg }) => {
    const longitude = `${Math.abs(centralMeridianDeg)}°${centralMeridianDeg < 0 ? 'W' : 'E'}`;
    return joinCaption(names.getDatumName(datum), t('grids.meridian', { longitude }));
  };
}
