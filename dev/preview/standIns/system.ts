import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';

import { version } from '../../../package.json';
import type { SystemService } from '../../../src/services/system';
import { getSimulatedNowMs, reportDeviceEvent } from '../simulator/simulator';

const CLOCK_INTERVAL_MS = 1000;

function updateStatusBarTime(): void {
  const element = document.getElementById('status-time');
  const time = new Date(getSimulatedNowMs()).toLocaleTimeString('en-GB', { timeStyle: 'short' });
  if (element && element.textContent !== time) element.textContent = time;
}

/** Drives the splash screen and the system bars of public/app.html. */
export function createPreviewSystem(): SystemService {
  updateStatusBarTime();
  setInterval(updateStatusBarTime, CLOCK_INTERVAL_MS);
  return {
    appVersion: version,
    openSettings: async () => reportDeviceEvent({ source: 'System', text: 'Opened the app’s settings' }),
    loadFonts: () => loadAsync({ JetBrainsMono_500Medium, JetBrainsMono_700Bold, ...MaterialCommunityIcons.font }),
    hideSplashScreen: () => document.getElementById('splash')?.remove(),
    setAppearance: (barsStyle, backgroundColor) => {
      document.body.dataset.bars = barsStyle;
      document.body.style.backgroundColor = backgroundColor;
    },
    keepScreenAwake: () => () => undefined,
  };
}
