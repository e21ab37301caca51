import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Waypoint } from '../../lib/waypoints';
import { useStores } from '../../store/StoresContext';
import { useSnackbar, type SheetAction } from '../../ui';
import { useExportAction } from '../interchange/useExportAction';
import { useShowQrAction } from '../qr/useQrActions';
import { useTeamActions } from '../team/useTeamActions';
import { useTextActions } from '../textActions/useTextActions';
import { FolderPickerSheet } from './FolderPickerSheet';
import { LayerPickerSheet } from './LayerPickerSheet';
import { useDeleteWaypoints } from './useDeleteWaypoints';
import { useReportedWrite } from './useReportedWrite';
import { useWaypointText } from './useWaypointText';

type WaypointActions = {
  /** The whole menu. */
  actions: SheetAction[];
  moveAction: SheetAction;
  deleteAction: SheetAction;
  /** Render it in the calling screen. */
  actionSheets: ReactElement;
};

type Callbacks = { onMoved?: () => void; onDeleted: () => void };
type DestinationField = 'folderId' | 'layerId';

/** The actions on the waypoint of the detail screen and on the selection of the list. */
export function useWaypointActions(waypoints: readonly Waypoint[], { onMoved, onDeleted }: Callbacks): WaypointActions {
  const { t } = useTranslation(['waypoints', 'routes', 'common']);
  const navigation = useNavigation();
  const stores = useStores();
  const showSnackbar = useSnackbar();
  const reportWrite = useReportedWrite();
  const { deleteWaypoints } = useDeleteWaypoints();
  const { shareText } = useTextActions();
  const getWaypointText = useWaypointText();
  const exportTitle = waypoints.length === 1 ? waypoints[0].name : t('title');
  const { exportAction, exportSheet } = useExportAction({ waypoints }, exportTitle);
  const createShowQrAction = useShowQrAction();
  const { teamActions, teamSheet } = useTeamActions(waypoints);
  const [pickedField, setPickedField] = useState<DestinationField | null>(null);

  async function moveWaypoints(field: DestinationField, destinationId: string | null): Promise<void> {
    const { updateWaypoints } = stores.waypoints.getState();
    const previousIds = new Map(waypoints.map((waypoint) => [waypoint.id, waypoint[field]]));
    const ids = [...previousIds.keys()];
    if (!(await reportWrite(updateWaypoints(ids, () => ({ [field]: destinationId }))))) return;
    showSnackbar({
      message: t('moved', { count: ids.length }),
      onUndo: () => void reportWrite(updateWaypoints(ids, ({ id }) => ({ [field]: previousIds.get(id) }))),
    });
    onMoved?.();
  }

  const moveAction: SheetAction = {
    label: t('moveToFolder'),
    icon: 'folder-move-outline',
    onPress: () => setPickedField('folderId'),
  };
  const deleteAction: SheetAction = {
    label: t('common:delete'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: async () => {
      if (await deleteWaypoints(waypoints)) onDeleted();
    },
  };
  const actions: SheetAction[] = [
    {
      label: t('routes:makeRoute'),
      icon: 'map-marker-path',
      onPress: () => navigation.navigate('RouteEditor', { waypointIds: waypoints.map((waypoint) => waypoint.id) }),
    },
    {
      label: t('shareAsText'),
      icon: 'share-variant-outline',
      onPress: () =>
        shareText(waypoints.map((waypoint) => `${waypoint.name}: ${getWaypointText(waypoint)}`).join('\n')),
    },
    exportAction,
    createShowQrAction(waypoints),
    ...teamActions,
    moveAction,
    { label: t('moveToLayer'), icon: 'layers-outline', onPress: () => setPickedField('layerId') },
    deleteAction,
  ];

  const onlyWaypoint = waypoints.length === 1 ? waypoints[0] : undefined;
  const actionSheets = (
    <>
      <FolderPickerSheet
        isVisible={pickedField === 'folderId'}
        title={t('moveToFolder')}
        selectedId={onlyWaypoint?.folderId}
        onPick={(folderId) => moveWaypoints('folderId', folderId)}
        onClose={() => setPickedField(null)}
      />
      <LayerPickerSheet
        isVisible={pickedField === 'layerId'}
        title={t('moveToLayer')}
        selectedId={onlyWaypoint?.layerId}
        onPick={(layerId) => moveWaypoints('layerId', layerId)}
        onClose={() => setPickedField(null)}
      />
      {exportSheet}
      {teamSheet}
    </>
  );
  return { actions, moveAction, deleteAction, actionSheets };
}
