import { useTranslation } from 'react-i18next';

import { findNameError, MAX_NAME_LENGTH } from '../../lib/waypoints';

/** Translates the error of `name`. An empty name is reported only after `isSubmitted`, not while the user retypes it. */
export function useNameError(name: string, isSubmitted: boolean): string | undefined {
  const { t } = useTranslation(['waypoints', 'common']);
  const error = findNameError(name);
  if (error === 'nameTooLong') return t('tooLong', { maximum: MAX_NAME_LENGTH });
  return error === 'nameRequired' && isSubmitted ? t('common:nameRequired') : undefined;
}
