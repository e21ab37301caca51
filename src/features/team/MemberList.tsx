import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinCaption } from '../../i18n/coordinateNames';
import { countActiveMembers, type Team } from '../../lib/team';
import { listMemberRows, type MemberRow } from '../../lib/team/memberRows';
import type { Waypoint } from '../../lib/waypoints';
import { useAppStore } from '../../store/StoresContext';
import { spacing } from '../../theme';
import { Icon, ListRow, RowGroupItem, SectionHeader, Text } from '../../ui';
import { useLocationWatch } from '../location/useLocation';
import { useFormatters } from '../units/useFormatters';
import { WaypointListItem } from '../waypoints/WaypointListItem';
import { Avatar } from './Avatar';
import { useSyncTimeText } from './useTeamText';

type MemberHeadingProps = { team: Team; row: Extract<MemberRow, { kind: 'member' }>; onToggle: () => void };

function MemberHeading({ team, row, onToggle }: MemberHeadingProps): ReactElement {
  const { t } = useTranslation(['team', 'waypoints']);
  const { member, waypointCount, isExpanded } = row;
  const isOwn = member.id === team.memberId;
  const syncTimeText = useSyncTimeText(isOwn ? team.lastSyncAt : member.syncedAt);
  const hasWaypoints = waypointCount > 0;
  return (
    <ListRow
      leading={<Avatar name={isOwn ? team.memberName : member.name} />}
      title={isOwn ? t('you', { name: team.memberName }) : member.name}
      subtitle={joinCaption(
        t('waypoints:count', { count: waypointCount }),
        member.hasLeft ? t('hasLeft') : syncTimeText,
      )}
      value={hasWaypoints && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />}
      onPress={hasWaypoints ? onToggle : undefined}
    />
  );
}

/** The members of `team` with their waypoints. `header` scrolls with the list. */
export function MemberList({ team, header }: { team: Team; header: ReactNode }): ReactElement {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const waypoints = useAppStore('waypoints', (state) => state.waypoints);
  const ownerIdsByWaypointId = useAppStore('teams', (state) => state.ownerIdsByWaypointId);
  const [collapsedMemberIds, setCollapsedMemberIds] = useState<ReadonlySet<string>>(new Set());
  useLocationWatch();
  const rows = useMemo(
    () => listMemberRows({ team, waypoints, ownerIdsByWaypointId, collapsedMemberIds }),
    [team, waypoints, ownerIdsByWaypointId, collapsedMemberIds],
  );
  const openWaypoint = useCallback(
    ({ id }: Waypoint) => navigation.navigate('WaypointDetail', { waypointId: id }),
    [navigation],
  );

  function toggleMember(memberId: string): void {
    const nextIds = new Set(collapsedMemberIds);
    if (!nextIds.delete(memberId)) nextIds.add(memberId);
    setCollapsedMemberIds(nextIds);
  }

  const renderRow = ({ item: row }: { item: MemberRow }): ReactElement => (
    <View style={row.isLast && styles.lastRow}>
      <RowGroupItem isFirst={row.kind === 'member'} isLast={row.isLast}>
        {row.kind === 'member' ? (
          <MemberHeading team={team} row={row} onToggle={() => toggleMember(row.member.id)} />
        ) : (
          <WaypointListItem waypoint={row.waypoint} onPress={openWaypoint} />
        )}
      </RowGroupItem>
    </View>
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={renderRow}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <SectionHeader title={t('members')} detail={formatNumber(countActiveMembers(team), 0)} />
        </View>
      }
      ListFooterComponent={
        team.members.length === 1 ? (
          <Text variant="caption" color="textSecondary" align="center">
            {t('alone')}
          </Text>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
  lastRow: { paddingBottom: spacing.md },
});
