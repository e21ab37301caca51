// Decoding a terrain PNG is slow without a JIT compiler, so its elevations are kept in the cache directory.
import { ignoreError } from '../lib/concurrency/ignoreError';
import { runInSlices } from '../lib/map/slicedTask';
import { getTilePath } from '../lib/map/tiles';
import type { TileAddress } from '../lib/map/types';
import { parseElevations, serializeElevations } from '../lib/terrain/elevationFile';
import { decodeTerrarium, type TerrainTile } from '../lib/terrain/terrarium';
import type { FilesService } from '../services/files';

export function getElevationsUri(files: FilesService, { z, x, y }: TileAddress): string {
  return files.getCacheUri(`elevations/${z}-${x}-${y}.f32`);
}

async function readCachedElevations(files: FilesService, address: TileAddress): Promise<TerrainTile | null> {
  try {
    return parseElevations(await files.readBytes(getElevationsUri(files, address)));
  } catch {
    return null;
  }
}

/** Never rejects. Resolves to null when `pngBytes` cannot be decoded or `signal` is aborted. */
export async function decodeAndCacheTerrain(
  files: FilesService,
  address: TileAddress,
  pngBytes: Uint8Array,
  signal?: AbortSignal,
): Promise<TerrainTile | null> {
  const tile = await runInSlices(decodeTerrarium(pngBytes), signal).catch(() => null);
  // After a failed write, the next read decodes the tile again.
  if (tile) await files.write(getElevationsUri(files, address), serializeElevations(tile)).catch(ignoreError);
  return tile;
}

/** Resolves to null when the tile is not stored, or cannot be read or decoded. */
export async function readTerrainFile(files: FilesService, address: TileAddress): Promise<TerrainTile | null> {
  const pngUri = files.getDataUri(getTilePath('terrain', address));
  try {
    if ((await files.getSizeBytes(pngUri)) === null) return null;
    const cachedTile = await readCachedElevations(files, address);
    return cachedTile ?? (await decodeAndCacheTerrain(files, address, await files.readBytes(pngUri)));
  } catch {
    return null;
  }
}
