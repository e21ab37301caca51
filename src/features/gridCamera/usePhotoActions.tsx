import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateTimeGroup } from '../../lib/time/dateTimeGroup';
import type { Photo, Waypoint } from '../../lib/waypoints';
import { useServices } from '../../services/ServicesContext';
import { shareNewFile } from '../../store/shareNewFile';
import { useAppStore, useStores } from '../../store/StoresContext';
import { ActionSheet, type SheetAction, useConfirm, useSnackbar } from '../../ui';
import { useNewWaypointSheet } from '../waypoints/useNewWaypointSheet';
import { useReportedWrite } from '../waypoints/useReportedWrite';
import { WaypointPickerSheet } from '../waypoints/WaypointPickerSheet';

type PhotoActions = {
  waypoint: Waypoint | undefined;
  openAttachMenu: () => void;
  sharePhoto: () => Promise<void>;
  deletePhoto: () => Promise<void>;
  photoSheets: ReactElement;
};

export function usePhotoActions(photo: Photo): PhotoActions {
  const { t } = useTranslation(['gridCamera', 'tools', 'common']);
  const navigation = useNavigation();
  const { files, share } = useServices();
  const { photos } = useStores();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const reportWrite = useReportedWrite();
  const { openNewWaypoint, newWaypointSheet } = useNewWaypointSheet();
  const waypoint = useAppStore('waypoints', (state) => state.waypointsById.get(photo.waypointId ?? ''));
  const [openSheet, setOpenSheet] = useState<'menu' | 'waypoints' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function attachPhoto(waypointId: string | null): void {
    void reportWrite(photos.getState().attachPhoto(photo.id, waypointId));
  }

  async function sharePhoto(): Promise<void> {
    const extension = photo.filePath.split('.').at(-1);
    const file = {
      name: `${formatDateTimeGroup(photo.takenAt)}.${extension}`,
      mimeType: `image/${extension === 'jpg' ? 'jpeg' : extension}`,
      write: (uri: string) => files.copy(files.getDataUri(photo.filePath), uri),
    };
    try {
      await shareNewFile({ files, share }, file);
    } catch {
      showSnackbar({ message: t('common:actionFailed'), tone: 'error' });
    }
  }

  async function deletePhoto(): Promise<void> {
    const question = { title: t('deleteTitle'), message: t('deleteMessage'), confirmLabel: t('common:delete') };
    if (!(await confirm({ ...question, isDestructive: true }))) return;
    if (await reportWrite(photos.getState().savePhotos(photo.waypointId, { removedIds: [photo.id] })))
      navigation.goBack();
  }

  const { position } = photo;
  const menuActions: SheetAction[] = [
    { icon: 'map-marker-outline', label: t('tools:place.waypoint'), onPress: () => setOpenSheet('waypoints') },
  ];
  if (position) {
    const onPress = (): void => openNewWaypoint({ position }, ({ id }) => attachPhoto(id));
    menuActions.push({ icon: 'map-marker-plus-outline', label: t('newWaypoint'), onPress });
  }
  if (waypoint) {
    menuActions.push({
      icon: 'link-off',
      label: t('detach', { name: waypoint.name }),
      onPress: () => attachPhoto(null),
    });
  }

  const photoSheets = (
    <>
      <ActionSheet isVisible={openSheet === 'menu'} title={t('attach')} actions={menuActions} onClose={closeSheet} />
      <WaypointPickerSheet
        isVisible={openSheet === 'waypoints'}
        title={t('attach')}
        onPick={([{ id }]) => attachPhoto(id)}
        onClose={closeSheet}
      />
      {newWaypointSheet}
    </>
  );
  return { waypoint, openAttachMenu: () => setOpenSheet('menu'), sharePhoto, deletePhoto, photoSheets };
}
