import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenDocument } from '../features/interchange/useOpenDocument';
import { CreateTeamSheet } from '../features/team/CreateTeamSheet';
import { TeamRow } from '../features/team/TeamRow';
import { useAppStore } from '../store/StoresContext';
import { ActionSheet, Banner, Button, ButtonRow, EmptyState, RowGroup, Screen, type Action } from '../ui';

export function TeamsScreen(): ReactElement {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  const { pickAndOpen } = useOpenDocument();
  const teams = useAppStore('teams', (state) => state.teams);
  const [openSheet, setOpenSheet] = useState<'create' | 'join' | null>(null);
  const createAction: Action = { icon: 'plus', label: t('create'), onPress: () => setOpenSheet('create') };
  const joinAction: Action = { icon: 'login', label: t('join'), onPress: () => setOpenSheet('join') };

  const footer = teams.length > 0 && (
    <ButtonRow>
      <Button variant="tonal" {...joinAction} />
      <Button {...createAction} />
    </ButtonRow>
  );
  return (
    <Screen title={t('title')} footer={footer}>
      {teams.length === 0 ? (
        <EmptyState
          icon="account-group"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={createAction}
          secondaryAction={joinAction}
        />
      ) : (
        <>
          <RowGroup>
            {teams.map((team) => (
              <TeamRow key={team.id} team={team} />
            ))}
          </RowGroup>
          <Banner tone="neutral" icon="shield-lock-outline" message={t('privacy')} />
        </>
      )}
      {openSheet === 'create' && <CreateTeamSheet onClose={() => setOpenSheet(null)} />}
      <ActionSheet
        isVisible={openSheet === 'join'}
        title={t('join')}
        message={t('joinMessage')}
        actions={[
          { icon: 'file-account-outline', label: t('openInvitation'), onPress: () => pickAndOpen('TeamDocument') },
          { icon: 'qrcode-scan', label: t('scanInvitation'), onPress: () => navigation.navigate('QrScan') },
        ]}
        onClose={() => setOpenSheet(null)}
      />
    </Screen>
  );
}
