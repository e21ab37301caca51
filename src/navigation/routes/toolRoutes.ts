import type { RouteDefinitions } from '../routeDefinition';

export type ToolParamList = Record<never, undefined>;

export const toolRoutes: RouteDefinitions<ToolParamList> = {};
