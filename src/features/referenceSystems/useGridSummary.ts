import { useTranslation } from 'react-i18next';

import { joinCaption } from '../../i18n/coordinateNames';
import type { LocalGrid } from '../../lib/geodesy';
import { useCoordinateNames } from '../coordinates';

/** Returns a function that writes "ED50 · Türkiye · Central meridian 30°". */
export function useGridSummary(): (grid: LocalGrid) => string {
  const { t } = useTranslation('settings');
  const names = useCoordinateNames();
  return (grid) =>
    joinCaption(names.getDatumName(grid.datum), t('grids.meridian', { degrees: grid.centralMeridianDeg }));
}
