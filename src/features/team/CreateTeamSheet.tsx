import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '../../store/StoresContext';
import { Banner, Button, Sheet, TextField } from '../../ui';
import { useConfirmDiscard } from '../waypoints/useConfirmDiscard';
import { useReportedWrite } from '../waypoints/useReportedWrite';
import { useMemberNameInput, useNameInput } from './useNameInput';

/** Open while mounted. */
export function CreateTeamSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  const { teams } = useStores();
  const reportWrite = useReportedWrite();
  const confirmDiscard = useConfirmDiscard();
  const teamName = useNameInput();
  const memberName = useMemberNameInput();
  const [isSaving, setIsSaving] = useState(false);

  async function createTeam(): Promise<void> {
    const { id } = await teams.getState().createTeam(teamName.name, memberName.name);
    onClose();
    navigation.navigate('Team', { teamId: id });
  }

  async function submitForm(): Promise<void> {
    if ([teamName.validate(), memberName.validate()].includes(false)) return;
    setIsSaving(true);
    if (!(await reportWrite(createTeam()))) setIsSaving(false);
  }

  async function requestClose(): Promise<void> {
    if (!(teamName.isEdited || memberName.isEdited) || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      isVisible
      title={t('create')}
      footer={<Button label={t('create')} isLoading={isSaving} onPress={submitForm} />}
      onClose={requestClose}
    >
      <TextField autoFocus label={t('teamName')} {...teamName.fieldProps} />
      <TextField label={t('memberName')} hint={t('memberNameHint')} {...memberName.fieldProps} />
      <Banner tone="neutral" icon="shield-lock-outline" message={t('privacy')} />
    </Sheet>
  );
}
