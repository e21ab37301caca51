import type { NavigatorScreenParams } from '@react-navigation/native';

import type { PrecisionDigits } from '../lib/coordinates/types';
import type { Position } from '../lib/geodesy/types';
import type { MapBounds } from '../lib/map/types';
import type { AboutParamList } from './routes/aboutRoutes';
import type { AssistantParamList } from './routes/assistantRoutes';
import type { InterchangeParamList } from './routes/interchangeRoutes';
import type { PositionParamList } from './routes/positionRoutes';
import type { RegionParamList } from './routes/regionRoutes';
import type { RouteParamList } from './routes/routeRoutes';
import type { ScanParamList } from './routes/scanRoutes';
import type { SettingsParamList } from './routes/settingsRoutes';
import type { TeamParamList } from './routes/teamRoutes';
import type { ToolParamList } from './routes/toolRoutes';
import type { TrackParamList } from './routes/trackRoutes';
import type { WaypointParamList } from './routes/waypointRoutes';

/** The first screen of each tab. */
export type HomeParamList = {
  Map: { position?: Position; name?: string; precisionDigits?: PrecisionDigits; bounds?: MapBounds } | undefined;
  Position: { isMarkRequested?: boolean } | undefined;
  Compass: undefined;
  Convert: { text: string; datumId?: string } | undefined;
  More: undefined;
};

export type HomeName = keyof HomeParamList;

/** The screens that open on top of another one. */
export type DetailParamList = AboutParamList &
  AssistantParamList &
  InterchangeParamList &
  PositionParamList &
  RegionParamList &
  RouteParamList &
  ScanParamList &
  SettingsParamList &
  TeamParamList &
  ToolParamList &
  TrackParamList &
  WaypointParamList;

export type TabParamList = { [Name in HomeName as `${Name}Tab`]: NavigatorScreenParams<HomeParamList> };

export type RootStackParamList = DetailParamList & { Tabs: NavigatorScreenParams<TabParamList> | undefined };

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation declares this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Merges into React Navigation's interface.
    interface RootParamList extends RootStackParamList {}
  }
}
