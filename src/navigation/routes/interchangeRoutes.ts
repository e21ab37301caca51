import type { RouteDefinitions } from '../routeDefinition';

export type InterchangeParamList = Record<never, undefined>;

export const interchangeRoutes: RouteDefinitions<InterchangeParamList> = {};
