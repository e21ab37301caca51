import type { MapCamera } from '../../lib/map/types';
import { RegionDetailScreen } from '../../screens/RegionDetailScreen';
import { RegionPickerScreen } from '../../screens/RegionPickerScreen';
import { RegionsScreen } from '../../screens/RegionsScreen';
import { TileServerScreen } from '../../screens/TileServerScreen';
import type { RouteDefinitions } from '../routeDefinition';

export type RegionParamList = {
  Regions: undefined;
  RegionDetail: { regionId: string };
  /** Without `camera`, it opens on the user's position. */
  RegionPicker: { camera?: MapCamera; isOpenedFromList?: boolean };
  TileServer: undefined;
};

export const regionRoutes: RouteDefinitions<RegionParamList> = {
  Regions: { getComponent: () => RegionsScreen },
  RegionDetail: { getComponent: () => RegionDetailScreen },
  RegionPicker: { getComponent: () => RegionPickerScreen, isFullScreen: true },
  TileServer: { getComponent: () => TileServerScreen, isFullScreen: true },
};
