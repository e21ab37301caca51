import { IOSConfig } from 'expo/config-plugins';
import { existsSync } from 'node:fs';
import path from 'node:path';

import nativeStrings from '../../plugins/glance/nativeStrings.json';
import { LANGUAGES } from '../../src/lib/settings/languages';
import { APPLE_IDS, getNativeProject } from '../support/nativeProject';
import { createSwiftParser } from '../support/swiftSources';

type Reference = { value: string };

const APP_GROUPS = { 'com.apple.security.application-groups': ['group.app.romer.navigator'] };
const unquote = (text: string) => text.replaceAll('"', '');

async function readTarget(name: string) {
  const { directory, readPlist } = await getNativeProject();
  const project = IOSConfig.XcodeUtils.getPbxproj(directory);
  const { objects } = project.hash.project;
  const [, target] = IOSConfig.Target.getNativeTargets(project).find(([, entry]) => unquote(entry.name) === name)!;
  const [[, { buildSettings }]] = IOSConfig.XcodeUtils.getBuildConfigurationsForListId(
    project,
    target.buildConfigurationList,
  );
  const embeddedFiles = target.buildPhases.flatMap(({ value }) => objects.PBXCopyFilesBuildPhase[value]?.files ?? []);
  const groups: Reference[] =
    (target as { fileSystemSynchronizedGroups?: Reference[] }).fileSystemSynchronizedGroups ?? [];
  return {
    bundleId: unquote(buildSettings.PRODUCT_BUNDLE_IDENTIFIER),
    teamId: unquote(buildSettings.DEVELOPMENT_TEAM ?? ''),
    entitlements: readPlist(path.join('ios', unquote(buildSettings.CODE_SIGN_ENTITLEMENTS))),
    embeddedProducts: embeddedFiles
      .map(({ value }: Reference) => unquote(objects.PBXFileReference[objects.PBXBuildFile[value].fileRef].path))
      .sort(),
    directories: groups
      .map(({ value }) => path.basename(unquote(objects.PBXFileSystemSynchronizedRootGroup[value].path)))
      .sort(),
    hasResourcesPhase: target.buildPhases.some(({ value }) => value in objects.PBXResourcesBuildPhase),
  };
}

async function findAndroidElement(tagName: string, name: string) {
  const { androidManifest } = await getNativeProject();
  return [...androidManifest.getElementsByTagName(tagName)].find((element) =>
    element.getAttribute('android:name')?.endsWith(name),
  );
}

describe('Apple targets', () => {
  it.each([
    ['Romer', ['ExpoWidgetsTarget.appex', 'RomerWatch.app']],
    ['RomerWatch', ['RomerComplications.appex']],
  ])('%s embeds %j', async (name, expectedProducts) => {
    expect((await readTarget(name)).embeddedProducts).toEqual(expectedProducts);
  });

  it.each([
    ['ExpoWidgetsTarget', 'app.romer.navigator.widgets'],
    ['RomerWatch', 'app.romer.navigator.watch'],
    ['RomerComplications', 'app.romer.navigator.watch.complications'],
  ])('%s has an identifier under that of its host', async (name, expectedId) => {
    expect((await readTarget(name)).bundleId).toBe(expectedId);
  });

  it.each(['Romer', 'ExpoWidgetsTarget', 'RomerWatch', 'RomerComplications'])(
    '%s has the app group and no push or other entitlement',
    async (name) => {
      expect((await readTarget(name)).entitlements).toEqual(APP_GROUPS);
    },
  );

  it.each([
    ['Romer', ['app-intents', 'shared']],
    ['ExpoWidgetsTarget', ['widgets']],
    ['RomerWatch', ['shared', 'watch', 'watch-shared']],
    ['RomerComplications', ['shared', 'watch-complication', 'watch-shared']],
  ])('%s builds the sources and resources of %j', async (name, directories) => {
    expect(await readTarget(name)).toMatchObject({ directories, hasResourcesPhase: true });
  });

  it.each(['Romer', 'ExpoWidgetsTarget', 'RomerWatch', 'RomerComplications'])(
    '%s is signed by the team in APPLE_TEAM_ID',
    async (name) => {
      expect((await readTarget(name)).teamId).toBe(APPLE_IDS.APPLE_TEAM_ID);
    },
  );

  it.each(['Romer', 'RomerWatch'])('%s has no privacy manifest beside the one that pod install adds', async (name) => {
    const { directory } = await getNativeProject();
    const manifestPaths = (await readTarget(name)).directories.map((targetDirectory) =>
      path.join(directory, 'targets', targetDirectory, 'PrivacyInfo.xcprivacy'),
    );
    expect(manifestPaths.filter(existsSync)).toEqual([]);
  });

  it('allows Live Activities without push updates', async () => {
    expect((await getNativeProject()).infoPlist).toMatchObject({
      NSSupportsLiveActivities: true,
      ExpoWidgets_EnablePushNotifications: false,
    });
  });

  it('gives the watch a reason for using location', async () => {
    expect((await getNativeProject()).readPlist('targets/watch/Info.plist')).toEqual({
      NSLocationWhenInUseUsageDescription: nativeStrings.en.watchLocationUsage,
    });
  });

  it.each(['ios/Romer', 'targets/widgets'])('%s declares its use of the app group defaults', async (directory) => {
    const manifest = (await getNativeProject()).readPlist(`${directory}/PrivacyInfo.xcprivacy`);
    expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['1C8F.1']),
    });
  });

  it('excludes the app group from iCloud backup', async () => {
    expect((await getNativeProject()).readText('ios/Romer/AppDelegate.swift')).toContain(
      'forSecurityApplicationGroupIdentifier: "group.app.romer.navigator"',
    );
  });
});

describe('Android widgets', () => {
  it.each(['GridWidget', 'TargetWidget'])('registers %s', async (name) => {
    expect((await findAndroidElement('receiver', name))?.getAttribute('android:exported')).toBe('false');
  });

  it.each(['gridwidget', 'targetwidget'])('shows a picture of %s in the picker', async (name) => {
    expect((await getNativeProject()).readText(`android/app/src/main/res/xml/widgetprovider_${name}.xml`)).toContain(
      `android:previewImage="@drawable/${name}_preview"`,
    );
  });

  it('lets only launchers read the widget images', async () => {
    const provider = await findAndroidElement('provider', 'RNWidgetImageProvider');
    const { readText } = await getNativeProject();

    expect(provider?.getAttribute('android:exported')).toBe('false');
    expect(readText('android/app/src/main/java/app/romer/navigator/MainApplication.kt')).toMatch(
      /super\.onCreate\(\)\s+shareWidgetImagesWithLaunchers\(this\)/,
    );
  });
});

describe('Android shortcuts', () => {
  it('become the link of the activity before it is created', async () => {
    const { readText } = await getNativeProject();
    expect(readText('android/app/src/main/java/app/romer/navigator/MainActivity.kt')).toMatch(
      /intent = convertShortcutToLink\(intent\)[^}]*super\.onCreate/,
    );
  });
});

describe('the backup function in AppDelegate', () => {
  it('parses as Swift', async () => {
    const parseSwift = await createSwiftParser();
    const source = (await getNativeProject()).readText('ios/Romer/AppDelegate.swift');

    expect(parseSwift(source.slice(source.indexOf('private func excludeUserDataFromBackup'))).hasError).toBe(false);
  });
});

describe('native strings', () => {
  it.each(LANGUAGES)('has every string in %s', (language) => {
    expect(Object.keys(nativeStrings[language])).toEqual(Object.keys(nativeStrings.en));
  });

  it.each(LANGUAGES)('names the app in both %s Siri phrases', async (language) => {
    const table = (await getNativeProject()).readText(`targets/app-intents/${language}.lproj/AppShortcuts.strings`);
    expect(table.match(/= ".*\$\{applicationName\}.*";/g)).toHaveLength(2);
  });

  it('translates the widget names on both platforms', async () => {
    const { readText } = await getNativeProject();

    expect(readText('targets/widgets/de.lproj/Localizable.strings')).toContain('"Target" = "Ziel";');
    expect(readText('android/app/src/main/res/values-b+de/glance_strings.xml')).toContain('"glance_target_name">Ziel<');
  });
});
