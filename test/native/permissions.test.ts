import { TRANSLATION_LOADERS } from '../../src/i18n/translations';
import prompts from '../../src/i18n/locales/en/permissions.json';
import { getNativeProject } from '../support/nativeProject';

async function listAndroidPermissions({ isRemoved }: { isRemoved: boolean }) {
  const { androidManifest } = await getNativeProject();
  return Array.from(androidManifest.getElementsByTagName('uses-permission'))
    .filter((element) => (element.getAttribute('tools:node') === 'remove') === isRemoved)
    .map((element) => element.getAttribute('android:name')?.replace('android.permission.', ''))
    .sort();
}

describe('Android permissions', () => {
  it('requests only the permitted ones', async () => {
    expect(await listAndroidPermissions({ isRemoved: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  it('removes the unused ones that libraries declare', async () => {
    expect(await listAndroidPermissions({ isRemoved: true })).toEqual([
      'ACCESS_NOTIFICATION_POLICY',
      'ACTIVITY_RECOGNITION',
      'BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'READ_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });
});

describe('iOS usage strings', () => {
  it('has only the permitted ones, each with its own reason', async () => {
    const { infoPlist } = await getNativeProject();
    const usageStrings = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(usageStrings)).toEqual({
      NSCameraUsageDescription: prompts.camera,
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
      NSLocationWhenInUseUsageDescription: prompts.location,
      NSMicrophoneUsageDescription: prompts.microphone,
      NSMotionUsageDescription: prompts.motion,
      NSPhotoLibraryUsageDescription: prompts.photos,
      NSSpeechRecognitionUsageDescription: prompts.speechRecognition,
    });
  });

  it("strips the development launcher's from release builds", async () => {
    const { xcodeProject } = await getNativeProject();
    expect(xcodeProject).toContain('Strip Local Network Keys for Release');
  });

  it.each(Object.entries(TRANSLATION_LOADERS))('translates them into %s', async (language, loadTranslation) => {
    const project = await getNativeProject();
    const { camera } = loadTranslation().permissions as typeof prompts;
    expect(project.readText(`ios/Romer/Supporting/${language}.lproj/InfoPlist.strings`)).toContain(
      `NSCameraUsageDescription = "${camera}";`,
    );
  });
});

describe('iOS privacy manifest', () => {
  it('declares no tracking and no collected data', async () => {
    const project = await getNativeProject();
    expect(project.readPlist('ios/Romer/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it.each([
    ['FileTimestamp', ['C617.1', '3B52.1']],
    ['DiskSpace', ['E174.1', '85F4.1']],
    ['SystemBootTime', ['35F9.1']],
  ])('declares the reasons for using the %s APIs', async (category, reasons) => {
    const manifest = (await getNativeProject()).readPlist('ios/Romer/PrivacyInfo.xcprivacy');
    expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    });
  });
});
