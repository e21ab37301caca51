import { isExifToolSkipped, readExifTags } from '../test/support/exifTool';
import { showLandscape } from './support/landscapeCamera';
import { expect, test } from './support/test';

test.skip(isExifToolSkipped, 'exiftool is not installed');

test("a stored photo has the camera's resolution and its position in EXIF", async ({ app }) => {
  await app.open({ simulator: { position: { latitude: -33.45, longitude: -70.66 } } });
  await showLandscape(app);
  await app.navigate('GridCamera');
  await app.waitForText(/^19H/);
  await app.tap('Take photo');
  await app.page.getByRole('button', { name: 'Take photo', disabled: false }).waitFor();

  const bytes = await app.evaluate(async ({ runtime, services: { files } }) => {
    const [photo] = runtime.stores.photos.getState().photos;
    return [...(await files.readBytes(files.getDataUri(photo.filePath)))];
  });
  expect(readExifTags(Uint8Array.from(bytes))).toMatchObject({
    ImageWidth: 1200,
    ImageHeight: 1600,
    GPSLatitude: expect.closeTo(-33.45, 3),
    GPSLongitude: expect.closeTo(-70.66, 3),
  });
});
