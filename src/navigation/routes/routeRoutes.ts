import { RouteDetailScreen } from '../../screens/RouteDetailScreen';
import { RouteEditorScreen } from '../../screens/RouteEditorScreen';
import { RoutesScreen } from '../../screens/RoutesScreen';
import type { RouteDefinitions } from '../routeDefinition';

export type RouteParamList = {
  Routes: undefined;
  RouteDetail: { routeId: string };
  /** Without `routeId`, creates a route that starts with `waypointIds`. */
  RouteEditor: { routeId?: string; waypointIds?: string[] };
};

export const routeRoutes: RouteDefinitions<RouteParamList> = {
  Routes: { getComponent: () => RoutesScreen },
  RouteDetail: { getComponent: () => RouteDetailScreen },
  RouteEditor: { getComponent: () => RouteEditorScreen, isFullScreen: true },
};
