import type { RouteDefinitions } from '../routeDefinition';

export type SettingsParamList = Record<never, undefined>;

export const settingsRoutes: RouteDefinitions<SettingsParamList> = {};
