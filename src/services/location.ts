import type { Fix } from '../lib/location/fix';
import type { LocationAccess } from '../lib/location/locationStatus';

export type LocationService = {
  getAccess: () => Promise<LocationAccess>;
  /** Shows the system's permission dialog, if the system still offers it. */
  requestAccess: () => Promise<LocationAccess>;
  /**
   * Reports about one fix a second while the app is in the foreground. After `onError` no more fixes arrive.
   * Returns the function that stops the receiver.
   */
  watchFixes: (onFix: (fix: Fix) => void, onError: () => void) => () => void;
};
