import { createFormatters, type Formatters } from '../../i18n/formatters';
import type { GuidanceReading } from '../../lib/guidance/types';
import { getLocationStatus } from '../../lib/location/locationStatus';
import type { StoreDependencies } from '../dependencies';
import type { GuidanceStore } from '../guidanceStore';
import type { LocationStore } from '../locationStore';
import { getFormatOptions, type ReferenceSystemStore } from '../referenceSystemStore';
import type { SettingsStore } from '../settingsStore';
import type { TrackStore } from '../trackStore';
import type { WaypointStore } from '../waypointStore';

export type BackgroundDependencies = Pick<
  StoreDependencies,
  'appState' | 'backgroundLocation' | 'clock' | 'haptics' | 'i18n' | 'notifications' | 'speech'
> & {
  guidance: GuidanceStore;
  locationStore: LocationStore;
  referenceSystems: ReferenceSystemStore;
  settings: SettingsStore;
  tracks: TrackStore;
  waypoints: WaypointStore;
};

export function getCurrentFormatters(dependencies: BackgroundDependencies): Formatters {
  const { i18n, settings, clock } = dependencies;
  const formatOptions = getFormatOptions(dependencies);
  return createFormatters({ i18n, settings: settings.getState().settings, formatOptions, getNowMs: clock.getNowMs });
}

/** Null while the fix is stale or approximate: speech and notifications cannot qualify a figure as the screen does. */
export function getFreshReading({ guidance, locationStore, clock }: BackgroundDependencies): GuidanceReading | null {
  const isFresh = getLocationStatus(locationStore.getState(), clock.getNowMs()) === 'fresh';
  return isFresh ? guidance.getState().reading : null;
}
