import { act, screen } from '@testing-library/react-native';

import { createFakeCamera } from '../fakes/camera';
import { createFakeLocation, FAKE_POSITION } from '../fakes/location';
import { createFakeOrientation } from '../fakes/orientation';
import { isExifToolSkipped, readExifTags } from '../support/exifTool';
import { openMoreRow, pressButton, renderApp } from '../support/renderApp';

async function openGridCamera(options: Parameters<typeof renderApp>[0] = {}) {
  const runtime = await renderApp({
    ...options,
    services: { orientation: createFakeOrientation({ headingDeg: 104, pitchDeg: 90 }), ...options.services },
    settings: { northReference: 'magnetic' },
  });
  await openMoreRow('Tools');
  await pressButton(/Grid camera/);
  return runtime;
}

async function takeAndOpenPhoto() {
  await pressButton('Take photo');
  await pressButton('Photos');
  await pressButton('Photo 141530ZJUN27');
}

it('stamps the grid, datum, date-time group and heading', async () => {
  const { services } = await openGridCamera();
  await pressButton('Take photo');
  expect(services.stamper.getStampedText()).toEqual([
    '30U VC 69933 48228',
    expect.stringMatching(/^MGRS · WGS 84 · GPS ±\d+ m$/),
    '141530ZJUN27 · 104° M',
  ]);
});

it('stamps the age of a stale fix', async () => {
  const { services } = await openGridCamera();
  act(() => services.clock.advanceMs(240_000));
  await pressButton('Take photo');
  expect(services.stamper.getStampedText()[0]).toBe('STALE FIX: 4 min old');
});

it('stamps a missing fix', async () => {
  const { services } = await openGridCamera({ services: { location: createFakeLocation({ access: 'denied' }) } });
  await pressButton('Take photo');
  expect(services.stamper.getStampedText()).toEqual(['NO GPS FIX', '141530ZJUN27 · 104° M']);
});

it('records no heading near a magnetic pole', async () => {
  const location = createFakeLocation({ fix: { position: { latitude: -64, longitude: 135 } } });
  const { services, stores } = await openGridCamera({ services: { location } });
  await pressButton('Take photo');
  expect(services.stamper.getStampedText().at(-1)).toBe('141530ZJUN27 · No heading');
  expect(stores.photos.getState().photos).toMatchObject([{ headingDeg: null }]);
});

it('keeps a photo that could not be stored, and stores it on Retry', async () => {
  const { services, stores } = await openGridCamera();
  services.databaseFile.setReadOnly(true);
  await pressButton('Take photo');
  services.databaseFile.setReadOnly(false);
  await pressButton('Retry');
  expect(stores.photos.getState().photos).toMatchObject([{ position: FAKE_POSITION }]);
});

it('attaches a photo to a waypoint', async () => {
  await openGridCamera({
    seed: ({ stores }) => stores.waypoints.getState().createWaypoint({ name: 'Gate', position: FAKE_POSITION }),
  });
  await takeAndOpenPhoto();
  await pressButton('Attach to waypoint');
  await pressButton('Choose a waypoint');
  await pressButton(/^Gate/);
  expect(await screen.findByRole('button', { name: 'Attached to Gate' })).toBeVisible();
});

it('deletes a photo after asking', async () => {
  await openGridCamera();
  await takeAndOpenPhoto();
  await pressButton('Delete');
  await screen.findByText('Delete this photo?');
  await pressButton('Delete');
  expect(await screen.findByText('No photos yet')).toBeVisible();
});

it('links to the settings when the camera is denied', async () => {
  await openGridCamera({ services: { camera: createFakeCamera({ permission: 'denied' }) } });
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeVisible();
});

const describeWithExifTool = isExifToolSkipped ? describe.skip : describe;

describeWithExifTool('the shared file', () => {
  it('holds a position in the southern and western hemispheres', async () => {
    const location = createFakeLocation({ fix: { position: { latitude: -33.45, longitude: -70.66 } } });
    const { services } = await openGridCamera({ services: { location } });
    await takeAndOpenPhoto();
    await pressButton('Share');
    const tags = readExifTags(await services.files.readBytes(services.share.sharedFiles[0].uri));
    expect(tags).toMatchObject({ GPSLatitude: -33.45, GPSLongitude: -70.66 });
  });
});
