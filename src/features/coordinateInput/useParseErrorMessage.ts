import { useTranslation } from 'react-i18next';

import type { ParseError } from '../../lib/coordinates';
import { useCoordinateNames } from '../coordinates';

/** Returns a function that states, in the user's language, why text was refused. */
export function useParseErrorMessage(): (error: ParseError) => string {
  const { t } = useTranslation('coordinateInput');
  const names = useCoordinateNames();
  return (error) => {
    const values = error.code === 'otherFormat' ? { format: names.getFormatName(error.values) } : error.values;
    return t(`errors.${error.code}`, { replace: values });
  };
}
