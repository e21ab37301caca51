import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { applyStopEdit, MIN_STOP_COUNT, reverseStops, type ResolvedStop, type Route } from '../../lib/routes';
import { useStores } from '../../store/StoresContext';
import { useSnackbar, type SheetAction } from '../../ui';
import { useExportAction } from '../interchange/useExportAction';
import { useReportedWrite } from '../waypoints/useReportedWrite';

/** Render `actionSheets` in the calling screen. */
type RouteActions = { actions: SheetAction[]; actionSheets: ReactElement | null };

/** The menu of the detail screen. */
export function useRouteActions(route: Route, stops: readonly ResolvedStop[]): RouteActions {
  const { t } = useTranslation(['routes', 'waypoints', 'common']);
  const navigation = useNavigation();
  const { saveRoute, deleteRoute } = useStores().routes.getState();
  const showSnackbar = useSnackbar();
  const reportWrite = useReportedWrite();
  const { exportAction, exportSheet } = useExportAction({ routes: [route] }, route.name);

  async function restoreRoute(): Promise<void> {
    try {
      await saveRoute(route);
    } catch {
      showSnackbar({ message: t('waypoints:undoFailed'), tone: 'error', onUndo: restoreRoute });
    }
  }

  async function handleReverse(): Promise<void> {
    const edit = { storedStops: route.stops, initialStops: stops, editedStops: reverseStops(stops) };
    const isSaved = await reportWrite(saveRoute({ ...route, stops: applyStopEdit(edit) }));
    if (isSaved) showSnackbar({ message: t('reversed'), onUndo: restoreRoute });
  }

  async function handleDelete(): Promise<void> {
    if (!(await reportWrite(deleteRoute(route.id)))) return;
    navigation.goBack();
    showSnackbar({ message: t('waypoints:deletedNamed', { name: route.name }), onUndo: restoreRoute });
  }

  const legActions: SheetAction[] = [
    { label: t('reverse'), icon: 'swap-vertical', onPress: handleReverse },
    exportAction,
  ];
  const actions: SheetAction[] = [
    ...(stops.length >= MIN_STOP_COUNT ? legActions : []),
    { label: t('common:delete'), icon: 'trash-can-outline', isDestructive: true, onPress: handleDelete },
  ];
  return { actions, actionSheets: exportSheet };
}
