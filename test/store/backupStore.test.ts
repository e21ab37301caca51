import { readFileSync } from 'node:fs';

import type { Reckoning } from '../../src/lib/deadReckoning/reckoning';
import { loadStores } from '../../src/store/createStores';
import { createFakeIds } from '../fakes/device';
import { SAMPLE_CONTENT } from '../support/interchange';
import { startRuntime } from '../support/startRuntime';
import { getNames } from '../support/waypoints';

type Runtime = Awaited<ReturnType<typeof startRuntime>>;

const BACKUP_URI = 'file:///picked/backup.romer';
const PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 0x0a, 0x00, 0xff, 0xd9);
const POSITION = { latitude: 51.88, longitude: -3.44 };
const REGION = {
  name: 'Area',
  kind: 'region',
  bounds: { west: -3.44, south: 51.88, east: -3.43, north: 51.89 },
  minZoom: 12,
  maxZoom: 12,
} as const;

const RECKONING: Reckoning = {
  start: { name: 'Gate', position: POSITION, precisionDigits: 4 },
  target: null,
  legs: [{ bearing: 1600, north: 'true', unit: 'mil', trueBearingDeg: 90, paces: 130, paceCountPer100m: 65 }],
};

async function startOldPhone() {
  const runtime = await startRuntime({ settings: { angleUnit: 'mil' } });
  const { stores, services } = runtime;
  const { planImport, commitImport } = stores.interchange.getState();
  const folder = await stores.folders.getState().createFolder('Area B');
  await commitImport(await planImport(SAMPLE_CONTENT, { title: 'File', skipsDuplicates: true }), folder.id);
  await services.files.write('file:///camera.jpg', PHOTO_BYTES);
  const added = [{ sourceUri: 'file:///camera.jpg' }];
  await stores.photos.getState().savePhotos(stores.waypoints.getState().waypoints[0].id, { added });
  await stores.photos.getState().savePhotos(null, { added });
  return runtime;
}

/** Has the waypoint "Local" with one photo, and `backup` at `BACKUP_URI`. */
async function startNewPhone(backup: string) {
  const runtime = await startRuntime({ services: { ids: createFakeIds({ deviceIndex: 1 }) } });
  await runtime.services.files.write(BACKUP_URI, backup);
  await runtime.stores.waypoints
    .getState()
    .createWaypoint({ name: 'Local', position: POSITION }, { added: [{ sourceUri: BACKUP_URI }] });
  return runtime;
}

async function createBackup({ stores, services }: Runtime) {
  await stores.backup.getState().shareBackup();
  return Buffer.from(await services.files.readBytes(services.share.sharedFiles[0].uri)).toString();
}

async function restoreAndReload(runtime: Runtime) {
  await runtime.stores.backup.getState().restoreBackup(BACKUP_URI);
  await loadStores(runtime.stores);
  return runtime.stores;
}

/** Every row of every table, and every file of the data directory. */
function readAllData({ services }: Runtime) {
  const { sqlite } = services.databaseFile;
  const tables = sqlite.prepare("SELECT name FROM sqlite_master WHERE type = 'table'").pluck().all();
  return {
    rows: tables.map((table) => [table, sqlite.prepare(`SELECT * FROM ${table}`).all()]),
    files: [...services.files.contents]
      .filter(([uri]) => uri.startsWith('file:///data/'))
      .map(([uri, bytes]) => [uri, [...bytes]]),
  };
}

describe('backup and restore', () => {
  it('gives a new phone the rows and photo files of the old one', async () => {
    const oldPhone = await startOldPhone();
    const newPhone = await startNewPhone(await createBackup(oldPhone));
    await restoreAndReload(newPhone);
    expect(readAllData(newPhone)).toEqual(readAllData(oldPhone));
  });

  it('carries a dead reckoning over', async () => {
    const oldPhone = await startOldPhone();
    await oldPhone.stores.reckoning.getState().replaceReckoning(RECKONING);
    const stores = await restoreAndReload(await startNewPhone(await createBackup(oldPhone)));
    expect(stores.reckoning.getState().reckoning).toEqual(RECKONING);
  });

  it('includes a table that a later migration adds', async () => {
    const oldPhone = await startOldPhone();
    await oldPhone.database.runScript("CREATE TABLE later (id TEXT); INSERT INTO later VALUES ('a')");
    const newPhone = await startNewPhone(await createBackup(oldPhone));
    await newPhone.database.runScript('CREATE TABLE later (id TEXT)');
    await restoreAndReload(newPhone);
    expect(await newPhone.database.getRows('SELECT * FROM later')).toEqual([{ id: 'a' }]);
  });

  it("keeps this phone's regions and adds none from the backup", async () => {
    const oldPhone = await startOldPhone();
    await oldPhone.stores.regions.getState().createRegions([REGION]);
    const newPhone = await startNewPhone(await createBackup(oldPhone));
    await newPhone.stores.regions.getState().createRegions([{ ...REGION, name: 'Local area' }]);
    expect(getNames((await restoreAndReload(newPhone)).regions.getState().regions)).toEqual(['Local area']);
  });

  it('leaves out a deleted waypoint, which can still be restored with Undo', async () => {
    const oldPhone = await startOldPhone();
    const { createWaypoint, deleteWaypoints, restoreWaypoints } = oldPhone.stores.waypoints.getState();
    const { id } = await createWaypoint({ name: 'Secret', position: POSITION });
    await deleteWaypoints([id]);
    expect(await createBackup(oldPhone)).not.toContain('Secret');
    await restoreWaypoints([id]);
    expect(oldPhone.stores.waypoints.getState().waypointsById.has(id)).toBe(true);
  });

  it('does not start a running recording on the new phone', async () => {
    const oldPhone = await startOldPhone();
    await oldPhone.stores.tracks.getState().startRecording('Running');
    const stores = await restoreAndReload(await startNewPhone(await createBackup(oldPhone)));
    expect(stores.tracks.getState().activeTrack).toBeNull();
  });

  it('restores a version 1 backup', async () => {
    const stores = await restoreAndReload(
      await startNewPhone(readFileSync('test/fixtures/backup/version-1.romer', 'utf8')),
    );
    expect({
      waypoints: getNames(stores.waypoints.getState().waypoints),
      routes: getNames(stores.routes.getState().routes),
      tracks: getNames(stores.tracks.getState().tracks),
      photoCount: stores.photos.getState().photos.length,
      angleUnit: stores.settings.getState().settings.angleUnit,
    }).toEqual({
      waypoints: ['Summit <1> & "top"', 'Café', 'Date line'],
      routes: ['Ridge'],
      tracks: ['Morning'],
      photoCount: 2,
      angleUnit: 'mil',
    });
  });

  it('counts the records of a backup without changing anything', async () => {
    const newPhone = await startNewPhone(await createBackup(await startOldPhone()));
    const dataBefore = readAllData(newPhone);
    const { counts } = await newPhone.stores.backup.getState().inspectBackup(BACKUP_URI);
    expect(counts).toEqual({ waypoints: 3, routes: 1, tracks: 1, photos: 2 });
    expect(readAllData(newPhone)).toEqual(dataBefore);
  });
});

describe('a refused restore', () => {
  it.each<[string, (backup: string) => string]>([
    ['has no end record', (backup) => backup.replace(/\{"type":"end".*\n/, '')],
    ['lacks a record', (backup) => backup.replace(/\{"type":"photo".*\n/, '')],
    ['names an unknown table', (backup) => backup.replace('"table":"routes"', '"table":"sqlite_master"')],
    ['has a photo outside the photo directory', (backup) => backup.replace('"filePath":"photos/', '"filePath":"../')],
    ['has an invalid setting', (backup) => backup.replace('mil\\"', 'grad\\"')],
    ['has an invalid waypoint', (backup) => backup.replace('"Café"', '""')],
    ['refers to a missing layer', (backup) => backup.replace('["default",', '["other",')],
  ])('changes nothing when the file %s', async (_title, damageBackup) => {
    const newPhone = await startNewPhone(damageBackup(await createBackup(await startOldPhone())));
    const dataBefore = readAllData(newPhone);
    await expect(restoreAndReload(newPhone)).rejects.toMatchObject({ code: 'damaged' });
    expect(readAllData(newPhone)).toEqual(dataBefore);
  });

  it('names the app version of a newer backup', async () => {
    const { stores } = await startNewPhone(
      '{"format":"romer-backup","version":2,"schemaVersion":1,"appVersion":"2.3.0"}\n',
    );
    await expect(stores.backup.getState().inspectBackup(BACKUP_URI)).rejects.toMatchObject({
      code: 'newerVersion',
      appVersion: '2.3.0',
    });
  });

  it('waits for a running recording to be stopped', async () => {
    const newPhone = await startNewPhone(await createBackup(await startOldPhone()));
    await newPhone.stores.tracks.getState().startRecording('Running');
    await expect(restoreAndReload(newPhone)).rejects.toMatchObject({ code: 'recordingActive' });
  });
});
