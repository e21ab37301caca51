import type { Fix } from '../../src/lib/location/fix';
import type { LocationAccess } from '../../src/lib/location/locationStatus';
import { createFakeClock } from './device';

/** Pen y Fan, 30U VC 69933 48228. */
export const FAKE_POSITION = { latitude: 51.8840165, longitude: -3.4368374 };

export function createFix(overrides: Partial<Fix> = {}): Fix {
  return {
    position: FAKE_POSITION,
    timeMs: createFakeClock().getNowMs(),
    accuracyM: 4,
    altitude: { heightM: 886, reference: 'seaLevel' },
    altitudeAccuracyM: 6,
    speedMps: null,
    courseDeg: null,
    ...overrides,
  };
}

type FakeLocationOptions = {
  access?: LocationAccess;
  /** The user's answer to the permission dialog. */
  requestedAccess?: LocationAccess;
  /** Reported when a watch starts. Null leaves the receiver searching. */
  fix?: Partial<Fix> | null;
  /** Stamps the fixes. */
  clock?: { getNowMs: () => number };
};

export function createFakeLocation({
  access = 'precise',
  requestedAccess = 'precise',
  fix = {},
  clock = createFakeClock(),
}: FakeLocationOptions = {}) {
  const watches = new Set<{ onFix: (fix: Fix) => void; onError: () => void }>();
  const stampFix = (overrides: Partial<Fix>) => createFix({ timeMs: clock.getNowMs(), ...overrides });
  return {
    getAccess: async (): Promise<LocationAccess> => access,
    requestAccess: jest.fn(async (): Promise<LocationAccess> =>
      access === 'notAsked' ? (access = requestedAccess) : access,
    ),
    watchFixes: (onFix: (fix: Fix) => void, onError: () => void) => {
      const watch = { onFix, onError };
      watches.add(watch);
      if (fix) onFix(stampFix(fix));
      return () => void watches.delete(watch);
    },
    /** Reports a fix to the running watches; later watches start from it. */
    emitFix: (overrides: Partial<Fix> = {}) => {
      fix = overrides;
      [...watches].forEach(({ onFix }) => onFix(stampFix(overrides)));
    },
    emitError: () => [...watches].forEach(({ onError }) => onError()),
    setAccess: (value: LocationAccess) => void (access = value),
    getWatchCount: () => watches.size,
  };
}
