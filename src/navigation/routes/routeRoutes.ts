import type { RouteDefinitions } from '../routeDefinition';

export type RouteParamList = Record<never, undefined>;

export const routeRoutes: RouteDefinitions<RouteParamList> = {};
