import { PhotoViewerScreen } from '../../screens/PhotoViewerScreen';
import { WaypointDetailScreen } from '../../screens/WaypointDetailScreen';
import { WaypointEditorScreen } from '../../screens/WaypointEditorScreen';
import { WaypointLayersScreen } from '../../screens/WaypointLayersScreen';
import { WaypointsScreen } from '../../screens/WaypointsScreen';
import type { RouteDefinitions } from '../routeDefinition';

export type WaypointParamList = {
  Waypoints: undefined;
  WaypointDetail: { waypointId: string };
  /** Without `waypointId`, creates a waypoint in `folderId`. */
  WaypointEditor: { waypointId?: string; folderId?: string };
  WaypointLayers: undefined;
  PhotoViewer: { uris: string[]; initialIndex: number };
};

export const waypointRoutes: RouteDefinitions<WaypointParamList> = {
  Waypoints: { getComponent: () => WaypointsScreen },
  WaypointDetail: { getComponent: () => WaypointDetailScreen },
  WaypointEditor: { getComponent: () => WaypointEditorScreen, isFullScreen: true },
  WaypointLayers: { getComponent: () => WaypointLayersScreen },
  PhotoViewer: { getComponent: () => PhotoViewerScreen, isFullScreen: true },
};
