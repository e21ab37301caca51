import type { RouteDefinitions } from '../routeDefinition';

export type RegionParamList = Record<never, undefined>;

export const regionRoutes: RouteDefinitions<RegionParamList> = {};
