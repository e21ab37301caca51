import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeamIdentity } from '../../lib/team';
import { navigationRef } from '../../navigation/navigationRef';
import type { SyncReport } from '../../store/teams/teamSync';
import { useSnackbar } from '../../ui';

/** Returns a function that tells the user what teammates changed, and returns whether there was a change. */
export function useAnnounceSync(): (team: TeamIdentity, report: SyncReport) => boolean {
  const { t } = useTranslation('team');
  const showSnackbar = useSnackbar();
  return useCallback(
    ({ id: teamId, name }, { addedCount, updatedCount, deletedNames }) => {
      if (deletedNames.length > 0) {
        const message =
          deletedNames.length === 1
            ? t('deletions.reportNamed', { name: deletedNames[0] })
            : t('deletions.report', { count: deletedNames.length });
        const onPress = (): void => navigationRef.navigate('Team', { teamId });
        showSnackbar({ message, action: { label: t('deletions.review'), onPress } });
        return true;
      }
      const count = addedCount + updatedCount;
      if (count > 0) showSnackbar({ message: t('sync.changed', { count, name }) });
      return count > 0;
    },
    [showSnackbar, t],
  );
}
