import { ImportScreen } from '../../screens/ImportScreen';
import { InterchangeScreen } from '../../screens/InterchangeScreen';
import { RestoreScreen } from '../../screens/RestoreScreen';
import type { ExternalDocument } from '../../services/documents';
import type { RouteDefinitions } from '../routeDefinition';

export type InterchangeParamList = {
  Interchange: undefined;
  Import: { document: ExternalDocument };
  Restore: { document: ExternalDocument };
};

export const interchangeRoutes: RouteDefinitions<InterchangeParamList> = {
  Interchange: { getComponent: () => InterchangeScreen },
  Import: { getComponent: () => ImportScreen },
  Restore: { getComponent: () => RestoreScreen },
};
