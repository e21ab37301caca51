import { createAttitude, type EulerAngles } from '../../src/lib/orientation/attitude';
import type { OrientationReading } from '../../src/lib/orientation/orientationReading';

/** `headingDeg` is magnetic. */
type Pose = Partial<EulerAngles> & { isAccuracyLow?: boolean };

function createReading({ headingDeg = 0, pitchDeg = 0, rollDeg = 0, isAccuracyLow = false }: Pose): OrientationReading {
  return { attitude: createAttitude({ headingDeg, pitchDeg, rollDeg }), magneticFieldUt: null, isAccuracyLow };
}

/** Reports the pose when a watch starts, and again on `emitPose`. */
export function createFakeOrientation({ isAvailable = true, ...initialPose }: Pose & { isAvailable?: boolean } = {}) {
  const listeners = new Set<(reading: OrientationReading) => void>();
  let pose: Pose = initialPose;
  return {
    watchOrientation: (onReading: (reading: OrientationReading) => void, onUnavailable: () => void) => {
      if (isAvailable) {
        listeners.add(onReading);
        onReading(createReading(pose));
      } else {
        onUnavailable();
      }
      return () => void listeners.delete(onReading);
    },
    emitPose: (changes: Pose) => {
      pose = { ...pose, ...changes };
      listeners.forEach((listener) => listener(createReading(pose)));
    },
    getWatchCount: () => listeners.size,
  };
}
