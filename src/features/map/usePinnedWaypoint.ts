import type { Waypoint } from '../../lib/waypoints';
import { useAppStore } from '../../store/StoresContext';
import type { MapPin } from './useMapFocus';

/** The stored waypoint at exactly the pin's position, as when a waypoint is shown on the map or the pin was saved. */
export function usePinnedWaypoint(pin: MapPin | null): Waypoint | undefined {
  return useAppStore('waypoints', ({ waypoints }) => {
    if (!pin) return undefined;
    const { latitude, longitude } = pin.position;
    const candidates = waypoints.filter(
      ({ position }) => position.latitude === latitude && position.longitude === longitude,
    );
    return candidates.find(({ name }) => name === pin.name) ?? candidates[0];
  });
}
