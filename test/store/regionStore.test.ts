import { getTileAt } from '../../src/lib/map/tiles';
import { listAreaTiles } from '../../src/lib/regions/areaTiles';
import { DOWNLOAD_LIMITS } from '../../src/lib/regions/tileServers';
import type { RegionDraft } from '../../src/lib/regions/types';
import type { TileResponse } from '../../src/services/tileSource';
import { SLOW_REQUEST_MS } from '../../src/store/regions/tileFetcher';
import { getTileUri } from '../../src/store/regions/tileFiles';
import { getElevationsUri } from '../../src/store/terrainFiles';
import { createFakeFiles } from '../fakes/files';
import { FAKE_POSITION } from '../fakes/location';
import { stallRequest, TERRAIN_ELEVATION_M } from '../fakes/tileSource';
import { DRAFT, runToEnd, startApp } from '../support/regionRuntime';
import { startRuntime } from '../support/startRuntime';

const OVERLAPPING_DRAFT: RegionDraft = { ...DRAFT, bounds: { ...DRAFT.bounds, west: -3.42, east: -3.3 } };
const TILE_COUNT = listAreaTiles(DRAFT).length;

function createHttpError(status: number, retryAfter: string | null = null): TileResponse {
  return { outcome: 'httpError', status, retryAfter };
}

/** Leaves out the decoded elevations in the cache directory. */
function listTileUris(files: ReturnType<typeof createFakeFiles>): string[] {
  return [...files.contents.keys()].filter((uri) => uri.startsWith(files.getDataUri('tiles')));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a download', () => {
  it('stores every tile and makes the region ready', async () => {
    const app = await startApp();
    await app.download();
    const sizeBytes = listTileUris(app.files).reduce((sum, uri) => sum + app.files.contents.get(uri)!.length, 0);
    expect(listTileUris(app.files)).toHaveLength(TILE_COUNT);
    expect(app.getRegion()).toMatchObject({ state: 'ready', storedTileCount: TILE_COUNT, sizeBytes });
  });

  it('makes the new terrain available to the map', async () => {
    const app = await startApp();
    jest.useRealTimers();
    await app.stores.map.getState().sampleElevations([FAKE_POSITION]);
    await app.actions.downloadRegion(app.id);
    expect(await app.stores.map.getState().sampleElevations([FAKE_POSITION])).toEqual([TERRAIN_ELEVATION_M]);
  });

  it('decodes the finest terrain ahead of its first use', async () => {
    const app = await startApp();
    await app.download();
    expect(app.files.contents.has(getElevationsUri(app.files, getTileAt(FAKE_POSITION, 12)))).toBe(true);
  });

  it('uses the server named in Settings', async () => {
    const baseTileUrl = 'https://maps.example/{z}/{x}/{y}.pbf';
    const app = await startApp({ settings: { baseTileUrl } });
    await app.download();
    const baseRequests = app.tileSource.requests.filter(({ tile }) => tile.kind === 'base');
    expect(new Set(baseRequests.map(({ urlTemplate }) => urlTemplate))).toEqual(new Set([baseTileUrl]));
  });

  it('makes four requests at a time, however many regions are started', async () => {
    const app = await startApp();
    const [other] = await app.actions.createRegions([OVERLAPPING_DRAFT]);
    app.tileSource.setResponder(stallRequest);
    void app.actions.downloadRegion(app.id);
    void app.actions.downloadRegion(other.id);
    await jest.runAllTimersAsync();
    expect(app.tileSource.requests).toHaveLength(4);
  });

  it('stops below the size limit when tiles are larger than estimated', async () => {
    const app = await startApp();
    const body = new Uint8Array(2 ** 21 + 3);
    body.set([0x1a, 0xff, 0xff, 0x7f]);
    app.tileSource.setResponder(({ tile }) => (tile.kind === 'base' ? { outcome: 'received', body } : undefined));
    await app.download();
    expect(app.getRegion()).toMatchObject({ state: 'incomplete', failure: 'sizeLimit' });
    expect(app.getRegion().sizeBytes).toBeLessThanOrEqual(DOWNLOAD_LIMITS.sizeBytes);
  });

  it('stops at the tile limit', async () => {
    const app = await startApp();
    const bounds = { west: -4, south: 51, east: -2.5, north: 52 };
    const [{ id }] = await app.actions.createRegions([{ ...DRAFT, bounds }]);
    await app.download(id);
    expect(app.tileSource.requests).toHaveLength(DOWNLOAD_LIMITS.tileCount);
  });

  it('tells the map while a request is slow', async () => {
    const app = await startApp();
    app.tileSource.setResponder(stallRequest);
    void app.actions.downloadRegion(app.id);
    await jest.advanceTimersByTimeAsync(SLOW_REQUEST_MS + 100);
    expect(app.stores.map.getState().isTileRequestSlow).toBe(true);
    await runToEnd(app.actions.cancelDownload(app.id));
    expect(app.stores.map.getState().isTileRequestSlow).toBe(false);
  });
});

describe('a failure', () => {
  it.each<[string, TileResponse]>([
    ['unreachable', { outcome: 'unreachable' }],
    ['timeout', { outcome: 'timeout' }],
    ['refused', createHttpError(403)],
    ['serverError', createHttpError(500)],
    ['rateLimited', createHttpError(429)],
    ['invalidTile', { outcome: 'received', body: new TextEncoder().encode('<html></html>') }],
  ])('marks the region failed as %s and keeps the stored tiles', async (failure, response) => {
    const app = await startApp();
    app.failAfter(10, () => response);
    await app.download();
    expect(app.getStatus()).toBe('failed');
    expect(app.getRegion()).toMatchObject({ failure, storedTileCount: 10 });
    expect(listTileUris(app.files)).toHaveLength(10);
  });

  it('part-way is followed by a retry that fetches only the missing tiles', async () => {
    const app = await startApp();
    app.failAfter(10, () => ({ outcome: 'unreachable' }));
    await app.download();
    const restartedApp = await app.restart();
    await restartedApp.download();
    expect(restartedApp.tileSource.requests).toHaveLength(TILE_COUNT - 10);
    expect(restartedApp.getRegion()).toMatchObject({ state: 'ready', failure: null });
  });

  it('of one attempt is retried without the user', async () => {
    const app = await startApp();
    app.tileSource.setResponder(() => (app.tileSource.requests.length === 5 ? { outcome: 'timeout' } : undefined));
    await app.download();
    expect(app.getStatus()).toBe('ready');
  });

  it('of one tile does not keep the others from being stored', async () => {
    const app = await startApp();
    app.tileSource.setResponder(() => (app.tileSource.requests.length === 1 ? createHttpError(404) : undefined));
    await app.download();
    expect(app.getRegion()).toMatchObject({ state: 'incomplete', storedTileCount: TILE_COUNT - 1 });
  });
});

describe('a rate limit', () => {
  it('holds all requests to the server until Retry-After has passed', async () => {
    const app = await startApp();
    const endMs = Date.now() + 30_000;
    const earlyRequests: unknown[] = [];
    app.tileSource.setResponder(({ tile }) => {
      if (tile.kind === 'terrain' || Date.now() >= endMs) return undefined;
      earlyRequests.push(tile);
      return createHttpError(429, '30');
    });
    await app.download();
    expect(earlyRequests.length).toBeLessThanOrEqual(DOWNLOAD_LIMITS.parallelRequestCount);
    expect(app.getStatus()).toBe('ready');
  });

  it('of an hour is kept after a restart', async () => {
    const app = await startApp();
    app.tileSource.setResponder(() => createHttpError(429, '3600'));
    await app.download();
    const restartedApp = await app.restart();
    await restartedApp.download();
    expect(restartedApp.tileSource.requests.filter(({ tile }) => tile.kind === 'base')).toEqual([]);
    expect(restartedApp.getRegion().failure).toBe('rateLimited');
  });
});

describe('an interruption', () => {
  async function startStalledDownload() {
    const app = await startApp();
    app.failAfter(30, stallRequest);
    void app.actions.downloadRegion(app.id);
    await jest.runAllTimersAsync();
    return app;
  }

  it('by a cancel keeps the stored tiles', async () => {
    const app = await startStalledDownload();
    await runToEnd(app.actions.cancelDownload(app.id));
    expect([app.getStatus(), app.getRegion().storedTileCount, listTileUris(app.files).length]).toEqual([
      'stopped',
      30,
      30,
    ]);
  });

  it('by a cancel lets the screen sleep again', async () => {
    const app = await startStalledDownload();
    expect(app.system.isScreenKeptAwake()).toBe(true);
    await runToEnd(app.actions.cancelDownload(app.id));
    expect(app.system.isScreenKeptAwake()).toBe(false);
  });

  it('of a waiting download removes it from the queue', async () => {
    const app = await startStalledDownload();
    const [other] = await app.actions.createRegions([OVERLAPPING_DRAFT]);
    void app.actions.downloadRegion(other.id);
    await app.actions.cancelDownload(other.id);
    expect(app.stores.regions.getState().queuedIds).toEqual([app.id]);
  });

  it('by a kill leaves a stopped region, which does not resume by itself', async () => {
    const restartedApp = await (await startStalledDownload()).restart();
    await jest.runAllTimersAsync();
    expect(restartedApp.getStatus()).toBe('stopped');
    expect(restartedApp.tileSource.requests).toEqual([]);
  });

  it('by a kill loses no tile', async () => {
    const restartedApp = await (await startStalledDownload()).restart();
    await restartedApp.download();
    expect(restartedApp.tileSource.requests).toHaveLength(TILE_COUNT - 30);
  });
});

describe('a full disk', () => {
  it('is reported before the first request', async () => {
    const app = await startApp({ services: { files: createFakeFiles({ freeSpaceBytes: 1e6 }) } });
    await app.download();
    expect([app.getRegion().failure, app.tileSource.requests.length]).toEqual(['storageFull', 0]);
  });

  it('during a download keeps the stored tiles', async () => {
    const files = createFakeFiles();
    const { write } = files;
    files.write = (uri, content) =>
      listTileUris(files).length < 12 ? write(uri, content) : Promise.reject(new Error('ENOSPC'));
    const app = await startApp({ services: { files } });
    await app.download();
    expect(app.getRegion()).toMatchObject({ state: 'incomplete', failure: 'storageFull', storedTileCount: 12 });
  });

  it('that refuses the database write leaves the region failed', async () => {
    const app = await startApp();
    app.databaseFile.setReadOnly(true);
    await app.download();
    expect(app.getRegion()).toMatchObject({ state: 'incomplete', failure: 'storageFull' });
  });
});

describe('a stored region', () => {
  it('is still ready, under its new name, after a restart', async () => {
    const app = await startApp();
    await app.download();
    await app.actions.renameRegion(app.id, ' North ridge ');
    expect((await app.restart()).getRegion()).toEqual({ ...app.getRegion(), name: 'North ridge', state: 'ready' });
  });

  it('is not ready when the tile directory is gone', async () => {
    const app = await startApp();
    await app.download();
    app.files.contents.clear();
    expect((await app.restart()).getStatus()).toBe('notStarted');
  });

  it('leaves exactly the tiles of another region when it is deleted', async () => {
    const app = await startApp();
    const [other] = await app.actions.createRegions([OVERLAPPING_DRAFT]);
    await app.download();
    await app.download(other.id);
    await runToEnd(app.actions.deleteRegions([app.id]));
    const expectedUris = listAreaTiles(other).map((tile) => getTileUri(app.files, tile));
    expect(new Set(listTileUris(app.files))).toEqual(new Set(expectedUris));
  });

  it('leaves no tiles when it is deleted during its download', async () => {
    const app = await startApp();
    app.failAfter(30, stallRequest);
    void app.actions.downloadRegion(app.id);
    await jest.runAllTimersAsync();
    await runToEnd(app.actions.deleteRegions([app.id]));
    expect([app.stores.regions.getState().regions, app.files.contents.size]).toEqual([[], 0]);
  });

  it('is removed at the next start when its deletion was interrupted', async () => {
    const app = await startApp();
    await app.download();
    jest.spyOn(app.files, 'deleteFile').mockRejectedValueOnce(new Error('EIO'));
    await expect(app.actions.deleteRegions([app.id])).rejects.toThrow('EIO');
    const { stores } = await startRuntime({ services: { databaseFile: app.databaseFile, files: app.files } });
    await jest.runAllTimersAsync();
    expect([stores.regions.getState().regions, app.files.contents.size]).toEqual([[], 0]);
  });
});
