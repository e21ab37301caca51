import { CustomDatumsScreen } from '../../screens/CustomDatumsScreen';
import { DatumEditorScreen } from '../../screens/DatumEditorScreen';
import { LocalGridEditorScreen } from '../../screens/LocalGridEditorScreen';
import { LocalGridsScreen } from '../../screens/LocalGridsScreen';
import { SettingsScreen } from '../../screens/SettingsScreen';
import type { RouteDefinitions } from '../routeDefinition';

export type SettingsParamList = {
  Settings: undefined;
  CustomDatums: undefined;
  /** Without `datumId`, creates a datum. */
  DatumEditor: { datumId?: string };
  LocalGrids: undefined;
  /** Without `localGridId`, creates a grid, filled in from `presetId` if given. */
  LocalGridEditor: { localGridId?: string; presetId?: string };
};

export const settingsRoutes: RouteDefinitions<SettingsParamList> = {
  Settings: { getComponent: () => SettingsScreen },
  CustomDatums: { getComponent: () => CustomDatumsScreen },
  DatumEditor: { getComponent: () => DatumEditorScreen, isFullScreen: true },
  LocalGrids: { getComponent: () => LocalGridsScreen },
  LocalGridEditor: { getComponent: () => LocalGridEditorScreen, isFullScreen: true },
};
