import { getMemberFileName } from '../src/lib/team';
import type { AppDriver } from './support/appDriver';
import { decodeShownCode } from './support/sharing';
import { expect, test } from './support/test';

/** Inside the file's area, which is 20 km from where the phone starts. */
const FIND_POSITION = { latitude: 51.9602, longitude: -3.6961 };

function listRegions({ evaluate }: AppDriver) {
  return evaluate(({ runtime }) => runtime.stores.regions.getState().regions);
}

/** The preview's tile source uses no network, so its calls stand for the requests of a phone. */
async function countTileRequests({ page, evaluate }: AppDriver): Promise<() => number> {
  let requestCount = 0;
  await page.exposeFunction('reportTileRequest', () => requestCount++);
  await evaluate(({ services: { tileSource } }) => {
    const { fetchTile } = tileSource;
    const { reportTileRequest } = window as unknown as { reportTileRequest: () => Promise<void> };
    tileSource.fetchTile = (request) => reportTileRequest().then(() => fetchTile(request));
  });
  return () => requestCount;
}

async function readOwnTeamFile({ evaluate }: AppDriver): Promise<string> {
  const [team] = await evaluate(({ runtime }) => runtime.stores.teams.getState().teams);
  const uri = `${team.directory?.uri}/${getMemberFileName(team.id, team.memberId)}`;
  return evaluate(
    async ({ services }, fileUri) => new TextDecoder().decode(await services.files.readBytes(fileUri)),
    uri,
  );
}

test('a new user imports a CalTopo file, downloads its area, marks a find offline and hands it on', async ({ app }) => {
  test.slow();
  await app.open({ isFirstLaunch: true, simulator: { cameraPermission: 'undetermined' } });
  const getTileRequestCount = await countTileRequests(app);
  await app.tap('Get started');

  await test.step('open the file and download its area', async () => {
    for (const name of ['More', /^Import and export/]) await app.tap(name);
    const fileChooser = app.page.waitForEvent('filechooser');
    await app.tap(/^Import a file/);
    await (await fileChooser).setFiles('test/fixtures/interchange/search-assignment.gpx');
    await app.tap('Download this area');
    await app.waitForText('Choose an area');
    await app.tap('Download this area');
    expect(getTileRequestCount()).toBe(0);
    await app.tap('Download this area');
    await expect(app.page.getByText('Ready')).toBeVisible({ timeout: 120_000 });
    const [{ bounds }] = await listRegions(app);
    expect([bounds.west < -3.7013, bounds.east > -3.6845, bounds.south < 51.954, bounds.north > 51.963]).not.toContain(
      false,
    );
    for (const name of ['Back', 'Import']) await app.tap(name);
    await app.waitForText('Last known point');
  });
  const downloadRequestCount = getTileRequestCount();

  await test.step('mark a find with a photo, offline', async () => {
    await app.simulate({ isOnline: false, position: FIND_POSITION });
    for (const name of ['Position', 'Save waypoint']) await app.tap(name);
    await app.fill('Name', 'Red jacket');
    for (const name of ['Save', 'More', /^Red jacket(?! saved)/, 'Edit', 'Take photo', 'Allow camera', 'Take photo']) {
      await app.tap(name);
    }
    await app.tap('Save');
    await expect(app.page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
  });

  await test.step('hand it on by QR code', async () => {
    for (const name of ['More actions', 'Show QR code']) await app.tap(name);
    const [row] = JSON.parse(await decodeShownCode(app)).w;
    expect(row.slice(0, 3)).toEqual(['Red jacket', FIND_POSITION.latitude, FIND_POSITION.longitude]);
  });

  await test.step('hand it on by team sync', async () => {
    for (const name of ['More', /^Team/, 'Create team']) await app.tap(name);
    await app.fill('Team name', 'Search team B');
    await app.fill('Your name or call sign', 'Sierra');
    for (const name of ['Create team', 'Choose cloud folder', 'Share waypoints', 'Choose waypoints', /^Red jacket/]) {
      await app.tap(name);
    }
    for (const name of ['Add (1)', 'Sync']) await app.tap(name);
    await expect
      .poll(async () => JSON.parse(await readOwnTeamFile(app)).records)
      .toMatchObject([{ content: { name: 'Red jacket', position: FIND_POSITION } }]);
  });

  expect(getTileRequestCount()).toBe(downloadRequestCount);
  expect([app.monitor.errors, app.monitor.foreignRequests]).toEqual([[], []]);
});
