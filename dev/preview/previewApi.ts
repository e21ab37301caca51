import { CommonActions } from '@react-navigation/native';

import { isRightToLeftLanguage, type Language, type Settings } from '../../src/lib/settings';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { DetailParamList, HomeName, HomeParamList } from '../../src/navigation/routeTypes';
import type { Services } from '../../src/services';
import type { Runtime } from '../../src/shell/runtime';
import { allowMaps } from './deferMapView';
import { layoutDirection } from './emulation/layoutDirection';
import { simulator } from './simulator/simulator';
import { simulateTeammate, type TeammateAction } from './simulator/teammate';
import { openLink } from './standIns/device';

/** The value of `window.romer`, for browser tests and the developer console. */
export type PreviewApi = {
  simulator: typeof simulator;
  runtime: Runtime;
  services: Services;
  isNavigationReady: () => boolean;
  navigate: (name: keyof DetailParamList, params?: object) => void;
  openTab: (name: HomeName, params?: HomeParamList[HomeName]) => void;
  openLink: (url: string) => void;
  allowMaps: () => void;
  simulateTeammate: (action: TeammateAction) => Promise<void>;
  /** Changes settings in memory only, so that it also works while the database is failing. */
  overrideSettings: (changes: Partial<Settings>) => void;
  /** Changes the language and the layout direction without the restart that a phone needs. */
  overrideLanguage: (language: Language) => void;
};

declare global {
  interface Window {
    romer: PreviewApi;
  }
}

export function createPreviewApi(runtime: Runtime): PreviewApi {
  function overrideSettings(changes: Partial<Settings>): void {
    runtime.stores.settings.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
  }

  return {
    simulator,
    runtime,
    services: runtime.services,
    isNavigationReady: () => navigationRef.isReady(),
    navigate: (name, params) => navigationRef.dispatch(CommonActions.navigate(name, params)),
    openTab: (name, params) => {
      const tabParams = { screen: `${name}Tab`, params: { screen: name, params, pop: true } };
      navigationRef.dispatch(CommonActions.navigate('Tabs', tabParams, { pop: true }));
    },
    openLink,
    allowMaps,
    simulateTeammate: (action) => simulateTeammate(runtime, action),
    overrideSettings,
    overrideLanguage: (language) => {
      layoutDirection.setState(isRightToLeftLanguage(language) ? 'rtl' : 'ltr');
      overrideSettings({ language });
    },
  };
}
