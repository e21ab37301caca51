import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Team } from '../../lib/team';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../store/StoresContext';
import { useSnackbar, type Action } from '../../ui';
import { useOpenDocument } from '../interchange/useOpenDocument';
import { useAnnounceSync } from './useAnnounceSync';
import { useTeamMessages } from './useTeamText';

export type TeamExchange = {
  isSyncing: boolean;
  syncAction: Required<Action>;
  chooseDirectoryAction: Action;
  sendFileAction: Action;
  openFileAction: Action;
};

export function useTeamExchange(team: Team): TeamExchange {
  const { t } = useTranslation(['team', 'common']);
  const { directories } = useServices();
  const { teams } = useStores();
  const showSnackbar = useSnackbar();
  const announceSync = useAnnounceSync();
  const { pickAndOpen } = useOpenDocument();
  const { describeFailure } = useTeamMessages();
  const [isSyncing, setIsSyncing] = useState(false);
  const showError = (message: string): void => showSnackbar({ message, tone: 'error' });

  async function syncTeam(): Promise<void> {
    setIsSyncing(true);
    try {
      const report = await teams.getState().syncTeam(team.id);
      const hasProblem = report.failure !== null || report.skippedFiles.length > 0;
      if (!announceSync(team, report) && !hasProblem) showSnackbar({ message: t('sync.upToDate') });
    } catch {
      showError(t('common:saveFailed'));
    }
    setIsSyncing(false);
  }

  async function chooseDirectory(): Promise<void> {
    try {
      const directory = await directories.pickDirectory();
      if (!directory) return;
      await teams.getState().setDirectory(team.id, directory);
      await syncTeam();
    } catch {
      showError(t('sync.pickerFailed'));
    }
  }

  async function sendOwnFile(): Promise<void> {
    try {
      const { failure } = await teams.getState().sendOwnFile(team.id);
      if (failure) showError(describeFailure(failure));
    } catch {
      showError(t('common:actionFailed'));
    }
  }

  return {
    isSyncing,
    syncAction: { icon: 'sync', label: t('sync.now'), onPress: syncTeam },
    chooseDirectoryAction: { icon: 'folder-sync-outline', label: t('sync.chooseDirectory'), onPress: chooseDirectory },
    sendFileAction: { icon: 'file-send-outline', label: t('sync.sendFile'), onPress: sendOwnFile },
    openFileAction: {
      icon: 'file-download-outline',
      label: t('sync.openFile'),
      onPress: () => pickAndOpen('TeamDocument'),
    },
  };
}
