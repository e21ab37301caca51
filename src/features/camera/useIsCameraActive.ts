import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useServices } from '../../services/ServicesContext';

/** Whether the calling screen is focused and the app is in the foreground. */
export function useIsCameraActive(): boolean {
  const { appState } = useServices();
  const isInForeground = useSyncExternalStore(appState.subscribe, appState.isInForeground);
  return useIsFocused() && isInForeground;
}
