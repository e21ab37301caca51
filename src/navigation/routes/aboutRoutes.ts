import type { RouteDefinitions } from '../routeDefinition';

export type AboutParamList = Record<never, undefined>;

export const aboutRoutes: RouteDefinitions<AboutParamList> = {};
