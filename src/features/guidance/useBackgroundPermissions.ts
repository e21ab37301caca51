import { useCallback } from 'react';

import { ignoreError } from '../../lib/concurrency/ignoreError';
import { isAccessGranted, type LocationAccess } from '../../lib/location/locationStatus';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../store/StoresContext';

/** Returns a function that asks for location and then for notifications, and resolves to the location access. */
export function useBackgroundPermissions(): () => Promise<LocationAccess | null> {
  const { notifications } = useServices();
  const { location } = useStores();
  return useCallback(async () => {
    // A dialog that fails counts as a refusal, and the screens then show the state that results.
    await location.getState().refreshAccess();
    if (location.getState().access === 'notAsked') await location.getState().requestAccess().catch(ignoreError);
    const { access } = location.getState();
    if (isAccessGranted(access)) await notifications.requestPermission().catch(ignoreError);
    return access;
  }, [location, notifications]);
}
