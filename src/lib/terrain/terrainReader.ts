import type { Position } from '../geodesy/types';
import { projectToWorld } from '../map/mercator';
import { getTileAt, getTilePath, MAX_TILE_ZOOMS } from '../map/tiles';
import type { TileAddress } from '../map/types';
import { interpolateElevationM, type TerrainTile } from './terrarium';

/** Resolves to null when the tile is not stored or cannot be decoded. */
export type TerrainReader = (address: TileAddress) => Promise<TerrainTile | null>;

const CACHED_TILE_COUNT = 24;
/** A pixel of a coarser tile spans over 150 m at the equator, which hides most of a route's climb. */
const MIN_SAMPLE_ZOOM = 10;

/** Keeps the most recently used results of `readTile` in memory. */
export function memoizeTerrainReader(readTile: TerrainReader): TerrainReader {
  // In order of last use.
  const cache = new Map<string, Promise<TerrainTile | null>>();

  return (address) => {
    const path = getTilePath('terrain', address);
    const tile = cache.get(path) ?? readTile(address);
    cache.delete(path);
    cache.set(path, tile);
    if (cache.size > CACHED_TILE_COUNT) cache.delete([...cache.keys()][0]);
    return tile;
  };
}

async function sampleElevationM(readTerrain: TerrainReader, position: Position): Promise<number | null> {
  const world = projectToWorld(position);
  for (let z = MAX_TILE_ZOOMS.terrain; z >= MIN_SAMPLE_ZOOM; z--) {
    const tile = await readTerrain(getTileAt(position, z));
    if (tile) return interpolateElevationM(tile, { x: (world.x * 2 ** z) % 1, y: (world.y * 2 ** z) % 1 });
  }
  return null;
}

/** Interpolates each elevation in metres from the finest stored tile; null where there is none. */
export async function sampleElevations(
  readTerrain: TerrainReader,
  positions: readonly Position[],
): Promise<(number | null)[]> {
  const elevationsM: (number | null)[] = [];
  for (const position of positions) elevationsM.push(await sampleElevationM(readTerrain, position));
  return elevationsM;
}
