import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Team } from '../../lib/team';
import { useStores } from '../../store/StoresContext';
import { ActionSheet, NamePromptSheet, type SheetAction, type SheetVisibilityProps } from '../../ui';
import { useReportedWrite } from '../waypoints/useReportedWrite';
import type { TeamExchange } from './useTeamExchange';

type TeamMenuProps = SheetVisibilityProps & { team: Team; exchange: TeamExchange };

/** The team's menu, with the sheets that its actions open. */
export function TeamMenu({ team, exchange, ...sheetProps }: TeamMenuProps): ReactElement {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  const { teams } = useStores();
  const reportWrite = useReportedWrite();
  const [openSheet, setOpenSheet] = useState<'name' | 'leave' | null>(null);

  async function leaveTeam(keepsTeammateWaypoints: boolean): Promise<void> {
    if (await reportWrite(teams.getState().leaveTeam(team.id, { keepsTeammateWaypoints }))) navigation.goBack();
  }

  const stopDirectoryAction: SheetAction = {
    icon: 'cloud-off-outline',
    label: t('sync.stopDirectory'),
    onPress: () => reportWrite(teams.getState().setDirectory(team.id, null)),
  };
  const actions: SheetAction[] = [
    exchange.sendFileAction,
    exchange.openFileAction,
    exchange.chooseDirectoryAction,
    ...(team.directory ? [stopDirectoryAction] : []),
    {
      icon: 'account-edit-outline',
      label: t('memberName'),
      description: team.memberName,
      onPress: () => setOpenSheet('name'),
    },
    { icon: 'logout', label: t('leave.action'), isDestructive: true, onPress: () => setOpenSheet('leave') },
  ];

  return (
    <>
      <ActionSheet title={team.name} actions={actions} {...sheetProps} />
      <NamePromptSheet
        isVisible={openSheet === 'name'}
        title={t('memberName')}
        initialName={team.memberName}
        onSubmit={(name) => teams.getState().renameMember(team.id, name)}
        onClose={() => setOpenSheet(null)}
      />
      <ActionSheet
        isVisible={openSheet === 'leave'}
        title={t('leave.title', { name: team.name })}
        message={t('leave.message')}
        actions={[
          { icon: 'logout', label: t('leave.keep'), onPress: () => leaveTeam(true) },
          { icon: 'trash-can-outline', label: t('leave.remove'), isDestructive: true, onPress: () => leaveTeam(false) },
        ]}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
