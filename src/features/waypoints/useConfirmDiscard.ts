import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../ui';

/** Returns a function that asks whether to discard unsaved changes. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation('common');
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('discardTitle'),
      confirmLabel: t('discard'),
      cancelLabel: t('keepEditing'),
      isDestructive: true,
    });
}
