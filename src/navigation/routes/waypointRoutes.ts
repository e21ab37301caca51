import type { RouteDefinitions } from '../routeDefinition';

export type WaypointParamList = Record<never, undefined>;

export const waypointRoutes: RouteDefinitions<WaypointParamList> = {};
