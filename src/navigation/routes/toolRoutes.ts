import { DeadReckoningScreen } from '../../screens/DeadReckoningScreen';
import { FinderScreen } from '../../screens/FinderScreen';
import { GalleryScreen } from '../../screens/GalleryScreen';
import { GridCameraScreen } from '../../screens/GridCameraScreen';
import { PhotoDetailScreen } from '../../screens/PhotoDetailScreen';
import { SunAndMoonScreen } from '../../screens/SunAndMoonScreen';
import { ToolsScreen } from '../../screens/ToolsScreen';
import type { RouteDefinitions } from '../routeDefinition';

export type ToolParamList = {
  Tools: undefined;
  SunAndMoon: undefined;
  DeadReckoning: undefined;
  GridCamera: undefined;
  Gallery: undefined;
  PhotoDetail: { photoId: string };
  Finder: undefined;
};

export const toolRoutes: RouteDefinitions<ToolParamList> = {
  Tools: { getComponent: () => ToolsScreen },
  SunAndMoon: { getComponent: () => SunAndMoonScreen },
  // A thumb that misses the tally button must not land on a tab.
  DeadReckoning: { getComponent: () => DeadReckoningScreen, isFullScreen: true },
  GridCamera: { getComponent: () => GridCameraScreen, isFullScreen: true },
  Gallery: { getComponent: () => GalleryScreen, isFullScreen: true },
  PhotoDetail: { getComponent: () => PhotoDetailScreen, isFullScreen: true },
  Finder: { getComponent: () => FinderScreen, isFullScreen: true },
};
