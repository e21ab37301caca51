import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { getNativeProject } from '../support/nativeProject';

async function listAndroidPermissions() {
  const { androidManifest } = await getNativeProject();
  return Array.from(androidManifest.getElementsByTagName('uses-permission'))
    .filter((element) => element.getAttribute('tools:node') !== 'remove')
    .map((element) => element.getAttribute('android:name')?.replace('android.permission.', ''));
}

it('declares the iOS background modes for location and speech', async () => {
  expect((await getNativeProject()).infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(['location', 'audio']));
});

it('permits the Android location service, its notification and its persisted jobs', async () => {
  expect(await listAndroidPermissions()).toEqual(
    expect.arrayContaining([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
    ]),
  );
});

it('does not ask for background location on Android', async () => {
  expect(await listAndroidPermissions()).not.toContain('ACCESS_BACKGROUND_LOCATION');
});

it('gets the Android location service from the manifest of expo-location, which the build merges', () => {
  expect(readFileSync('node_modules/expo-location/android/src/main/AndroidManifest.xml', 'utf8')).toMatch(
    /<service[^>]*LocationTaskService[^>]*android:foregroundServiceType="location"/,
  );
});

it('generates the icon that the notifications name', async () => {
  const { directory } = await getNativeProject();
  expect(
    existsSync(join(directory, 'android/app/src/main/res/drawable-mdpi/location_foreground_service_icon.png')),
  ).toBe(true);
});

it('adds the Maven repository of Notifee', async () => {
  const properties = (await getNativeProject()).readText('android/gradle.properties');
  const [{ url }] = JSON.parse(properties.match(/^android\.extraMavenRepos=(.*)$/m)![1]);
  expect(existsSync(resolve('android/app', url, 'app/notifee/core'))).toBe(true);
});
