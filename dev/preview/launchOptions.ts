import type { Settings } from '../../src/lib/settings';
import type { SimulatorState } from './simulator/simulator';

/** The initial state of a new installation. Browser tests pass it as JSON in the `launch` query parameter. */
export type LaunchOptions = {
  simulator?: Partial<SimulatorState>;
  settings?: Partial<Settings>;
  /** Shows the welcome page. */
  isFirstLaunch?: boolean;
  /** See deferMapView.tsx. */
  isMapDeferred?: boolean;
};

/** Reads the options and removes them from the address, so that a reload keeps the app's data. */
export function consumeLaunchOptions(): LaunchOptions | null {
  const url = new URL(location.href);
  const json = url.searchParams.get('launch');
  url.searchParams.delete('launch');
  history.replaceState(null, '', url);
  return json === null ? null : JSON.parse(json);
}
