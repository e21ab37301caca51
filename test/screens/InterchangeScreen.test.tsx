import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';

import { createFakeLinks } from '../fakes/device';
import { createFakeFiles } from '../fakes/files';
import { wrapGpx, wrapKml } from '../support/interchange';
import { openMoreRow, pressButton, renderApp } from '../support/renderApp';
import { getNames } from '../support/waypoints';

type Runtime = Awaited<ReturnType<typeof renderApp>>;

const FIVE_WAYPOINTS = ['camp', 'summit', 'water', 'clue', 'friendly-infantry'].map((symbolCode, index) => ({
  name: `CP ${index + 1}`,
  symbolCode,
  note: `Note ${index}`,
  position: { latitude: 51.88 + index / 100, longitude: -3.44 },
}));

async function pickFile({ services }: Runtime, name: string, text: string, row = /^Import a file/) {
  await services.files.write(`file:///picked/${name}`, text);
  services.documents.selectDocument({ uri: `file:///picked/${name}`, name });
  await openMoreRow('Import and export');
  await pressButton(row);
}

async function confirmImport() {
  await waitFor(() => expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled());
  await pressButton('Import');
  await screen.findByText('Import complete');
}

async function chooseOption(row: RegExp, option: RegExp) {
  await pressButton(row);
  fireEvent.press(await screen.findByRole('radio', { name: option }));
}

// Real timers would dismiss a snackbar on a slow machine, and update the list outside `act`.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('import and export', () => {
  it('acceptance check 10: five waypoints exported as GPX and deleted are restored by importing the file', async () => {
    const { stores, services } = await renderApp({
      seed: (runtime) => runtime.stores.waypoints.getState().createWaypoints(FIVE_WAYPOINTS),
    });
    await openMoreRow('Import and export');
    await pressButton(/^Export everything/);
    await pressButton('Share file');
    await waitFor(() => expect(services.share.sharedFiles).toMatchObject([{ mimeType: 'application/gpx+xml' }]));

    const { waypointsById, deleteWaypoints } = stores.waypoints.getState();
    await act(() => deleteWaypoints([...waypointsById.keys()]));
    services.documents.selectDocument({ uri: services.share.sharedFiles[0].uri, name: 'Romer.gpx' });
    await pressButton(/^Import a file/);
    await confirmImport();

    expect(stores.waypoints.getState().waypoints).toMatchObject(FIVE_WAYPOINTS);
    expect(await screen.findByText('CP 5')).toBeVisible();
  });

  it('says "No coordinates in this file" for a KML file of addresses', async () => {
    await pickFile(await renderApp(), 'a.kml', wrapKml('<Placemark><address>1 High Street</address></Placemark>'));
    expect(await screen.findByText('No coordinates in this file.')).toBeVisible();
  });

  it('shows a skipped row with its reason', async () => {
    await pickFile(await renderApp(), 'a.csv', 'Name,Grid\nA,30U VC 712 479\nB,712 479');
    expect(await screen.findByText('Row 3 · B')).toBeVisible();
    expect(screen.getByText('The grid has no zone or square')).toBeVisible();
  });

  it('imports a CSV file after the user chooses its name column', async () => {
    const runtime = await renderApp();
    await pickFile(runtime, 'a.csv', 'Callsign,Lat,Lon\nZero,51.5,-3.25');
    await pressButton(/^Columns/);
    await chooseOption(/^Name/, /^Callsign/);
    await pressButton('Done');
    await confirmImport();
    expect(getNames(runtime.stores.waypoints.getState().waypoints)).toEqual(['Zero']);
  });

  it('keeps the preview when the import cannot be saved', async () => {
    const runtime = await renderApp();
    await pickFile(runtime, 'a.gpx', wrapGpx('<wpt lat="1" lon="2"/>'));
    runtime.services.databaseFile.setReadOnly(true);
    await pressButton('Import');
    expect(await screen.findByText('The import failed. Nothing was changed.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
  });

  it('previews a file that another app launches Romer with', async () => {
    const files = createFakeFiles();
    await files.write('content://mail/42', wrapGpx('<wpt lat="1" lon="2"><name>Mailed</name></wpt>'));
    const { stores } = await renderApp({
      services: { files, links: createFakeLinks({ launchUrl: 'content://mail/42' }) },
    });
    await confirmImport();
    expect(getNames(stores.waypoints.getState().waypoints)).toEqual(['Mailed']);
  });
});

describe('restore', () => {
  async function openBackup() {
    const runtime = await renderApp({
      seed: ({ stores }) => stores.waypoints.getState().createWaypoints(FIVE_WAYPOINTS),
    });
    await pickFile(
      runtime,
      'a.romer',
      readFileSync('test/fixtures/backup/version-1.romer', 'utf8'),
      /^Restore a backup/,
    );
    await pressButton('Restore');
    await screen.findByText('Replace the data on this phone?');
    return runtime.stores;
  }

  it('replaces the data after the user confirms', async () => {
    const stores = await openBackup();
    await pressButton('Replace');
    await screen.findByText('Backup restored');
    expect(getNames(stores.waypoints.getState().waypoints)).toContain('Café');
  });

  it('changes nothing when the user declines', async () => {
    const stores = await openBackup();
    await pressButton('Cancel');
    expect(stores.waypoints.getState().waypoints).toMatchObject(FIVE_WAYPOINTS);
  });
});
