import { computeDestination } from '../../../src/lib/geodesy';
import type { Fix } from '../../../src/lib/location/fix';
import type { LocationAccess } from '../../../src/lib/location/locationStatus';
import type { LocationService } from '../../../src/services/location';
import { getSimulatedNowMs, requestPermission, simulator, type SimulatorState } from '../simulator/simulator';

const FIX_INTERVAL_MS = 1_000;
const APPROXIMATE_ACCURACY_M = 3_000;
const APPROXIMATE_OFFSET_M = 1_200;

const ACCESS_BY_PERMISSION: Record<SimulatorState['locationPermission'], LocationAccess> = {
  undetermined: 'notAsked',
  denied: 'denied',
  blocked: 'denied',
  approximate: 'approximate',
  granted: 'precise',
};

function getSimulatedAccess(): LocationAccess {
  const { gps, locationPermission } = simulator.getState();
  return gps === 'off' ? 'servicesOff' : ACCESS_BY_PERMISSION[locationPermission];
}

/** The fix that the simulated receiver reports now, or null without reception or permission. */
function getSimulatedFix(): Fix | null {
  const { gps, locationPermission, position, accuracyM, altitudeM, speedMps, courseDeg } = simulator.getState();
  if (gps !== 'on') return null;

  const timeMs = getSimulatedNowMs();
  if (locationPermission === 'approximate') {
    return {
      position: computeDestination(position, 60, APPROXIMATE_OFFSET_M),
      timeMs,
      accuracyM: APPROXIMATE_ACCURACY_M,
      altitude: null,
      altitudeAccuracyM: null,
      speedMps: null,
      courseDeg: null,
    };
  }
  if (locationPermission !== 'granted') return null;
  return {
    position,
    timeMs,
    accuracyM,
    altitude: { heightM: altitudeM, reference: 'seaLevel' },
    altitudeAccuracyM: accuracyM * 1.5,
    speedMps,
    courseDeg: speedMps > 0 ? courseDeg : null,
  };
}

/** Reports a fix once a second, and at once when the simulated position changes. */
export function watchSimulatedFixes(onFix: (fix: Fix) => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function reportFix(): void {
    clearTimeout(timer);
    timer = setTimeout(reportFix, FIX_INTERVAL_MS);
    const fix = getSimulatedFix();
    if (fix) onFix(fix);
  }
  timer = setTimeout(reportFix, 0);
  const unsubscribe = simulator.subscribe((state, previous) => {
    if (state.position !== previous.position || state.accuracyM !== previous.accuracyM) reportFix();
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

export function createLocationStandIn(): LocationService {
  return {
    getAccess: async () => getSimulatedAccess(),
    requestAccess: async () => {
      requestPermission('locationPermission');
      return getSimulatedAccess();
    },
    watchFixes: (onFix, onError) => {
      const stopFixes = watchSimulatedFixes(onFix);
      const unsubscribe = simulator.subscribe((state, previous) => {
        if (state.locationPermission !== previous.locationPermission || state.gps === 'off') onError();
      });
      return () => {
        stopFixes();
        unsubscribe();
      };
    },
  };
}
