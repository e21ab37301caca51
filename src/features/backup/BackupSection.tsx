import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStores } from '../../store/StoresContext';
import { spacing } from '../../theme';
import { ListRow, RowGroup, SectionHeader, Text, useSnackbar } from '../../ui';
import { TaskProgress } from '../interchange/TaskProgress';
import { useOpenDocument } from '../interchange/useOpenDocument';
import { useTaskRunner } from '../interchange/useTask';

export function BackupSection(): ReactElement {
  const { t } = useTranslation('backup');
  const showSnackbar = useSnackbar();
  const { shareBackup } = useStores().backup.getState();
  const { pickAndOpen } = useOpenDocument();
  const { fraction, runTask, cancelTask } = useTaskRunner();

  function handleCreate(): void {
    void runTask(shareBackup, () => showSnackbar({ message: t('createFailed'), tone: 'error' }));
  }

  return (
    <>
      <SectionHeader title={t('title')} />
      <RowGroup>
        {fraction === null ? (
          <ListRow
            hasChevron
            icon="archive-arrow-up-outline"
            title={t('create')}
            subtitle={t('createSummary')}
            onPress={handleCreate}
          />
        ) : (
          <View style={styles.progress}>
            <TaskProgress label={t('creating')} fraction={fraction} onCancel={cancelTask} />
          </View>
        )}
        <ListRow
          hasChevron
          icon="backup-restore"
          title={t('restore')}
          subtitle={t('restoreSummary')}
          isDisabled={fraction !== null}
          onPress={() => pickAndOpen('Restore')}
        />
      </RowGroup>
      <Text variant="caption" color="textSecondary" style={styles.explanation}>
        {t('explanation')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  explanation: { paddingHorizontal: spacing.xs },
});
