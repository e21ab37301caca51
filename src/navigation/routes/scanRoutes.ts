import type { RouteDefinitions } from '../routeDefinition';

export type ScanParamList = Record<never, undefined>;

export const scanRoutes: RouteDefinitions<ScanParamList> = {};
