import { useTranslation } from 'react-i18next';

import { findBrokenRoutes } from '../../lib/routes';
import type { Waypoint } from '../../lib/waypoints';
import { useStores } from '../../store/StoresContext';
import { useSnackbar } from '../../ui';
import { useReportedWrite } from './useReportedWrite';

type WaypointDeletion = {
  /** Deletes and reports. Resolves to whether the waypoints were deleted. */
  deleteWaypoints: (waypoints: readonly Waypoint[]) => Promise<boolean>;
  /** Tells the user that `waypoints` were deleted, and warns of routes left without a leg. Every deletion is reported here. */
  reportDeletion: (waypoints: readonly Waypoint[], onUndo?: () => void) => void;
};

export function useDeleteWaypoints(): WaypointDeletion {
  const { t } = useTranslation(['waypoints', 'routes', 'team']);
  const stores = useStores();
  const showSnackbar = useSnackbar();
  const reportWrite = useReportedWrite();

  function describeDeletion(waypoints: readonly Waypoint[]): string {
    const isShared = waypoints.some(({ teamId }) => teamId !== null);
    return waypoints.length === 1
      ? t(isShared ? 'team:deletions.ownNamed' : 'deletedNamed', { name: waypoints[0].name })
      : t(isShared ? 'team:deletions.own' : 'deleted', { count: waypoints.length });
  }

  const reportDeletion: WaypointDeletion['reportDeletion'] = (waypoints, onUndo) => {
    const deletion = describeDeletion(waypoints);
    const brokenRoutes = findBrokenRoutes(
      stores.routes.getState().routes,
      new Set(waypoints.map((waypoint) => waypoint.id)),
      stores.waypoints.getState().waypointsById,
    );
    const warning =
      brokenRoutes.length === 1
        ? t('routes:brokenNamed', { deletion, name: brokenRoutes[0].name })
        : t('routes:broken', { deletion, count: brokenRoutes.length });
    showSnackbar({ message: brokenRoutes.length === 0 ? deletion : warning, onUndo });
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
