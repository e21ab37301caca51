import { MAX_TILE_ZOOMS } from '../../lib/map/tiles';
import { estimateTileBytes } from '../../lib/regions/areaTiles';
import { hasSpaceFor } from '../../lib/regions/downloadPlan';
import { DOWNLOAD_LIMITS, MAX_TILE_BYTES } from '../../lib/regions/tileServers';
import type { DownloadFailure, StoredTiles, Tile } from '../../lib/regions/types';
import type { FilesService } from '../../services/files';
import { decodeAndCacheTerrain } from '../terrainFiles';
import type { TileFetcher } from './tileFetcher';
import { getTileUri, scanTileFiles } from './tileFiles';

type DownloadOptions = {
  files: FilesService;
  fetchTile: TileFetcher;
  signal: AbortSignal;
  onProgress: (storedTiles: StoredTiles) => void;
};

/** An incomplete result without a failure was cancelled. */
export type DownloadResult = StoredTiles & { isComplete: boolean; failure: DownloadFailure | null };

/** These can concern a single tile, which must not keep the other tiles from being stored. */
const SKIPPABLE_FAILURES: DownloadFailure[] = ['refused', 'invalidTile', 'serverError'];
const MAX_SKIPPED_TILE_COUNT = 8;

/** Returns the last failure; null when every tile was stored or `signal` was aborted. */
async function storeTiles(
  tiles: readonly Tile[],
  { files, fetchTile, signal }: DownloadOptions,
  onTileStored: (sizeBytes: number) => void,
): Promise<DownloadFailure | null> {
  const controller = new AbortController();
  const stopWorkers = (): void => controller.abort();
  const maxTileCount = Math.min(tiles.length, DOWNLOAD_LIMITS.tileCount);
  let failure: DownloadFailure | null = null;
  let nextIndex = 0;
  let skippedTileCount = 0;
  // Each running request reserves the size of the largest possible tile, so the limit cannot be passed.
  let remainingBytes = DOWNLOAD_LIMITS.sizeBytes;

  async function storeTile(tile: Tile): Promise<DownloadFailure | undefined> {
    remainingBytes -= MAX_TILE_BYTES;
    const result = await fetchTile(tile, controller.signal);
    remainingBytes += MAX_TILE_BYTES - (result.failure ? 0 : result.bytes.length);
    if (result.failure) return result.failure;
    try {
      await files.write(getTileUri(files, tile), result.bytes);
    } catch {
      return 'storageFull';
    }
    onTileStored(result.bytes.length);
    // Routes sample the finest terrain, so its elevations are ready before the first route is measured.
    if (tile.kind === 'terrain' && tile.z === MAX_TILE_ZOOMS.terrain) {
      await decodeAndCacheTerrain(files, tile, result.bytes, signal);
    }
    return undefined;
  }

  async function runWorker(): Promise<void> {
    while (!controller.signal.aborted && nextIndex < maxTileCount && remainingBytes >= MAX_TILE_BYTES) {
      const tileFailure = await storeTile(tiles[nextIndex++]);
      if (!tileFailure || controller.signal.aborted) continue;
      failure = tileFailure;
      if (!SKIPPABLE_FAILURES.includes(tileFailure) || ++skippedTileCount >= MAX_SKIPPED_TILE_COUNT) stopWorkers();
    }
  }

  if (signal.aborted) return null;
  signal.addEventListener('abort', stopWorkers);
  await Promise.all(Array.from({ length: DOWNLOAD_LIMITS.parallelRequestCount }, runWorker));
  signal.removeEventListener('abort', stopWorkers);
  if (signal.aborted) return null;
  return failure ?? (nextIndex < tiles.length ? 'sizeLimit' : null);
}

/** Fetches those of `tiles` that are not on disk, within `DOWNLOAD_LIMITS`. The result is read back from the disk. */
export async function downloadTiles(tiles: readonly Tile[], options: DownloadOptions): Promise<DownloadResult> {
  const { files, onProgress } = options;
  const { missingTiles, ...progress } = await scanTileFiles(files, tiles);
  if (missingTiles.length === 0) return { ...progress, isComplete: true, failure: null };
  onProgress({ ...progress });

  const missingBytes = missingTiles.reduce((sum, tile) => sum + estimateTileBytes(tile), 0);
  if (!hasSpaceFor(missingBytes, await files.getFreeSpaceBytes())) {
    return { ...progress, isComplete: false, failure: 'storageFull' };
  }

  const failure = await storeTiles(missingTiles, options, (sizeBytes) => {
    progress.storedTileCount++;
    progress.sizeBytes += sizeBytes;
    onProgress({ ...progress });
  });
  const { storedTileCount, sizeBytes } = await scanTileFiles(files, tiles);
  return { storedTileCount, sizeBytes, isComplete: storedTileCount === tiles.length, failure };
}
