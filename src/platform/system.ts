import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { loadAsync } from 'expo-font';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Linking, Platform } from 'react-native';

import { ignoreError } from '../lib/concurrency/ignoreError';
import type { SystemBarsStyle, SystemService } from '../services/system';

function setAppearance(barsStyle: SystemBarsStyle, backgroundColor: string): void {
  const isHidden = barsStyle === 'hidden';
  const contentStyle = barsStyle === 'dark-content' ? 'dark' : 'light';
  StatusBar.setStyle(contentStyle);
  StatusBar.setHidden(isHidden);
  if (Platform.OS === 'android') {
    NavigationBar.setStyle(contentStyle);
    // The library skips a repeated value, but a new activity in a running process starts with the bar visible.
    NavigationBar.setHidden(false);
    if (isHidden) NavigationBar.setHidden(true);
  }
  setBackgroundColorAsync(backgroundColor).catch(ignoreError);
}

function keepScreenAwake(): () => void {
  const tag = randomUUID();
  activateKeepAwakeAsync(tag).catch(ignoreError);
  return () => void deactivateKeepAwake(tag).catch(ignoreError);
}

/** Also holds the splash screen until `hideSplashScreen` is called. */
export function createSystemService(): SystemService {
  SplashScreen.preventAutoHideAsync().catch(ignoreError);
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    openSettings: () => Linking.openSettings(),
    loadFonts: () => loadAsync({ JetBrainsMono_500Medium, JetBrainsMono_700Bold, ...MaterialCommunityIcons.font }),
    hideSplashScreen: () => SplashScreen.hide(),
    setAppearance,
    keepScreenAwake,
  };
}
