import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Position } from '../../lib/geodesy';
import type { Fix } from '../../lib/location/fix';
import { getLocationStatus, type LocationStatus } from '../../lib/location/locationStatus';
import { useAppStore, useStores } from '../../store/StoresContext';
import { useClockValue } from '../time/useClockValue';

/** Runs the receiver while the calling screen is focused. */
export function useLocationWatch(isEnabled = true): void {
  const { location } = useStores();
  useFocusEffect(
    useCallback(() => (isEnabled ? location.getState().startWatching() : undefined), [location, isEnabled]),
  );
}

/** The latest fix, which may be stale. Re-renders the caller on each fix, so call it in a small component. */
export function useFix(): Fix | null {
  useLocationWatch();
  return useAppStore('location', (state) => state.fix);
}

/** The user's position in steps of at least 10 m and 5 s. Pass `isWatching: false` to leave the receiver off. */
export function useReferencePosition({ isWatching = true } = {}): Position | null {
  useLocationWatch(isWatching);
  return useAppStore('location', (state) => state.referencePosition);
}

/** Re-renders the caller only when the status changes, also when that is through the passing of time. */
export function useLocationStatus(): LocationStatus {
  const { location } = useStores();
  useLocationWatch();
  return useClockValue((nowMs) => getLocationStatus(location.getState(), nowMs), location.subscribe);
}
