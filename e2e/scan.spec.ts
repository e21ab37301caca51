import path from 'node:path';

import type { AppDriver } from './support/appDriver';
import { getLaunchOptions } from './support/browser';
import { showScriptedPage } from './support/scriptedPage';
import { expect, test } from './support/test';

const PHOTO_DIRECTORY = path.resolve(__dirname, '../test/fixtures/scanPhotos');
const RECOGNITION_TIMEOUT_MS = 90_000;
/** The centres of 11S KD 9514 4195 and 11S KD 8398 5782, from GeoConvert. */
const LAST_KNOWN_POINT = { latitude: 39.202723946, longitude: -119.3724037962 };
const DROP_OFF = { latitude: 39.342887992, longitude: -119.5066225192 };
const NEAR_ASSIGNMENT = { simulator: { position: { latitude: 39.36281, longitude: -119.36191 } } };

test.use({
  launchOptions: getLaunchOptions([`--use-file-for-fake-video-capture=${PHOTO_DIRECTORY}/assignment.mjpeg`]),
});

async function scanAssignment(app: AppDriver): Promise<void> {
  await app.open(NEAR_ASSIGNMENT);
  await app.openTab('Convert');
  await app.tap('Scan');
  await app.tap('Read coordinates');
  await expect(app.page.getByText('2 coordinates found')).toBeVisible({ timeout: RECOGNITION_TIMEOUT_MS });
}

test('a page goes through the camera and OCR to a confirmed conversion', async ({ app }) => {
  await scanAssignment(app);
  await app.tap('Last known point');
  await app.tap('Use this grid');
  await expect(app.page.getByRole('textbox', { name: 'Coordinate' })).toHaveValue('11S KD 9514 4195');
  await app.waitForText(/39\.2027\d*°N 119\.3724\d*°W/);
});

test('several waypoints are saved from one page', async ({ app }) => {
  await scanAssignment(app);
  await app.tap('Select all');
  await app.tap('Save 2 waypoints');
  await app.tap('Save');
  await app.waitForText('2 waypoints saved');
  await app.reload();

  const expectWaypoint = (name: string, { latitude, longitude }: typeof DROP_OFF) =>
    expect.objectContaining({
      name,
      source: 'scan',
      precisionDigits: 4,
      position: { latitude: expect.closeTo(latitude, 6), longitude: expect.closeTo(longitude, 6) },
    });
  expect(await app.evaluate((romer) => romer.runtime.stores.waypoints.getState().waypoints)).toEqual([
    expectWaypoint('Last known point', LAST_KNOWN_POINT),
    expectWaypoint('Drop-off', DROP_OFF),
  ]);
});

test('a tap on a box selects its row and scrolls to it', async ({ app }) => {
  await app.open();
  await showScriptedPage(
    app,
    Array.from({ length: 9 }, (_, index) => `CP ${index + 1} 30U VC 71${index}5 4790`),
  );
  await app.navigate('Scan');
  await app.tap('Read coordinates');
  await app.waitForText('9 coordinates found');
  await app.waitForIdle();

  const box = (await app.page.getByTestId('scan-box').last().boundingBox())!;
  await app.page.mouse.click(box.x + box.width / 2, box.y + box.height / 2);
  await expect(app.page.getByRole('checkbox', { name: 'CP 9', checked: true })).toBeInViewport();
});

test('the box lands on the text for every EXIF orientation', async ({ app }) => {
  /** The centre of "NKDD 522 319", as fractions of the upright photo. */
  const expectedCenter = { x: expect.closeTo(0.7, 1), y: expect.closeTo(0.45, 1) };
  await app.open();
  await app.navigate('Scan');

  for (let orientation = 1; orientation <= 8; orientation++) {
    const fileChooser = app.page.waitForEvent('filechooser');
    await app.tap('Choose a photo');
    await (await fileChooser).setFiles(`${PHOTO_DIRECTORY}/orientation-${orientation}.jpg`);
    await app.page.getByText('NKDD 522 319').waitFor({ timeout: RECOGNITION_TIMEOUT_MS });
    await app.waitForIdle();

    const photo = (await app.page.locator('img[src^="blob:"]').first().boundingBox())!;
    const box = (await app.page.getByTestId('scan-box').boundingBox())!;
    const center = {
      x: (box.x + box.width / 2 - photo.x) / photo.width,
      y: (box.y + box.height / 2 - photo.y) / photo.height,
    };
    expect(center, `orientation ${orientation}`).toEqual(expectedCenter);
    await app.tap('Scan again');
  }
});
