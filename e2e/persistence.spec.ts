import { expect, test } from './support/test';

const ONE_PIXEL_GIF = [...Buffer.from('R0lGODlhAQABAAAAACH5BAEKAAEALAAAAAABAAEAAAICTAEAOw==', 'base64')];

test('a setting survives a reload', async ({ app }) => {
  await app.open();
  await app.evaluate((romer) => romer.runtime.stores.settings.getState().update({ angleUnit: 'mil' }));
  await app.reload();
  expect(await app.evaluate((romer) => romer.runtime.stores.settings.getState().settings.angleUnit)).toBe('mil');
});

test('foreign keys are still enforced after the database has been saved', async ({ app }) => {
  await app.open({ settings: { angleUnit: 'mil' } });
  const rows = await app.evaluate((romer) => romer.runtime.database.getRows('PRAGMA foreign_keys'));
  expect(rows).toEqual([{ foreign_keys: 1 }]);
});

test('a file survives a reload and loads as an image', async ({ app }) => {
  await app.open();
  await app.evaluate(
    ({ services: { files } }, bytes) => files.write(files.getDataUri('photos/a b.gif'), new Uint8Array(bytes)),
    ONE_PIXEL_GIF,
  );
  await app.reload();
  const widthPx = await app.evaluate(async ({ services: { files } }) => {
    const image = Object.assign(new Image(), { src: files.getDataUri('photos/a b.gif') });
    await image.decode();
    return image.naturalWidth;
  });
  expect(widthPx).toBe(1);
});

test('the welcome page is not shown again after a reload', async ({ app }) => {
  await app.open({ isFirstLaunch: true });
  await app.page.getByRole('button').last().click();
  await app.page.getByRole('tab', { name: 'More' }).waitFor();
  await app.reload();
  await expect(app.page.getByRole('tab', { name: 'More' })).toBeVisible();
});
