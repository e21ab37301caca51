import type { ExpoConfig } from 'expo/config';

import { ANDROID_DOCUMENT_INTENT_FILTERS, IOS_DOCUMENT_INFO_PLIST } from './plugins/documentTypes';

const config: ExpoConfig = {
  name: 'Romer',
  slug: 'romer',
  scheme: 'romer',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  backgroundColor: '#000000',
  ios: {
    bundleIdentifier: 'app.romer.navigator',
    privacyManifests: {
      NSPrivacyTracking: false,
      // The app's own defaults, and those that it shares with its widgets. CocoaPods adds each library's entries.
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
      ],
    },
    infoPlist: {
      ...IOS_DOCUMENT_INFO_PLIST,
      // Voice guidance continues with the screen off.
      UIBackgroundModes: ['audio'],
    },
  },
  android: {
    package: 'app.romer.navigator',
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: '#102a43',
    },
    intentFilters: ANDROID_DOCUMENT_INTENT_FILTERS,
    allowBackup: false,
    permissions: [
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      'android.permission.POST_NOTIFICATIONS',
      // expo-task-manager schedules persisted jobs.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    blockedPermissions: [
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/icons/splash.png', imageWidth: 160, backgroundColor: '#000000' }],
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
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Romer shows your grid, guides you and records tracks. Your location stays on this phone.',
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/icons/notification.png',
      },
    ],
    ['expo-sensors', { motionPermission: 'Romer uses the motion sensors for the compass.' }],
    [
      'expo-build-properties',
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    './plugins/withAndroidBackupDisabled',
    './plugins/glance',
    './plugins/withICloudBackupExcluded',
    './plugins/withMlKitMetricsBlocked',
  ],
};

export default config;
