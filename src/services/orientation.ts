import type { OrientationReading } from '../lib/orientation/orientationReading';

export type OrientationService = {
  /**
   * Reports about 30 readings a second, or calls `onUnavailable` on a device that cannot find north.
   * Returns the function that stops the sensors.
   */
  watchOrientation: (onReading: (reading: OrientationReading) => void, onUnavailable: () => void) => () => void;
};
