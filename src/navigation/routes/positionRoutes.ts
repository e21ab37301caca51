import type { RouteDefinitions } from '../routeDefinition';

export type PositionParamList = Record<never, undefined>;

export const positionRoutes: RouteDefinitions<PositionParamList> = {};
