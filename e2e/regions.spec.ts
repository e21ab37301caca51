import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { downloadSampleRegion } from './support/sampleRegion';
import { expect, test } from './support/test';

const BANNER = 'Offline, no map tiles';

/** Counts the pixels of the map for which `isMatch` holds. */
async function countMapPixels(page: Page, isMatch: (red: number, green: number, blue: number) => boolean) {
  const { data } = PNG.sync.read(await page.screenshot({ clip: { x: 0, y: 130, width: 320, height: 430 } }));
  let pixelCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    if (isMatch(data[offset], data[offset + 1], data[offset + 2])) pixelCount++;
  }
  return pixelCount;
}

const isWood = (red: number, green: number, blue: number) => green > red + 5 && green > blue + 15;
const isContour = (red: number, _green: number, blue: number) => red > blue + 40;

test('acceptance check 3: offline, tiles and grid render inside a region; outside it, the banner and the grid', async ({
  app,
}) => {
  const { page } = app;
  await app.open();
  await downloadSampleRegion(app);
  await app.simulate({ isOnline: false });
  await app.reload();

  await expect.poll(() => countMapPixels(page, isWood)).toBeGreaterThan(500);
  await expect.poll(() => countMapPixels(page, isContour)).toBeGreaterThan(500);
  await expect(page.getByText('70', { exact: true })).toBeVisible();
  await expect(page.getByText(BANNER)).toBeHidden();

  await app.openTab('Map', { position: { latitude: 51.5, longitude: -0.12 } });
  await expect(page.getByText(BANNER)).toBeVisible();
  await expect(page.getByText('09', { exact: true })).toBeVisible();
  await expect.poll(() => countMapPixels(page, isWood)).toBe(0);
  expect(app.monitor.foreignRequests).toEqual([]);
});

test('dragging a corner enlarges the area', async ({ app }) => {
  const { page } = app;
  await app.open();
  await app.tap(BANNER);
  const getTileCount = async () => Number((await page.getByLabel(/^Tiles \d/).innerText()).replace(/\D/g, ''));
  const initialTileCount = await getTileCount();

  const handle = (await page.getByTestId('frame-top-left').boundingBox())!;
  await page.mouse.move(handle.x + 24, handle.y + 24);
  await page.mouse.down();
  await page.mouse.move(handle.x - 40, handle.y - 40, { steps: 4 });
  await page.mouse.up();
  await expect.poll(getTileCount).toBeGreaterThan(initialTileCount);
});
