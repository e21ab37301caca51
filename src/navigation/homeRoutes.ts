import { CompassScreen } from '../screens/CompassScreen';
import { ConvertScreen } from '../screens/ConvertScreen';
import { MapScreen } from '../screens/MapScreen';
import { MoreScreen } from '../screens/MoreScreen';
import { PositionScreen } from '../screens/PositionScreen';
import type { IconName } from '../ui';
import type { RouteDefinition } from './routeDefinition';
import type { HomeName } from './routeTypes';

export type HomeRoute = RouteDefinition & { name: HomeName; icon: IconName };

/** The tabs, in order. The app opens on the first. */
export const HOME_ROUTES: readonly HomeRoute[] = [
  { name: 'Map', icon: 'map-outline', getComponent: () => MapScreen },
  { name: 'Position', icon: 'crosshairs-gps', getComponent: () => PositionScreen },
  { name: 'Compass', icon: 'compass-outline', getComponent: () => CompassScreen },
  { name: 'Convert', icon: 'swap-horizontal', getComponent: () => ConvertScreen },
  { name: 'More', icon: 'dots-horizontal', getComponent: () => MoreScreen },
];
