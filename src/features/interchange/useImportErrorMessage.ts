import { useTranslation } from 'react-i18next';

import { ImportError, MAX_FILE_SIZE_BYTES, MAX_NESTING_DEPTH, MAX_POINT_COUNT } from '../../lib/interchange';
import { getFormatLocale } from '../../lib/units/number';

export function useImportErrorMessage(): (error: unknown) => string {
  const { t, i18n } = useTranslation('interchange');
  return (error) => {
    if (!(error instanceof ImportError)) return t('errors.unreadable');
    const values = {
      maxMegabytes: MAX_FILE_SIZE_BYTES / 1e6,
      maxPoints: MAX_POINT_COUNT.toLocaleString(getFormatLocale(i18n.language)),
      maxDepth: MAX_NESTING_DEPTH,
      rowNumber: error.details.rowNumber,
    };
    return t(`errors.${error.code}`, { replace: values });
  };
}
