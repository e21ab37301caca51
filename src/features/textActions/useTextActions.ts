import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import { useSnackbar } from '../../ui';

type TextActions = { copyText: (text: string) => Promise<void>; shareText: (text: string) => Promise<void> };

/** Copies or shares text and reports the outcome to the user. Neither function rejects. */
export function useTextActions(): TextActions {
  const { clipboard, haptics, share } = useServices();
  const { t } = useTranslation('common');
  const showSnackbar = useSnackbar();

  return useMemo(() => {
    const reportFailure = (): void => showSnackbar({ message: t('actionFailed'), tone: 'error' });
    const reportCopy = (): void => {
      haptics.playTick();
      showSnackbar({ message: t('copied') });
    };
    return {
      copyText: (text) => clipboard.setText(text).then(reportCopy, reportFailure),
      shareText: (text) => share.shareText(text).catch(reportFailure),
    };
  }, [clipboard, haptics, share, showSnackbar, t]);
}
