import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../ui';

/** Returns a function that awaits a write, tells the user when it fails, and resolves to whether it succeeded. */
export function useReportedWrite(): (write: Promise<unknown>) => Promise<boolean> {
  const { t } = useTranslation('common');
  const showSnackbar = useSnackbar();
  return useCallback(
    async (write) => {
      try {
        await write;
        return true;
      } catch {
        showSnackbar({ message: t('saveFailed'), tone: 'error' });
        return false;
      }
    },
    [showSnackbar, t],
  );
}
