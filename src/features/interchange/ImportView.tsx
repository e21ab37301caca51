import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinCaption } from '../../i18n/coordinateNames';
import { countPlannedRecords, ImportError, type ImportPlan } from '../../lib/interchange';
import type { ExternalDocument } from '../../services/documents';
import { useStores } from '../../store/StoresContext';
import { Banner, Button, EmptyState, RowGroup, Screen, SwitchRow, useSnackbar } from '../../ui';
import { FolderField } from '../waypoints/FolderField';
import { CsvSettings } from './CsvSettings';
import { DocumentCard } from './DocumentCard';
import { ImportSummary } from './ImportSummary';
import { SkippedRows } from './SkippedRows';
import { TaskProgress } from './TaskProgress';
import { useImportErrorMessage } from './useImportErrorMessage';
import { useImportPreview } from './useImportPreview';
import { useOpenDocument } from './useOpenDocument';
import { useTaskRunner } from './useTask';

const LISTED_DUPLICATE_COUNT = 6;

function getListRoute({ routes, tracks, waypoints }: ImportPlan): 'Waypoints' | 'Routes' | 'Tracks' {
  if (routes.length > 0) return 'Routes';
  return tracks.length > 0 && waypoints.length === 0 ? 'Tracks' : 'Waypoints';
}

export function ImportView({ document }: { document: ExternalDocument }): ReactElement {
  const { t } = useTranslation('interchange');
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const getErrorMessage = useImportErrorMessage();
  const { pickAndOpen } = useOpenDocument();
  const { commitImport } = useStores().interchange.getState();
  const preview = useImportPreview(document);
  const commit = useTaskRunner();
  const [folderId, setFolderId] = useState<string | null>(null);
  const { result, plan, error } = preview;
  const csvLayout = error instanceof ImportError ? error.details.csvLayout : result?.csvLayout;

  async function handleImport(): Promise<void> {
    if (!plan) return;
    const isImported = await commit.runTask(
      (options) => commitImport(plan, folderId, options),
      () => showSnackbar({ message: t('import.failed'), tone: 'error' }),
    );
    if (!isImported) return;
    showSnackbar({ message: t('import.done') });
    navigation.dispatch(StackActions.replace(getListRoute(plan)));
  }

  function renderFooter(): ReactElement {
    if (commit.fraction !== null)
      return <TaskProgress label={t('import.importing')} fraction={commit.fraction} onCancel={commit.cancelTask} />;
    if (preview.isReading)
      return <TaskProgress label={t('import.reading')} fraction={preview.fraction} onCancel={navigation.goBack} />;
    const isEmpty = !plan || countPlannedRecords(plan) === 0;
    return <Button icon="tray-arrow-down" label={t('import.confirm')} isDisabled={isEmpty} onPress={handleImport} />;
  }

  if (error && !csvLayout) {
    const action = { label: t('import.chooseAnother'), onPress: () => pickAndOpen() };
    return (
      <Screen title={t('import.title')}>
        <DocumentCard icon="file-alert-outline" name={document.name || preview.title} />
        <EmptyState
          kind="error"
          icon="file-remove-outline"
          title={t('import.errorTitle')}
          message={getErrorMessage(error)}
          action={action}
        />
      </Screen>
    );
  }

  const skippedCount = result?.skippedRows.length ?? 0;
  const duplicateNames = plan?.duplicateNames ?? [];
  return (
    <Screen title={t('import.title')} footer={renderFooter()}>
      <DocumentCard icon="file-marker-outline" name={document.name || preview.title} />
      {skippedCount > 0 && <Banner tone="warning" message={t('import.skippedNotice', { count: skippedCount })} />}
      {error ? <Banner tone="warning" message={getErrorMessage(error)} /> : null}
      {result && plan && <ImportSummary result={result} plan={plan} />}
      {csvLayout && (
        <CsvSettings
          layout={csvLayout}
          result={result}
          options={preview.csvOptions}
          onChange={preview.changeCsvOptions}
        />
      )}
      {duplicateNames.length > 0 && (
        <RowGroup>
          <SwitchRow
            icon="content-duplicate"
            title={t('import.skipDuplicates', { count: duplicateNames.length })}
            subtitle={joinCaption(
              ...duplicateNames.slice(0, LISTED_DUPLICATE_COUNT),
              duplicateNames.length > LISTED_DUPLICATE_COUNT && '…',
            )}
            value={preview.skipsDuplicates}
            onChange={preview.setSkipsDuplicates}
          />
        </RowGroup>
      )}
      {plan && plan.waypoints.length > 0 && <FolderField folderId={folderId} onChange={setFolderId} />}
      {result && <SkippedRows rows={result.skippedRows} format={result.format} />}
    </Screen>
  );
}
