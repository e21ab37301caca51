import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Team } from '../../lib/team';
import { listFolderSubtree } from '../../lib/waypoints';
import { useStores } from '../../store/StoresContext';
import { ActionSheet, type SheetVisibilityProps } from '../../ui';
import { FolderPickerSheet } from '../waypoints/FolderPickerSheet';
import { WaypointPickerSheet } from '../waypoints/WaypointPickerSheet';
import { useShareWithTeam } from './useShareWithTeam';

export function ShareWaypointsSheet({ team, ...sheetProps }: SheetVisibilityProps & { team: Team }): ReactElement {
  const { t } = useTranslation('team');
  const { folders, waypoints } = useStores();
  const shareWithTeam = useShareWithTeam();
  const [openPicker, setOpenPicker] = useState<'waypoints' | 'folder' | null>(null);

  /** Null selects the waypoints outside every folder. */
  function shareFolder(folderId: string | null): void {
    const subtreeIds = folderId && listFolderSubtree(folders.getState().folders, folderId).map(({ id }) => id);
    const folderIds = new Set<string | null>(subtreeIds ?? [null]);
    const content = waypoints.getState().waypoints.filter((waypoint) => folderIds.has(waypoint.folderId));
    void shareWithTeam(team, content);
  }

  return (
    <>
      <ActionSheet
        title={t('share.action')}
        message={t('privacy')}
        actions={[
          {
            icon: 'map-marker-multiple-outline',
            label: t('share.pickWaypoints'),
            onPress: () => setOpenPicker('waypoints'),
          },
          { icon: 'folder-outline', label: t('share.pickFolder'), onPress: () => setOpenPicker('folder') },
        ]}
        {...sheetProps}
      />
      <WaypointPickerSheet
        isMultiple
        isVisible={openPicker === 'waypoints'}
        title={t('share.action')}
        onPick={(pickedWaypoints) => shareWithTeam(team, pickedWaypoints)}
        onClose={() => setOpenPicker(null)}
      />
      <FolderPickerSheet
        isVisible={openPicker === 'folder'}
        title={t('share.pickFolder')}
        onPick={shareFolder}
        onClose={() => setOpenPicker(null)}
      />
    </>
  );
}
