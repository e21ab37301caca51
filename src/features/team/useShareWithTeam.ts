import { useTranslation } from 'react-i18next';

import type { Team } from '../../lib/team';
import type { Waypoint } from '../../lib/waypoints';
import { useStores } from '../../store/StoresContext';
import type { ShareResult } from '../../store/teamStore';
import { useSnackbar, type SnackbarOptions } from '../../ui';
import { useTeamMessages } from './useTeamText';

/** Returns a function that shares waypoints with a team and tells the user the outcome. */
export function useShareWithTeam(): (team: Team, waypoints: readonly Waypoint[]) => Promise<void> {
  const { t } = useTranslation(['team', 'common']);
  const { teams } = useStores();
  const showSnackbar = useSnackbar();
  const { teamFullMessage } = useTeamMessages();

  function describeResult(result: ShareResult, name: string): SnackbarOptions {
    if ('error' in result) return { message: teamFullMessage, tone: 'error' };
    if (result.otherTeamCount > 0) return { message: t('share.otherTeam', result) };
    if (result.sharedCount === 0) return { message: t('share.emptyFolder') };
    return { message: t('share.done', { count: result.sharedCount, name }) };
  }

  return async (team, waypoints) => {
    const waypointIds = waypoints.map(({ id }) => id);
    try {
      showSnackbar(describeResult(await teams.getState().shareWaypoints(team.id, waypointIds), team.name));
    } catch {
      showSnackbar({ message: t('common:saveFailed'), tone: 'error' });
    }
  };
}
