import type { RouteDefinitions } from '../routeDefinition';

export type TrackParamList = Record<never, undefined>;

export const trackRoutes: RouteDefinitions<TrackParamList> = {};
