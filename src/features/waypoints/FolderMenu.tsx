import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectFolderWaypoints, selectVisibleWaypoints, type Folder, type Waypoint } from '../../lib/waypoints';
import type { FolderContentAction } from '../../store/folderStore';
import { useAppStore, useStores } from '../../store/StoresContext';
import { ActionSheet, NamePromptSheet, useConfirm, useSnackbar, type SheetAction } from '../../ui';
import { useExportAction } from '../interchange/useExportAction';
import { FolderPickerSheet } from './FolderPickerSheet';
import { useDeleteWaypoints } from './useDeleteWaypoints';
import { useReportedWrite } from './useReportedWrite';

type FolderMenuProps = {
  folder: Folder;
  isVisible: boolean;
  onSelect: (waypoints: readonly Waypoint[]) => void;
  onClose: () => void;
};

type FollowUpSheet = 'rename' | 'newChild' | 'newParent' | 'deleteChoice' | 'contentDestination';

/** A folder's menu, with the sheets that its actions open. */
export function FolderMenu({ folder, isVisible, onSelect, onClose }: FolderMenuProps): ReactElement {
  const { t } = useTranslation(['waypoints', 'common']);
  const navigation = useNavigation();
  const stores = useStores();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const reportWrite = useReportedWrite();
  const { reportDeletion } = useDeleteWaypoints();
  const [openSheet, setOpenSheet] = useState<FollowUpSheet | null>(null);
  const folders = useAppStore('folders', (state) => state.folders);
  const waypoints = useAppStore('waypoints', (state) => state.waypoints);
  const layers = useAppStore('layers', (state) => state.layers);
  const content = selectFolderWaypoints(waypoints, folders, folder.id);
  const listedContent = selectVisibleWaypoints(content, layers);
  const { createFolder, updateFolder, deleteFolder } = stores.folders.getState();
  const { exportAction, exportSheet } = useExportAction({ waypoints: content }, folder.name);
  const deleteTitle = t('deleteTitle', { name: folder.name });

  function getSheetProps(sheet: FollowUpSheet): { isVisible: boolean; onClose: () => void } {
    return { isVisible: openSheet === sheet, onClose: () => setOpenSheet(null) };
  }

  async function deleteWithContent(contentAction: FolderContentAction): Promise<void> {
    if (!(await reportWrite(deleteFolder(folder.id, contentAction)))) return;
    if (contentAction.kind === 'delete') reportDeletion(content);
    else showSnackbar({ message: t('moved', { count: content.length }) });
  }

  async function deleteEmptyFolder(): Promise<void> {
    const question = { title: deleteTitle, message: t('folder.deleteEmptyMessage'), confirmLabel: t('common:delete') };
    if (await confirm({ ...question, isDestructive: true })) {
      await reportWrite(deleteFolder(folder.id, { kind: 'move', folderId: folder.parentId }));
    }
  }

  async function createChildFolder(name: string): Promise<void> {
    await updateFolder(folder.id, { isExpanded: true });
    await createFolder(name, folder.id);
  }

  const actions: SheetAction[] = [
    {
      label: t('newWaypoint'),
      icon: 'map-marker-plus-outline',
      onPress: () => navigation.navigate('WaypointEditor', { folderId: folder.id }),
    },
    { label: t('folder.new'), icon: 'folder-plus-outline', onPress: () => setOpenSheet('newChild') },
    {
      label: t('list.selectAll'),
      icon: 'select-all',
      isDisabled: listedContent.length === 0,
      onPress: () => onSelect(listedContent),
    },
    exportAction,
    { label: t('common:rename'), icon: 'pencil-outline', onPress: () => setOpenSheet('rename') },
    { label: t('moveToFolder'), icon: 'folder-move-outline', onPress: () => setOpenSheet('newParent') },
    {
      label: t('common:delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: content.length === 0 ? deleteEmptyFolder : () => setOpenSheet('deleteChoice'),
    },
  ];
  const deleteChoices: SheetAction[] = [
    {
      label: t('folder.moveWaypoints'),
      icon: 'folder-move-outline',
      onPress: () => setOpenSheet('contentDestination'),
    },
    {
      label: t('folder.deleteWaypoints'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => deleteWithContent({ kind: 'delete' }),
    },
  ];

  return (
    <>
      <ActionSheet isVisible={isVisible} title={folder.name} actions={actions} onClose={onClose} />
      <NamePromptSheet {...getSheetProps('newChild')} title={t('folder.new')} onSubmit={createChildFolder} />
      <NamePromptSheet
        {...getSheetProps('rename')}
        title={t('common:rename')}
        initialName={folder.name}
        onSubmit={(name) => updateFolder(folder.id, { name })}
      />
      <FolderPickerSheet
        {...getSheetProps('newParent')}
        title={t('moveToFolder')}
        selectedId={folder.parentId}
        excludedId={folder.id}
        onPick={(parentId) => reportWrite(updateFolder(folder.id, { parentId }))}
      />
      <ActionSheet
        {...getSheetProps('deleteChoice')}
        title={deleteTitle}
        message={t('folder.deleteMessage', { count: content.length })}
        actions={deleteChoices}
      />
      <FolderPickerSheet
        {...getSheetProps('contentDestination')}
        title={t('folder.moveWaypoints')}
        excludedId={folder.id}
        onPick={(folderId) => deleteWithContent({ kind: 'move', folderId })}
      />
      {exportSheet}
    </>
  );
}
