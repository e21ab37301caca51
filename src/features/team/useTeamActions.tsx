import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Waypoint } from '../../lib/waypoints';
import { useAppStore, useStores } from '../../store/StoresContext';
import { ActionSheet, useConfirm, type SheetAction } from '../../ui';
import { useReportedWrite } from '../waypoints/useReportedWrite';
import { useShareWithTeam } from './useShareWithTeam';

/** The team entries of a waypoint menu; none without a team. Render `teamSheet` in the calling screen. */
export function useTeamActions(waypoints: readonly Waypoint[]): {
  teamActions: SheetAction[];
  teamSheet: ReactElement;
} {
  const { t } = useTranslation('team');
  const stores = useStores();
  const confirm = useConfirm();
  const reportWrite = useReportedWrite();
  const shareWithTeam = useShareWithTeam();
  const teams = useAppStore('teams', (state) => state.teams);
  const ownerIds = useAppStore('teams', (state) => state.ownerIdsByWaypointId);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  const ownSelections = teams
    .map(({ id: teamId, memberId }) => ({
      teamId,
      waypointIds: waypoints
        .filter((waypoint) => waypoint.teamId === teamId && ownerIds.get(waypoint.id) === memberId)
        .map(({ id }) => id),
    }))
    .filter(({ waypointIds }) => waypointIds.length > 0);

  async function stopSharing(): Promise<void> {
    const question = { title: t('share.stop'), message: t('share.stopMessage'), confirmLabel: t('share.stop') };
    if (!(await confirm(question))) return;
    for (const { teamId, waypointIds } of ownSelections) {
      await reportWrite(stores.teams.getState().withdrawWaypoints(teamId, waypointIds));
    }
  }

  const teamActions: SheetAction[] = [];
  if (teams.length > 0 && waypoints.some(({ teamId }) => teamId === null)) {
    const onPress = (): void => setIsPickerVisible(true);
    teamActions.push({ icon: 'account-group-outline', label: t('share.withTeam'), onPress });
  }
  if (ownSelections.length > 0) {
    teamActions.push({ icon: 'account-off-outline', label: t('share.stop'), onPress: stopSharing });
  }

  const teamSheet = (
    <ActionSheet
      isVisible={isPickerVisible}
      title={t('share.withTeam')}
      message={t('privacy')}
      actions={teams.map((team) => ({
        icon: 'account-group-outline',
        label: team.name,
        onPress: () => shareWithTeam(team, waypoints),
      }))}
      onClose={() => setIsPickerVisible(false)}
    />
  );
  return { teamActions, teamSheet };
}
