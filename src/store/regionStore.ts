import { createStore, type StoreApi } from 'zustand/vanilla';

import * as repository from '../db/regionRepository';
import { ignoreError } from '../lib/concurrency/ignoreError';
import { listAreaTiles, listExclusiveTiles } from '../lib/regions/areaTiles';
import { getTileUrlTemplates } from '../lib/regions/tileServers';
import type { Region, RegionDraft, StoredTiles } from '../lib/regions/types';
import { nameSchema } from '../lib/waypoints';
import type { StoreDependencies } from './dependencies';
import type { MapStore } from './mapStore';
import { downloadTiles } from './regions/downloadTiles';
import { createTileFetcher } from './regions/tileFetcher';
import { deleteTileFiles, scanTileFiles } from './regions/tileFiles';
import type { SettingsStore } from './settingsStore';

export type RegionState = {
  /** Newest first. */
  regions: Region[];
  /** The regions that the user has started. They download one at a time, and the first is running. */
  queuedIds: string[];
  /** Of the running download. It changes with every tile, so it is kept out of `regions`. */
  progress: StoredTiles | null;
  /** The end of each server's rate limit, by host. */
  retryTimesMs: Record<string, number>;
  /** Never starts a download. */
  load: () => Promise<void>;
  createRegions: (drafts: readonly RegionDraft[]) => Promise<Region[]>;
  /** Fetches the missing tiles. Resolves when the download has ended, with its outcome in the region. */
  downloadRegion: (id: string) => Promise<void>;
  /** Keeps the tiles stored so far. */
  cancelDownload: (id: string) => Promise<void>;
  renameRegion: (id: string, name: string) => Promise<void>;
  /** Keeps the tiles that another region shares. */
  deleteRegions: (ids: readonly string[]) => Promise<void>;
};

export type RegionStore = StoreApi<RegionState>;

type Dependencies = Pick<StoreDependencies, 'clock' | 'database' | 'files' | 'ids' | 'system' | 'tileSource'> & {
  map: MapStore;
  settings: SettingsStore;
};

type Download = { controller: AbortController; completion: Promise<void> };

const TILES_PER_CHECKPOINT = 25;

export function createRegionStore(dependencies: Dependencies): RegionStore {
  const { clock, database, files, ids, system, tileSource, map, settings } = dependencies;
  const downloads = new Map<string, Download>();
  let lastDownload: Promise<void> = Promise.resolve();
  let lastPurge: Promise<void> = Promise.resolve();

  return createStore<RegionState>((set, get) => {
    function setRegions(regions: Region[]): void {
      set({ regions });
      map.getState().setTileAreas(regions.filter(({ state }) => state === 'ready'));
    }

    function updateRegion(id: string, changes: Partial<Region>): void {
      setRegions(get().regions.map((region) => (region.id === id ? { ...region, ...changes } : region)));
    }

    function setRetryAtMs(host: string, retryAtMs: number): void {
      set({ retryTimesMs: { ...get().retryTimesMs, [host]: retryAtMs } });
      repository.writeRetryTime(database, host, retryAtMs).catch(ignoreError);
    }

    function reportProgress(id: string, progress: StoredTiles): void {
      set({ progress });
      if (progress.storedTileCount % TILES_PER_CHECKPOINT !== 0) return;
      repository
        .writeDownloadState(database, id, { ...progress, state: 'incomplete', failure: null })
        .catch(ignoreError);
    }

    async function runDownload(region: Region, signal: AbortSignal): Promise<void> {
      // A running purge could delete a tile that this download has already counted.
      await lastPurge;
      const releaseScreen = system.keepScreenAwake();
      const fetchTile = createTileFetcher({
        tileSource,
        clock,
        urlTemplates: getTileUrlTemplates(settings.getState().settings),
        getRetryAtMs: (host) => get().retryTimesMs[host] ?? 0,
        setRetryAtMs,
        onSlowChange: map.getState().setTileRequestSlow,
      });
      try {
        const onProgress = (progress: StoredTiles): void => reportProgress(region.id, progress);
        const tiles = listAreaTiles(region);
        const { isComplete, ...result } = await downloadTiles(tiles, { files, fetchTile, signal, onProgress });
        const download = { ...result, state: isComplete ? 'ready' : 'incomplete' } as const;
        await repository.writeDownloadState(database, region.id, download);
        updateRegion(region.id, download);
      } catch {
        // The disk could not be read or the outcome not written, so the stored state remains `incomplete`.
        updateRegion(region.id, { ...get().progress, failure: 'storageFull' });
      }
      set({ progress: null });
      releaseScreen();
      map.getState().reloadTiles();
    }

    function dequeueDownload(id: string, controller: AbortController): void {
      if (downloads.get(id)?.controller !== controller) return;
      downloads.delete(id);
      set({ queuedIds: [...downloads.keys()] });
    }

    /** A row stays marked as `deleting` until its files are gone, so that an interrupted purge is repeated. */
    function purgeDeletedRegions(): Promise<void> {
      const purge = lastPurge.then(async () => {
        const regions = await repository.readRegions(database);
        const keptRegions = regions.filter(({ state }) => state !== 'deleting');
        for (const region of regions.filter(({ state }) => state === 'deleting')) {
          await deleteTileFiles(files, listExclusiveTiles(region, keptRegions));
          await repository.deleteRegion(database, region.id);
        }
      });
      lastPurge = purge.catch(ignoreError);
      return purge;
    }

    /** Detects a database that has outlived its tile directory, at the cost of one file per region. */
    async function verifyRegion(region: Region): Promise<Region> {
      if (region.state !== 'ready') return region;
      const { west, north } = region.bounds;
      const corner = { ...region, minZoom: region.maxZoom, bounds: { west, east: west, south: north, north } };
      const { missingTiles } = await scanTileFiles(
        files,
        listAreaTiles(corner).filter(({ kind }) => kind === 'base'),
      );
      return missingTiles.length === 0 ? region : { ...region, state: 'incomplete', storedTileCount: 0, sizeBytes: 0 };
    }

    return {
      regions: [],
      queuedIds: [],
      progress: null,
      retryTimesMs: {},

      async load() {
        const storedRegions = await repository.readRegions(database);
        const keptRegions = storedRegions.filter(({ state }) => state !== 'deleting');
        setRegions(await Promise.all(keptRegions.map(verifyRegion)));
        set({ retryTimesMs: await repository.readRetryTimes(database) });
        if (keptRegions.length < storedRegions.length) purgeDeletedRegions().catch(ignoreError);
      },

      async createRegions(drafts) {
        const createdAt = clock.getNowMs();
        const regions = drafts.map((draft): Region => ({
          ...draft,
          id: ids.createId(),
          state: 'incomplete',
          failure: null,
          storedTileCount: 0,
          sizeBytes: 0,
          createdAt,
        }));
        await database.runTransaction((transaction) => repository.writeRegions(transaction, regions));
        setRegions([...regions, ...get().regions]);
        return regions;
      },

      downloadRegion(id) {
        const region = get().regions.find((candidate) => candidate.id === id);
        if (!region || region.state === 'ready') return Promise.resolve();
        const runningDownload = downloads.get(id);
        if (runningDownload) return runningDownload.completion;

        const controller = new AbortController();
        lastDownload = lastDownload.then(async () => {
          if (!controller.signal.aborted) await runDownload(region, controller.signal);
          dequeueDownload(id, controller);
        });
        downloads.set(id, { controller, completion: lastDownload });
        set({ queuedIds: [...downloads.keys()] });
        return lastDownload;
      },

      async cancelDownload(id) {
        const download = downloads.get(id);
        if (!download) return;
        download.controller.abort();
        if (get().queuedIds[0] === id) await download.completion;
        else dequeueDownload(id, download.controller);
      },

      async renameRegion(id, text) {
        const name = nameSchema.parse(text);
        await repository.writeRegionName(database, id, name);
        updateRegion(id, { name });
      },

      async deleteRegions(regionIds) {
        await Promise.all(regionIds.map(get().cancelDownload));
        await database.runTransaction((transaction) => repository.markRegionsDeleting(transaction, regionIds));
        setRegions(get().regions.filter(({ id }) => !regionIds.includes(id)));
        await purgeDeletedRegions();
        map.getState().reloadTiles();
      },
    };
  });
}
