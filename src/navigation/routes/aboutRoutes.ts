import { AboutScreen } from '../../screens/AboutScreen';
import { LicensesScreen } from '../../screens/LicensesScreen';
import type { RouteDefinitions } from '../routeDefinition';

export type AboutParamList = { About: undefined; Licenses: undefined };

export const aboutRoutes: RouteDefinitions<AboutParamList> = {
  About: { getComponent: () => AboutScreen },
  Licenses: { getComponent: () => LicensesScreen },
};
