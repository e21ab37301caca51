import { AppState } from 'react-native';

import type { AppStateService } from '../services/appState';

export function createAppStateService(): AppStateService {
  return {
    isInForeground: () => AppState.currentState !== 'background',
    subscribe: (listener) => {
      // iOS passes through 'inactive' in both directions and for system prompts.
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'inactive') listener(state === 'active');
      });
      return () => subscription.remove();
    },
  };
}
