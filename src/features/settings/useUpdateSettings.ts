import { useTranslation } from 'react-i18next';

import type { Settings } from '../../lib/settings';
import { useStores } from '../../store/StoresContext';
import { useSnackbar } from '../../ui';

/** Returns a function that stores changed settings and tells the user if that fails. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { t } = useTranslation('common');
  const { settings } = useStores();
  const showSnackbar = useSnackbar();
  return (changes) => {
    settings
      .getState()
      .update(changes)
      .catch(() => showSnackbar({ message: t('saveFailed'), tone: 'error' }));
  };
}
