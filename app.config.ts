import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Romer',
  slug: 'romer',
  scheme: 'romer',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'app.romer.navigator',
  },
  android: {
    package: 'app.romer.navigator',
    allowBackup: false,
    blockedPermissions: ['android.permission.READ_EXTERNAL_STORAGE', 'android.permission.WRITE_EXTERNAL_STORAGE'],
  },
  plugins: [
    '@maplibre/maplibre-react-native',
    [
      'expo-camera',
      {
        cameraPermission:
          'Romer uses the camera to read coordinates and QR codes and to take photos. Pictures stay on this device.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: 'Romer opens only the photos that you choose.', microphonePermission: false },
    ],
    './plugins/withMlKitMetricsBlocked',
  ],
};

export default config;
