import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinCaption } from '../../i18n/coordinateNames';
import { BackupError } from '../../lib/backup/format';
import type { TaskOptions } from '../../lib/interchange/runTask';
import { getFormatLocale } from '../../lib/units/number';
import type { ExternalDocument } from '../../services/documents';
import { loadStores } from '../../store/createStores';
import { useAppStore, useStores } from '../../store/StoresContext';
import { Banner, Button, EmptyState, Screen, Text, useConfirm, useSnackbar } from '../../ui';
import { DocumentCard } from '../interchange/DocumentCard';
import { TaskProgress } from '../interchange/TaskProgress';
import { useOpenDocument } from '../interchange/useOpenDocument';
import { useTaskOutcome, useTaskRunner } from '../interchange/useTask';
import { CountComparison } from './CountComparison';

export function RestoreView({ document }: { document: ExternalDocument }): ReactElement {
  const { t, i18n } = useTranslation(['backup', 'interchange']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const stores = useStores();
  const { pickAndOpen } = useOpenDocument();
  const { inspectBackup, restoreBackup } = stores.backup.getState();
  const hasActiveTrack = useAppStore('tracks', (state) => state.activeTrack !== null);
  const inspection = useTaskOutcome(
    useCallback((options: TaskOptions) => inspectBackup(document.uri, options), [inspectBackup, document.uri]),
  );
  const restore = useTaskRunner();
  const summary = inspection.value;
  const name = document.name || t('title');

  function getErrorMessage(error: unknown, fallbackMessage: string): string {
    return error instanceof BackupError
      ? t(`errors.${error.code}`, { replace: { appVersion: error.appVersion } })
      : fallbackMessage;
  }

  async function handleRestore(): Promise<void> {
    const question = { title: t('confirmTitle'), message: t('confirmMessage'), confirmLabel: t('confirmLabel') };
    if (!(await confirm({ ...question, isDestructive: true }))) return;
    const isRestored = await restore.runTask(
      (options) => restoreBackup(document.uri, options),
      (error) => showSnackbar({ message: getErrorMessage(error, t('failed')), tone: 'error' }),
    );
    if (!isRestored) return;
    const [reload] = await Promise.allSettled([loadStores(stores)]);
    // The restored settings can have changed the language.
    showSnackbar({ message: i18n.t(reload.status === 'fulfilled' ? 'backup:done' : 'backup:reloadFailed') });
    // The screens below may show records that no longer exist.
    navigation.dispatch(StackActions.popToTop());
  }

  function renderFooter(): ReactElement {
    if (inspection.isRunning)
      return <TaskProgress label={t('checking')} fraction={inspection.fraction} onCancel={navigation.goBack} />;
    if (restore.fraction !== null)
      return <TaskProgress label={t('restoring')} fraction={restore.fraction} onCancel={restore.cancelTask} />;
    return <Button icon="backup-restore" label={t('confirm')} isDisabled={hasActiveTrack} onPress={handleRestore} />;
  }

  if (inspection.error) {
    const action = { label: t('interchange:import.chooseAnother'), onPress: () => pickAndOpen('Restore') };
    const message = getErrorMessage(inspection.error, t('errors.damaged'));
    return (
      <Screen title={t('confirm')}>
        <DocumentCard icon="file-alert-outline" name={name} />
        <EmptyState
          kind="error"
          icon="archive-remove-outline"
          title={t('errorTitle')}
          message={message}
          action={action}
        />
      </Screen>
    );
  }

  const dateFormat = new Intl.DateTimeFormat(getFormatLocale(i18n.language), {
    dateStyle: 'medium',
    timeStyle: 'short',
    hourCycle: 'h23',
  });
  const caption =
    summary &&
    joinCaption(t('createdAt', { date: dateFormat.format(summary.createdAt) }), `Romer ${summary.appVersion}`);
  return (
    <Screen title={t('confirm')} footer={renderFooter()}>
      <DocumentCard icon="archive-outline" name={name} caption={caption} />
      {summary && (
        <>
          <CountComparison counts={summary.counts} />
          <Banner tone="warning" message={t(hasActiveTrack ? 'errors.recordingActive' : 'warning')} />
          <Text variant="caption" color="textSecondary">
            {t('mapsNotIncluded')}
          </Text>
        </>
      )}
    </Screen>
  );
}
