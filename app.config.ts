import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Romer',
  slug: 'romer',
  scheme: 'romer',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.romer.navigator' },
  android: { package: 'app.romer.navigator', allowBackup: false },
};

export default config;
