import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinCaption } from '../../i18n/coordinateNames';
import { countActiveMembers, type Team } from '../../lib/team';
import { useAppStore } from '../../store/StoresContext';
import { ListRow, Text } from '../../ui';
import { Avatar } from './Avatar';
import { useSyncTimeText } from './useTeamText';

export function TeamRow({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation(['team', 'waypoints']);
  const navigation = useNavigation();
  const isInTeam = ({ teamId }: { teamId: string | null }): boolean => teamId === team.id;
  const waypointCount = useAppStore('waypoints', (state) => state.waypoints.filter(isInTeam).length);
  const deletionCount = useAppStore('teams', (state) => state.deletionNotices.filter(isInTeam).length);
  const failure = useAppStore('teams', (state) => state.reportsByTeamId[team.id]?.failure);
  const syncTimeText = useSyncTimeText(team.lastSyncAt);
  const counts = joinCaption(
    t('memberCount', { count: countActiveMembers(team) }),
    t('waypoints:count', { count: waypointCount }),
  );
  const warnings = [
    ...(failure ? [t('sync.stopped', { name: team.name })] : []),
    ...(deletionCount > 0 ? [t('deletions.report', { count: deletionCount })] : []),
    ...(team.hasUnsentChanges ? [t('sync.unsent')] : []),
  ];

  return (
    <ListRow
      hasChevron
      leading={<Avatar icon="account-group-outline" />}
      title={team.name}
      subtitle={
        <View>
          <Text variant="caption" color="textSecondary">
            {counts}
          </Text>
          <Text variant="caption" color="textSecondary">
            {syncTimeText}
          </Text>
          {warnings.map((warning) => (
            <Text key={warning} variant="captionStrong" color="warning">
              {warning}
            </Text>
          ))}
        </View>
      }
      onPress={() => navigation.navigate('Team', { teamId: team.id })}
    />
  );
}
