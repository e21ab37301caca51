import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../store/StoresContext';
import { Banner } from '../../ui';

export function BackgroundNotice(): ReactElement | null {
  const { t } = useTranslation('guidance');
  const hasFailed = useAppStore('background', (state) => state.status === 'failed');
  return hasFailed ? <Banner tone="warning" icon="cellphone-lock" message={t('backgroundFailed')} /> : null;
}
