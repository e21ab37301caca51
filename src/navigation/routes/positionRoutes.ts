import { AveragingScreen } from '../../screens/AveragingScreen';
import type { RouteDefinitions } from '../routeDefinition';

export type PositionParamList = { Averaging: undefined };

export const positionRoutes: RouteDefinitions<PositionParamList> = {
  Averaging: { getComponent: () => AveragingScreen, isFullScreen: true },
};
