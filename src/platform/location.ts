import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { Fix } from '../lib/location/fix';
import type { LocationAccess } from '../lib/location/locationStatus';
import type { LocationService } from '../services/location';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1_000,
  distanceInterval: 0,
  // Android's dialog asks for network location, and declining it would fail the watch. Satellites are enough.
  mayShowUserSettingsDialog: false,
};

const getPositive = (value: number | null): number | null => (value !== null && value > 0 ? value : null);
const getNonNegative = (value: number | null): number | null => (value !== null && value >= 0 ? value : null);

/**
 * Translates a location of expo-location, or returns null for an invalid one. iOS marks a missing value with a
 * negative number and Android with 0. `altitude` is above sea level on iOS and above the ellipsoid on Android.
 */
export function toFix({ coords, timestamp }: Location.LocationObject, platform = Platform.OS): Fix | null {
  const accuracyM = getPositive(coords.accuracy);
  if (accuracyM === null) return null;

  const isIos = platform === 'ios';
  const altitudeAccuracyM = getPositive(coords.altitudeAccuracy);
  const hasAltitude = altitudeAccuracyM !== null || (!isIos && coords.altitude !== 0);
  return {
    position: { latitude: coords.latitude, longitude: coords.longitude },
    timeMs: Math.round(timestamp),
    accuracyM,
    altitude:
      hasAltitude && coords.altitude !== null
        ? { heightM: coords.altitude, reference: isIos ? 'seaLevel' : 'ellipsoid' }
        : null,
    altitudeAccuracyM,
    speedMps: getNonNegative(coords.speed),
    courseDeg: isIos ? getNonNegative(coords.heading) : getPositive(coords.heading),
  };
}

export function toAccess(permission: Location.LocationPermissionResponse, hasServicesEnabled: boolean): LocationAccess {
  // iOS reports the permission as denied while the device's switch is off.
  if (!hasServicesEnabled) return 'servicesOff';
  if (!permission.granted) return permission.canAskAgain ? 'notAsked' : 'denied';
  const isApproximate = permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'precise';
}

export function createLocationService(): LocationService {
  return {
    getAccess: async () =>
      toAccess(await Location.getForegroundPermissionsAsync(), await Location.hasServicesEnabledAsync()),
    requestAccess: async () =>
      toAccess(await Location.requestForegroundPermissionsAsync(), await Location.hasServicesEnabledAsync()),
    watchFixes: (onFix, onError) => {
      const reportLocation = (location: Location.LocationObject): void => {
        const fix = toFix(location);
        if (fix) onFix(fix);
      };
      const subscription = Location.watchPositionAsync(WATCH_OPTIONS, reportLocation, onError).catch(onError);
      return () => void subscription.then((started) => started?.remove());
    },
  };
}
