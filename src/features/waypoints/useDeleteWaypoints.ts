import { useTranslation } from 'react-i18next';

import type { Waypoint } from '../../lib/waypoints';
import { useStores } from '../../store/StoresContext';
import { useSnackbar } from '../../ui';
import { useReportedWrite } from './useReportedWrite';

type WaypointDeletion = {
  /** Deletes and reports. Resolves to whether the waypoints were deleted. */
  deleteWaypoints: (waypoints: readonly Waypoint[]) => Promise<boolean>;
  /** Tells the user that `waypoints` were deleted. Every deletion is reported here. */
  reportDeletion: (waypoints: readonly Waypoint[], onUndo?: () => void) => void;
};

export function useDeleteWaypoints(): WaypointDeletion {
  const { t } = useTranslation('waypoints');
  const stores = useStores();
  const showSnackbar = useSnackbar();
  const reportWrite = useReportedWrite();

  const reportDeletion: WaypointDeletion['reportDeletion'] = (waypoints, onUndo) => {
    const message =
      waypoints.length === 1
        ? t('deletedNamed', { name: waypoints[0].name })
        : t('deleted', { count: waypoints.length });
    showSnackbar({ message, onUndo });
  };

  async function restoreWaypoints(ids: readonly string[]): Promise<void> {
    try {
      await stores.waypoints.getState().restoreWaypoints(ids);
    } catch {
      showSnackbar({ message: t('undoFailed'), tone: 'error', onUndo: () => void restoreWaypoints(ids) });
    }
  }

  async function deleteWaypoints(waypoints: readonly Waypoint[]): Promise<boolean> {
    const ids = waypoints.map((waypoint) => waypoint.id);
    const isDeleted = await reportWrite(stores.waypoints.getState().deleteWaypoints(ids));
    if (isDeleted) reportDeletion(waypoints, () => void restoreWaypoints(ids));
    return isDeleted;
  }

  return { deleteWaypoints, reportDeletion };
}
