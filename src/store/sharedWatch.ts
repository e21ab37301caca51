import type { AppStateService } from '../services/appState';

/**
 * Shares one sensor among its users. `start` runs, and returns the function that stops the sensor, while there is
 * at least one user and the app is in the foreground. The result adds a user and returns the function that removes it.
 */
export function createSharedWatch(appState: AppStateService, start: () => () => void): () => () => void {
  const users = new Set<symbol>();
  let stop: (() => void) | null = null;

  function updateSensor(): void {
    if (users.size > 0 && appState.isInForeground()) {
      stop ??= start();
    } else {
      stop?.();
      stop = null;
    }
  }
  appState.subscribe(updateSensor);

  return () => {
    const user = Symbol();
    users.add(user);
    updateSensor();
    return () => {
      users.delete(user);
      // When one screen hands over to the next, the sensor keeps running.
      void Promise.resolve().then(updateSensor);
    };
  };
}
