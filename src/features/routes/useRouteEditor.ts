import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { applyStopEdit, MIN_STOP_COUNT, toRouteStops, type Route, type RouteStop } from '../../lib/routes';
import { findNameError, getNextWaypointName } from '../../lib/waypoints';
import { navigationRef } from '../../navigation/navigationRef';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../store/StoresContext';
import { useSnackbar } from '../../ui';
import { useLeaveGuard } from '../editing/useLeaveGuard';
import { useNameError } from '../waypoints/useNameError';
import { useStopList, type StopList } from './useStopList';

export type RouteEditor = StopList & {
  name: string;
  nameError: string | undefined;
  setName: (name: string) => void;
  isSaving: boolean;
  /** Closes the screen after a successful save, and opens a new route. */
  saveRoute: () => Promise<void>;
};

/** Edits `route`, or creates one from `waypointIds`. Nothing is stored before the save. */
export function useRouteEditor(route: Route | undefined, waypointIds: readonly string[] = []): RouteEditor {
  const { t } = useTranslation(['routes', 'waypoints', 'common']);
  const { haptics } = useServices();
  const { routes } = useStores();
  const showSnackbar = useSnackbar();
  const stopList = useStopList(route?.stops ?? waypointIds.map((waypointId) => ({ waypointId, shape: null })));
  const [initialName] = useState(
    () => route?.name ?? getNextWaypointName(routes.getState().routes, t('defaultNamePrefix')),
  );
  const [name, setName] = useState(initialName);
  const [status, setStatus] = useState<'editing' | 'refused' | 'saving'>('editing');
  const nameError = useNameError(name, status === 'refused');
  const { stops, initialStops, areStopsEdited } = stopList;
  const isSaving = status === 'saving';
  const { closeScreen } = useLeaveGuard({ isEdited: areStopsEdited || name !== initialName, isSaving });

  function buildRouteStops(): RouteStop[] {
    if (!route) return toRouteStops(stops);
    return areStopsEdited ? applyStopEdit({ storedStops: route.stops, initialStops, editedStops: stops }) : route.stops;
  }

  async function saveRoute(): Promise<void> {
    if (findNameError(name) !== null || stops.length < MIN_STOP_COUNT) {
      setStatus('refused');
      showSnackbar({ message: findNameError(name) ? t('waypoints:checkFields') : t('editor.hint'), tone: 'error' });
      return;
    }
    setStatus('saving');
    const draft = { ...route, name, stops: buildRouteStops() };
    const newWaypoints = new Set(stops.filter((stop) => stop.isNew).map((stop) => stop.waypoint));
    try {
      const { id: routeId } = await routes.getState().saveRoute(draft, [...newWaypoints]);
      haptics.playTick();
      // The editor covers the tabs, so its own navigator would open the route without the tab bar.
      closeScreen(route ? undefined : () => navigationRef.navigate('RouteDetail', { routeId }));
    } catch {
      setStatus('editing');
      showSnackbar({ message: t('common:saveFailed'), tone: 'error' });
    }
  }

  return { ...stopList, name, nameError, setName, isSaving, saveRoute };
}
