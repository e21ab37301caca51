import { AssistantScreen } from '../../screens/AssistantScreen';
import type { RouteDefinitions } from '../routeDefinition';

export type AssistantParamList = { Assistant: undefined };

export const assistantRoutes: RouteDefinitions<AssistantParamList> = {
  Assistant: { getComponent: () => AssistantScreen, isFullScreen: true },
};
