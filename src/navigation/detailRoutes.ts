import type { RouteDefinitions } from './routeDefinition';
import { aboutRoutes } from './routes/aboutRoutes';
import { assistantRoutes } from './routes/assistantRoutes';
import { interchangeRoutes } from './routes/interchangeRoutes';
import { positionRoutes } from './routes/positionRoutes';
import { regionRoutes } from './routes/regionRoutes';
import { routeRoutes } from './routes/routeRoutes';
import { scanRoutes } from './routes/scanRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { teamRoutes } from './routes/teamRoutes';
import { toolRoutes } from './routes/toolRoutes';
import { trackRoutes } from './routes/trackRoutes';
import { waypointRoutes } from './routes/waypointRoutes';
import type { DetailParamList } from './routeTypes';

export const DETAIL_ROUTES: RouteDefinitions<DetailParamList> = {
  ...aboutRoutes,
  ...assistantRoutes,
  ...interchangeRoutes,
  ...positionRoutes,
  ...regionRoutes,
  ...routeRoutes,
  ...scanRoutes,
  ...settingsRoutes,
  ...teamRoutes,
  ...toolRoutes,
  ...trackRoutes,
  ...waypointRoutes,
};
