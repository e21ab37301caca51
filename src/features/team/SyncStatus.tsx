import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Team } from '../../lib/team';
import { useAppStore } from '../../store/StoresContext';
import { Banner, Button, ButtonRow, Card, Divider, IconButton, Row, StatusPill, Text } from '../../ui';
import { CardHeading } from './CardHeading';
import type { TeamExchange } from './useTeamExchange';
import { useSyncTimeText, useTeamMessages } from './useTeamText';

type SyncStatusProps = { team: Team; exchange: TeamExchange };

/** How and when the team last synced, and what went wrong. */
export function SyncStatus({ team, exchange }: SyncStatusProps): ReactElement {
  const { t } = useTranslation('team');
  const { describeFailure, describeFileError } = useTeamMessages();
  const report = useAppStore('teams', (state) => state.reportsByTeamId[team.id]);
  const syncTimeText = useSyncTimeText(team.lastSyncAt);
  const failure = report?.failure;
  const healthyIcon = team.hasUnsentChanges ? 'cloud-upload-outline' : 'cloud-check-outline';
  const unsentPill = team.hasUnsentChanges && (
    <Row>
      <StatusPill tone="warning" label={t('sync.unsent')} />
    </Row>
  );

  return (
    <>
      {team.directory ? (
        <Card>
          <CardHeading
            icon={failure ? 'cloud-alert-outline' : healthyIcon}
            title={syncTimeText}
            caption={t('sync.directory', { name: team.directory.name })}
            trailing={<IconButton variant="tonal" {...exchange.syncAction} isDisabled={exchange.isSyncing} />}
          />
          {unsentPill}
        </Card>
      ) : (
        <Card>
          <CardHeading icon="file-swap-outline" title={syncTimeText} caption={t('sync.byFile')} />
          {unsentPill}
          <ButtonRow>
            <Button isCompact variant="tonal" {...exchange.sendFileAction} />
            <Button isCompact variant="tonal" {...exchange.openFileAction} />
          </ButtonRow>
          <Divider />
          <Text variant="bodyStrong">{t('sync.noDirectoryTitle')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('sync.noDirectoryMessage')}
          </Text>
          <Button isCompact variant="text" {...exchange.chooseDirectoryAction} />
        </Card>
      )}
      {failure && (
        <Banner
          tone="error"
          message={describeFailure(failure)}
          action={failure === 'ownFileTooLarge' ? undefined : exchange.chooseDirectoryAction}
        />
      )}
      {report?.skippedFiles.map(({ sourceName, error }, index) => (
        <Banner
          key={index}
          tone="warning"
          title={t('file.skipped', { name: sourceName })}
          message={describeFileError(error)}
        />
      ))}
    </>
  );
}
