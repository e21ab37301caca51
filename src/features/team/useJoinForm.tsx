import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Invitation, TeamFile } from '../../lib/team';
import { useStores } from '../../store/StoresContext';
import { Banner, Button, Card, TextField, useSnackbar } from '../../ui';
import { useReportedWrite } from '../waypoints/useReportedWrite';
import { CardHeading } from './CardHeading';
import { FileSummary } from './FileSummary';
import { useAnnounceSync } from './useAnnounceSync';
import { useMemberNameInput } from './useNameInput';
import { useReplaceWithTeam } from './useReplaceWithTeam';
import { useTeamMessages } from './useTeamText';

type JoinForm = { content: ReactElement; submitButton: ReactElement };

/** Asks before it joins the team of `invitation`, unless the user is a member, and before it merges `file`. */
export function useJoinForm(invitation: Invitation, file?: TeamFile): JoinForm {
  const { t } = useTranslation('team');
  const { teams } = useStores();
  const reportWrite = useReportedWrite();
  const showSnackbar = useSnackbar();
  const announceSync = useAnnounceSync();
  const replaceWithTeam = useReplaceWithTeam();
  const { describeFileError } = useTeamMessages();
  const memberName = useMemberNameInput();
  const { team, inviterName, directoryName } = invitation;
  const [isMember] = useState(() => teams.getState().teams.some(({ id }) => id === team.id));
  const [isSaving, setIsSaving] = useState(false);

  async function mergeFile(receivedFile: TeamFile): Promise<void> {
    const report = await teams.getState().receiveFile(receivedFile);
    const error = report.skippedFiles.at(0)?.error;
    if (error) showSnackbar({ message: describeFileError(error), tone: 'error' });
    else if (!announceSync(team, report)) showSnackbar({ message: t('sync.upToDate') });
  }

  async function joinTeam(): Promise<void> {
    await teams.getState().joinTeam(team, memberName.name);
    if (file) await mergeFile(file);
    replaceWithTeam(team.id);
  }

  async function submitForm(): Promise<void> {
    if (!isMember && !memberName.validate()) return;
    setIsSaving(true);
    if (!(await reportWrite(joinTeam()))) setIsSaving(false);
  }

  const content = (
    <>
      <Card>
        <CardHeading
          icon="account-group-outline"
          title={team.name}
          caption={t(file ? 'file.from' : 'invitedBy', { name: inviterName })}
        />
      </Card>
      {file && <FileSummary file={file} />}
      {isMember ? (
        <Banner tone="neutral" message={t(file ? 'file.mergeHint' : 'alreadyMember')} />
      ) : (
        <>
          <TextField label={t('memberName')} hint={t('memberNameHint')} {...memberName.fieldProps} />
          {directoryName !== null && (
            <Banner icon="folder-sync-outline" message={t('invitationDirectory', { name: directoryName })} />
          )}
          <Banner tone="neutral" icon="shield-lock-outline" message={t('privacy')} />
        </>
      )}
    </>
  );
  const memberLabel = t(file ? 'file.merge' : 'openTeam');
  return {
    content,
    submitButton: <Button label={isMember ? memberLabel : t('join')} isLoading={isSaving} onPress={submitForm} />,
  };
}
