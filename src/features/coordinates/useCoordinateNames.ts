import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createCoordinateNames, type CoordinateNames } from '../../i18n/coordinateNames';

export function useCoordinateNames(): CoordinateNames {
  // useTranslation returns a new `i18n` object when the language changes.
  const { i18n } = useTranslation('coordinates');
  return useMemo(() => createCoordinateNames(i18n), [i18n]);
}
