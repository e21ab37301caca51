import { createAttitude } from '../../../src/lib/orientation/attitude';
import type { OrientationService } from '../../../src/services/orientation';
import { simulator } from '../simulator/simulator';

const READING_INTERVAL_MS = 50;

export function createOrientationStandIn(): OrientationService {
  return {
    watchOrientation: (onReading, onUnavailable) => {
      const timer = setInterval(() => {
        const { headingAccuracy, headingDeg, pitchDeg, rollDeg } = simulator.getState();
        if (headingAccuracy === 'unavailable') return onUnavailable();
        const attitude = createAttitude({ headingDeg, pitchDeg, rollDeg });
        onReading({ attitude, magneticFieldUt: null, isAccuracyLow: headingAccuracy === 'low' });
      }, READING_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
