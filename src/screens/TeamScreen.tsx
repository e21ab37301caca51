import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionNotices } from '../features/team/DeletionNotices';
import { InviteSheet } from '../features/team/InviteSheet';
import { MemberList } from '../features/team/MemberList';
import { ShareWaypointsSheet } from '../features/team/ShareWaypointsSheet';
import { SyncStatus } from '../features/team/SyncStatus';
import { TeamMenu } from '../features/team/TeamMenu';
import { useTeamExchange } from '../features/team/useTeamExchange';
import type { Team } from '../lib/team';
import { useRouteParams } from '../navigation/useRouteParams';
import { useAppStore } from '../store/StoresContext';
import { Button, ButtonRow, EmptyState, Screen } from '../ui';

export function TeamScreen(): ReactElement {
  const { t } = useTranslation('team');
  const { teamId } = useRouteParams<'Team'>();
  const team = useAppStore('teams', (state) => state.teams.find(({ id }) => id === teamId));
  if (team) return <TeamDetail team={team} />;
  return (
    <Screen title={t('title')}>
      <EmptyState icon="account-off-outline" title={t('missingTitle')} message={t('joinMessage')} />
    </Screen>
  );
}

function TeamDetail({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const exchange = useTeamExchange(team);
  const [openSheet, setOpenSheet] = useState<'menu' | 'invite' | 'share' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen
      title={team.name}
      isScrollable={false}
      isPadded={false}
      actions={[{ icon: 'dots-vertical', label: t('common:moreActions'), onPress: () => setOpenSheet('menu') }]}
      footer={
        <ButtonRow>
          <Button
            variant="tonal"
            icon="account-plus-outline"
            label={t('invite')}
            onPress={() => setOpenSheet('invite')}
          />
          <Button
            icon="map-marker-plus-outline"
            label={t('common:share')}
            accessibilityLabel={t('share.action')}
            onPress={() => setOpenSheet('share')}
          />
        </ButtonRow>
      }
    >
      <MemberList
        team={team}
        header={
          <>
            <SyncStatus team={team} exchange={exchange} />
            <DeletionNotices team={team} />
          </>
        }
      />
      <TeamMenu team={team} exchange={exchange} isVisible={openSheet === 'menu'} onClose={closeSheet} />
      <InviteSheet team={team} isVisible={openSheet === 'invite'} onClose={closeSheet} />
      <ShareWaypointsSheet team={team} isVisible={openSheet === 'share'} onClose={closeSheet} />
    </Screen>
  );
}
