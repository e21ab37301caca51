import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { navigationRef } from '../../navigation/navigationRef';
import { useServices } from '../../services/ServicesContext';
import { useAppStore, useStores } from '../../store/StoresContext';
import { useSnackbar } from '../../ui';
import { useAnnounceSync } from './useAnnounceSync';

const SYNC_INTERVAL_MS = 60_000;
/** Collects a series of edits, and an Undo, into one sync. */
const EDIT_DELAY_MS = 3_000;

/** Syncs every team at launch, on return to the foreground, after a waypoint changes, and once a minute. */
export function useTeamAutoSync(): void {
  const { t } = useTranslation('team');
  const showSnackbar = useSnackbar();
  const { appState } = useServices();
  const { teams, waypoints } = useStores();
  const hasTeams = useAppStore('teams', (state) => state.teams.length > 0);
  const announceSync = useAnnounceSync();

  const syncTeams = useEffectEvent(async ({ isAfterEdit = false } = {}) => {
    for (const team of teams.getState().teams.filter(({ directory }) => directory || isAfterEdit)) {
      const wasFailing = Boolean(teams.getState().reportsByTeamId[team.id]?.failure);
      // The next run repeats a failed one, and the team's screen reports the failure of a manual sync.
      const [result] = await Promise.allSettled([teams.getState().syncTeam(team.id)]);
      if (result.status === 'rejected' || announceSync(team, result.value)) continue;
      if (result.value.failure && !wasFailing) {
        const onPress = (): void => navigationRef.navigate('Team', { teamId: team.id });
        showSnackbar({
          message: t('sync.stopped', { name: team.name }),
          tone: 'error',
          action: { label: t('deletions.review'), onPress },
        });
      }
    }
  });

  useEffect(() => {
    if (!hasTeams) return undefined;
    let editTimer: ReturnType<typeof setTimeout> | undefined;
    const intervalTimer = setInterval(() => appState.isInForeground() && void syncTeams(), SYNC_INTERVAL_MS);
    const unsubscribeFromAppState = appState.subscribe((isInForeground) => isInForeground && void syncTeams());
    const unsubscribeFromWaypoints = waypoints.subscribe(() => {
      clearTimeout(editTimer);
      editTimer = setTimeout(() => void syncTeams({ isAfterEdit: true }), EDIT_DELAY_MS);
    });
    void syncTeams();
    return () => {
      clearTimeout(editTimer);
      clearInterval(intervalTimer);
      unsubscribeFromAppState();
      unsubscribeFromWaypoints();
    };
  }, [appState, hasTeams, waypoints]);
}
