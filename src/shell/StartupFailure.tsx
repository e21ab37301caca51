import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NewerDatabaseError } from '../db/migrate';
import { useServices } from '../services/ServicesContext';
import { Banner, EmptyState, Screen } from '../ui';

type StartupFailureProps = { error: unknown; onRetry: () => void };

export function StartupFailure({ error, onRetry }: StartupFailureProps): ReactElement {
  const { t } = useTranslation(['shell', 'common']);
  const { share, databaseFile } = useServices();
  const [hasExportFailed, setHasExportFailed] = useState(false);

  function exportDatabaseFile(): void {
    share.shareFile(databaseFile.getFileUri(), 'application/vnd.sqlite3').catch(() => setHasExportFailed(true));
  }

  return (
    <Screen footer={hasExportFailed && <Banner tone="error" message={t('common:actionFailed')} />}>
      <EmptyState
        kind="error"
        icon="database-alert-outline"
        title={t('startup.title')}
        message={t(error instanceof NewerDatabaseError ? 'startup.newerMessage' : 'startup.message')}
        action={{ label: t('common:retry'), icon: 'refresh', onPress: onRetry }}
        secondaryAction={{ label: t('startup.exportFile'), onPress: exportDatabaseFile }}
      />
    </Screen>
  );
}
