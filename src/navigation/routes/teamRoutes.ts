import type { RouteDefinitions } from '../routeDefinition';

export type TeamParamList = Record<never, undefined>;

export const teamRoutes: RouteDefinitions<TeamParamList> = {};
