import { QrCodeScreen } from '../../screens/QrCodeScreen';
import { QrScanScreen } from '../../screens/QrScanScreen';
import { TeamDocumentScreen } from '../../screens/TeamDocumentScreen';
import { TeamScreen } from '../../screens/TeamScreen';
import { TeamsScreen } from '../../screens/TeamsScreen';
import type { ExternalDocument } from '../../services/documents';
import type { RouteDefinitions } from '../routeDefinition';

export type TeamParamList = {
  QrCode: { waypointIds: string[] };
  QrScan: undefined;
  Teams: undefined;
  Team: { teamId: string };
  TeamDocument: { document: ExternalDocument };
};

export const teamRoutes: RouteDefinitions<TeamParamList> = {
  QrCode: { getComponent: () => QrCodeScreen },
  QrScan: { getComponent: () => QrScanScreen, isFullScreen: true },
  Teams: { getComponent: () => TeamsScreen },
  Team: { getComponent: () => TeamScreen },
  TeamDocument: { getComponent: () => TeamDocumentScreen, isFullScreen: true },
};
