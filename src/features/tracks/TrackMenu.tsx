import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Track } from '../../lib/tracks/types';
import { useStores } from '../../store/StoresContext';
import { ActionSheet, NamePromptSheet, type SheetAction, type SheetVisibilityProps, useConfirm } from '../../ui';
import { useExportAction } from '../interchange/useExportAction';
import { useReportedWrite } from '../waypoints/useReportedWrite';

type TrackMenuProps = SheetVisibilityProps & { track: Track; onDeleted: () => void };

export function TrackMenu({ track, isVisible, onClose, onDeleted }: TrackMenuProps): ReactElement {
  const { t } = useTranslation(['tracks', 'common']);
  const { tracks } = useStores();
  const confirm = useConfirm();
  const reportWrite = useReportedWrite();
  const { exportAction, exportSheet } = useExportAction({ tracks: [track] }, track.name);
  const [isRenaming, setIsRenaming] = useState(false);

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deleteTitle', { name: track.name }),
      message: t('deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await reportWrite(tracks.getState().deleteTrack(track.id)))) onDeleted();
  }

  const actions: SheetAction[] = [
    { label: t('common:rename'), icon: 'pencil-outline', onPress: () => setIsRenaming(true) },
    exportAction,
    { label: t('common:delete'), icon: 'delete-outline', isDestructive: true, onPress: confirmAndDelete },
  ];

  return (
    <>
      <ActionSheet isVisible={isVisible} onClose={onClose} title={track.name} actions={actions} />
      {exportSheet}
      <NamePromptSheet
        isVisible={isRenaming}
        onClose={() => setIsRenaming(false)}
        title={t('common:rename')}
        initialName={track.name}
        onSubmit={(name) => tracks.getState().renameTrack(track.id, name)}
      />
    </>
  );
}
