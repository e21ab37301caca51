import type { LocationObjectCoords, LocationPermissionResponse } from 'expo-location';

import { getSeaLevelAltitudeM } from '../../src/lib/altitude/altitudes';
import { toAccess, toFix } from '../../src/platform/location';

function createLocation(coords: Partial<LocationObjectCoords>) {
  const defaults = {
    latitude: 50.63293,
    longitude: 3.0665,
    altitude: 22,
    accuracy: 4,
    altitudeAccuracy: 3,
    heading: 90,
    speed: 1,
  };
  return { coords: { ...defaults, ...coords }, timestamp: 1_800_000_000_000.4 };
}

describe('toFix', () => {
  it.each([
    ['android', 66.7],
    ['ios', 22.0],
  ] as const)('yields 22.0 m above sea level on %s, which reports %d m', (platform, altitude) => {
    expect(getSeaLevelAltitudeM(toFix(createLocation({ altitude }), platform)!)).toBeCloseTo(22.0, 1);
  });

  it("treats iOS's negative values as missing", () => {
    const fix = toFix(createLocation({ altitudeAccuracy: -1, heading: -1, speed: -1 }), 'ios');
    expect(fix).toMatchObject({ altitude: null, altitudeAccuracyM: null, courseDeg: null, speedMps: null });
  });

  it("treats Android's zeros as missing", () => {
    const fix = toFix(createLocation({ altitude: 0, altitudeAccuracy: 0, heading: 0 }), 'android');
    expect(fix).toMatchObject({ altitude: null, altitudeAccuracyM: null, courseDeg: null });
  });

  it('keeps an altitude without an accuracy, as before Android 8', () => {
    expect(toFix(createLocation({ altitudeAccuracy: null }), 'android')?.altitude?.heightM).toBe(22);
  });

  it('drops a location that iOS marks as invalid', () => {
    expect(toFix(createLocation({ accuracy: -1 }), 'ios')).toBeNull();
  });
});

describe('toAccess', () => {
  it.each([
    [{ granted: false, canAskAgain: true }, true, 'notAsked'],
    [{ granted: false, canAskAgain: false }, true, 'denied'],
    [{ granted: false, canAskAgain: false }, false, 'servicesOff'],
    [{ granted: true, android: { accuracy: 'coarse' } }, true, 'approximate'],
    [{ granted: true, ios: { scope: 'whenInUse', accuracy: 'reduced' } }, true, 'approximate'],
    [{ granted: true, android: { accuracy: 'fine' } }, true, 'precise'],
  ])('translates %j with services enabled %s to %s', (permission, hasServicesEnabled, expected) => {
    expect(toAccess(permission as LocationPermissionResponse, hasServicesEnabled)).toBe(expected);
  });
});
