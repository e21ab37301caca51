import { getNativeProject } from '../support/nativeProject';

async function getApplicationAttribute(name: string) {
  const { androidManifest } = await getNativeProject();
  return androidManifest.getElementsByTagName('application')[0].getAttribute(name);
}

describe('system backups', () => {
  it('turns Android backup off', async () => {
    expect(await getApplicationAttribute('android:allowBackup')).toBe('false');
  });

  it('excludes the files from Android device transfers', async () => {
    const project = await getNativeProject();
    const rulesPath = (await getApplicationAttribute('android:dataExtractionRules'))?.slice(1);
    expect(project.readText(`android/app/src/main/res/${rulesPath}.xml`)).toMatch(
      /<device-transfer>[\s\S]*<exclude domain="file" path="\." \/>/,
    );
  });

  it('excludes the iOS documents from iCloud backup at launch', async () => {
    const project = await getNativeProject();
    expect(project.readText('ios/Romer/AppDelegate.swift')).toMatch(
      /excludeUserDataFromBackup\(\)\s+return super\.application\(application, didFinishLaunchingWithOptions/,
    );
  });
});
