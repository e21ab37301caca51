import { ScanScreen } from '../../screens/ScanScreen';
import type { RouteDefinitions } from '../routeDefinition';

/** `standalone` leads to Convert or to saved waypoints. The others return to the screen that called `useScanner`. */
export type ScanMode = 'standalone' | 'pickOne' | 'pickMany';

export type ScanParamList = { Scan: { mode?: ScanMode; datumId?: string } | undefined };

export const scanRoutes: RouteDefinitions<ScanParamList> = {
  Scan: { getComponent: () => ScanScreen, isFullScreen: true },
};
