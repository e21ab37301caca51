import { waitForEventLoop } from '../../lib/concurrency/waitForEventLoop';
import { getTilePath } from '../../lib/map/tiles';
import type { StoredTiles, Tile } from '../../lib/regions/types';
import type { FilesService } from '../../services/files';
import { getElevationsUri } from '../terrainFiles';

/** The file system's calls are synchronous on the phone, so a long loop yields to the event loop between batches. */
const FILES_PER_BATCH = 50;

export function getTileUri(files: FilesService, tile: Tile): string {
  return files.getDataUri(getTilePath(tile.kind, tile));
}

async function visitInBatches(tiles: readonly Tile[], visitTile: (tile: Tile) => Promise<void>): Promise<void> {
  for (let startIndex = 0; startIndex < tiles.length; startIndex += FILES_PER_BATCH) {
    if (startIndex > 0) await waitForEventLoop();
    await Promise.all(tiles.slice(startIndex, startIndex + FILES_PER_BATCH).map(visitTile));
  }
}

/** Tiles are validated and written atomically, so a file that exists is a whole tile. */
export async function scanTileFiles(
  files: FilesService,
  tiles: readonly Tile[],
): Promise<StoredTiles & { missingTiles: Tile[] }> {
  const missingTiles: Tile[] = [];
  let sizeBytes = 0;
  await visitInBatches(tiles, async (tile) => {
    const tileSizeBytes = await files.getSizeBytes(getTileUri(files, tile));
    if (tileSizeBytes === null) missingTiles.push(tile);
    else sizeBytes += tileSizeBytes;
  });
  return { missingTiles, sizeBytes, storedTileCount: tiles.length - missingTiles.length };
}

export function deleteTileFiles(files: FilesService, tiles: readonly Tile[]): Promise<void> {
  return visitInBatches(tiles, async (tile) => {
    if (tile.kind === 'terrain') await files.deleteFile(getElevationsUri(files, tile));
    await files.deleteFile(getTileUri(files, tile));
  });
}
