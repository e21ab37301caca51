import { useEffect } from 'react';

import { MIN_ZOOM } from '../../lib/map/viewport';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../store/StoresContext';
import type { MapController } from './mapController';

/** Stores the camera for the next launch whenever the app leaves the foreground. */
export function useSaveCamera(controller: MapController): void {
  const { appState } = useServices();
  const { map } = useStores();
  useEffect(
    () =>
      appState.subscribe((isInForeground) => {
        const { center, zoom } = controller.store.getState().viewport;
        // The view of the whole world is the default, and would hide the better fallback to a waypoint.
        if (isInForeground || zoom <= MIN_ZOOM) return;
        // After a failed write, the next launch opens on the camera stored before.
        map
          .getState()
          .saveCamera({ center, zoom })
          .catch(() => undefined);
      }),
    [appState, controller, map],
  );
}
