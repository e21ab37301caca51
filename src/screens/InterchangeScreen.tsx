import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupSection } from '../features/backup/BackupSection';
import { FileSection } from '../features/interchange/FileSection';
import { QrSection } from '../features/interchange/QrSection';
import { Screen } from '../ui';

export function InterchangeScreen(): ReactElement {
  const { t } = useTranslation('interchange');
  return (
    <Screen title={t('title')}>
      <FileSection />
      <QrSection />
      <BackupSection />
    </Screen>
  );
}
