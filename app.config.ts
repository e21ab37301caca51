import type { ExpoConfig } from 'expo/config';

import { ANDROID_DOCUMENT_INTENT_FILTERS, IOS_DOCUMENT_INFO_PLIST } from './plugins/documentTypes';
import { PERMISSION_PROMPT_LOCALES, PERMISSION_PROMPTS } from './plugins/permissionPrompts';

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
  locales: PERMISSION_PROMPT_LOCALES,
  ios: {
    bundleIdentifier: process.env.APPLE_BUNDLE_ID ?? 'app.romer.navigator',
    appleTeamId: process.env.APPLE_TEAM_ID,
    privacyManifests: {
      NSPrivacyTracking: false,
      // expo-sqlite and expo-document-picker have no manifest of their own, so the app declares each category in use.
      NSPrivacyAccessedAPITypes: [
        {
          // The app's own defaults, and those that it shares with its widgets.
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
        {
          // The metadata of the app's own files, and of those that the user picks.
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
          NSPrivacyAccessedAPITypeReasons: ['C617.1', '3B52.1'],
        },
        {
          // Free space is checked before a download or a restore, and shown with the offline maps.
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
          NSPrivacyAccessedAPITypeReasons: ['E174.1', '85F4.1'],
        },
        {
          // React Native measures elapsed time.
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime',
          NSPrivacyAccessedAPITypeReasons: ['35F9.1'],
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
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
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
        cameraPermission: PERMISSION_PROMPTS.camera,
        microphonePermission: PERMISSION_PROMPTS.microphone,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: PERMISSION_PROMPTS.photos, microphonePermission: PERMISSION_PROMPTS.microphone },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_PROMPTS.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/icons/notification.png',
      },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission: PERMISSION_PROMPTS.microphone,
        speechRecognitionPermission: PERMISSION_PROMPTS.speechRecognition,
        androidSpeechServicePackages: ['com.google.android.as'],
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_PROMPT_LOCALES) }],
    ['expo-sensors', { motionPermission: PERMISSION_PROMPTS.motion }],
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
