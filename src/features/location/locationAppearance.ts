import type { LocationStatus } from '../../lib/location/locationStatus';
import type { IconName } from '../../ui';

export const LOCATION_ICONS: Record<Exclude<LocationStatus, 'fresh'>, IconName> = {
  notAsked: 'crosshairs-gps',
  denied: 'crosshairs-off',
  servicesOff: 'crosshairs-off',
  searching: 'satellite-variant',
  approximate: 'map-marker-radius-outline',
  stale: 'clock-alert-outline',
};
