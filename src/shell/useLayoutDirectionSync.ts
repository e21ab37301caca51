import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { ignoreError } from '../lib/concurrency/ignoreError';
import { isRightToLeftLanguage, type Language } from '../lib/settings';
import { useServices } from '../services/ServicesContext';
import { useConfirm } from '../ui';

/** Stores the language's layout direction, and offers the restart that React Native needs to apply it. */
export function useLayoutDirectionSync(): void {
  const { t, i18n } = useTranslation('shell');
  const { locale } = useServices();
  const confirm = useConfirm();
  const isRightToLeft = isRightToLeftLanguage(i18n.language as Language);

  const offerRestart = useEffectEvent(async () => {
    const options = { title: t('restart.title'), message: t('restart.message'), confirmLabel: t('restart.confirm') };
    // If the restart fails, the next launch applies the stored direction.
    if (await confirm(options)) await locale.restartApp().catch(ignoreError);
  });

  useEffect(() => {
    locale.setRightToLeft(isRightToLeft);
    if (isRightToLeft !== locale.isRightToLeft()) void offerRestart();
  }, [isRightToLeft, locale]);
}
