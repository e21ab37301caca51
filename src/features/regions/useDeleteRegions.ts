import { useTranslation } from 'react-i18next';

import { useStores } from '../../store/StoresContext';
import { useConfirm, useSnackbar } from '../../ui';

/** Returns a function that asks, then deletes. There is no Undo, because the point is to free the space. */
export function useDeleteRegions(): (ids: readonly string[], name: string) => Promise<void> {
  const { t } = useTranslation(['regions', 'common']);
  const { regions } = useStores();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  return async (ids, name) => {
    const question = { title: t('delete.title', { name }), message: t('delete.message') };
    if (!(await confirm({ ...question, confirmLabel: t('common:delete'), isDestructive: true }))) return;
    try {
      await regions.getState().deleteRegions(ids);
    } catch {
      showSnackbar({ message: t('common:actionFailed'), tone: 'error' });
    }
  };
}
