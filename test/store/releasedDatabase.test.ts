import { readFileSync } from 'node:fs';

import { MIGRATIONS } from '../../src/db/migrations';
import { createFakeDatabaseFile } from '../fakes/database';
import { startRuntime } from '../support/startRuntime';
import { getNames } from '../support/waypoints';

const VERSION_1_DUMP = readFileSync('test/fixtures/database/version-1.sql', 'utf8');

function createDatabaseFile(script: string) {
  const databaseFile = createFakeDatabaseFile();
  databaseFile.sqlite.exec(script);
  return databaseFile;
}

function readSchema(script: string) {
  return createDatabaseFile(script).sqlite.prepare('SELECT sql FROM sqlite_master ORDER BY name').pluck().all();
}

async function openVersion1() {
  const { stores } = await startRuntime({ services: { databaseFile: createDatabaseFile(VERSION_1_DUMP) } });
  return stores;
}

describe('a version 1 database', () => {
  it('has the schema that the first migration creates', () => {
    expect(readSchema(MIGRATIONS[0])).toEqual(readSchema(VERSION_1_DUMP));
  });

  it('opens with its settings', async () => {
    const { settings } = await openVersion1();
    expect(settings.getState().settings).toMatchObject({ format: 'utm', angleUnit: 'mil', nightMode: 'red' });
  });

  it('opens with its waypoints', async () => {
    const { waypoints } = await openVersion1();
    expect(waypoints.getState().waypoints.find(({ name }) => name === 'Glove')).toMatchObject({
      position: { latitude: 51.88, longitude: -3.44 },
      precisionDigits: 3,
      symbolCode: 'camp',
      note: 'Left hand',
      source: 'scan',
    });
  });

  it('opens with every other kind of record', async () => {
    const stores = await openVersion1();
    expect({
      folders: getNames(stores.folders.getState().folders),
      layers: getNames(stores.layers.getState().layers),
      photoCount: stores.photos.getState().photos.length,
      routes: getNames(stores.routes.getState().routes),
      tracks: getNames(stores.tracks.getState().tracks),
      datums: getNames(stores.referenceSystems.getState().customDatums),
      localGrids: getNames(stores.referenceSystems.getState().localGrids),
      teams: getNames(stores.teams.getState().teams),
    }).toEqual({
      folders: expect.arrayContaining(['Area B']),
      layers: ['', 'Clues'],
      photoCount: 1,
      routes: ['Ridge'],
      tracks: ['Morning'],
      datums: ['Survey 1936'],
      localGrids: ['Quarry grid'],
      teams: ['Ridge party'],
    });
  });

  it('resumes the work that was in progress', async () => {
    const { guidance, tracks, reckoning } = await openVersion1();
    expect(guidance.getState().plan?.points).toMatchObject([{ name: 'Glove' }]);
    expect(tracks.getState().activeTrack).toMatchObject({ name: 'Evening', state: 'paused' });
    expect(reckoning.getState().reckoning?.legs).toMatchObject([{ bearing: 1600, paces: 130 }]);
  });
});
