import type { RouteDefinitions } from '../routeDefinition';

export type AssistantParamList = Record<never, undefined>;

export const assistantRoutes: RouteDefinitions<AssistantParamList> = {};
