import type { TileArea } from '../map/tileCoverage';
import { getTileRange, listTiles, MAX_TILE_ZOOMS } from '../map/tiles';
import type { TileKind } from '../map/types';
import { clamp } from '../math/clamp';
import type { Tile } from './types';

type TileLevel = { kind: TileKind; z: number };

export type AreaEstimate = { tileCount: number; sizeBytes: number };

/** Hillshade starts at map zoom 7, which reads terrain tiles of zoom 8. */
const MIN_TERRAIN_ZOOM = 8;

/** Rounded means of uncompressed OpenMapTiles tiles around Innsbruck, indexed by zoom. Cities are larger. */
const BASE_TILE_KILOBYTES = [40, 40, 40, 40, 300, 350, 300, 450, 400, 350, 150, 60, 35, 20, 15];
const TERRAIN_TILE_KILOBYTES = 100;

/** Coarsest first. At one map zoom, contours read the terrain one level below it and hillshade one level above. */
function listLevels({ minZoom, maxZoom }: TileArea): TileLevel[] {
  const minTerrainZoom = clamp(minZoom - 1, MIN_TERRAIN_ZOOM, MAX_TILE_ZOOMS.terrain);
  const maxTerrainZoom = Math.min(maxZoom + 1, MAX_TILE_ZOOMS.terrain);
  const levels: TileLevel[] = [];
  for (let z = 0; z <= MAX_TILE_ZOOMS.base; z++) {
    if (z >= minZoom && z <= maxZoom) levels.push({ kind: 'base', z });
    if (z >= minTerrainZoom && z <= maxTerrainZoom) levels.push({ kind: 'terrain', z });
  }
  return levels;
}

export function listAreaTiles(area: TileArea): Tile[] {
  return listLevels(area).flatMap(({ kind, z }) => listTiles(area.bounds, z).map((address) => ({ kind, ...address })));
}

export function estimateTileBytes({ kind, z }: TileLevel): number {
  return 1000 * (kind === 'base' ? BASE_TILE_KILOBYTES[z] : TERRAIN_TILE_KILOBYTES);
}

/** The tile count is exact. The time does not depend on the size of the area. */
export function estimateArea(area: TileArea): AreaEstimate {
  const estimate = { tileCount: 0, sizeBytes: 0 };
  for (const level of listLevels(area)) {
    const { minX, maxX, minY, maxY } = getTileRange(area.bounds, level.z);
    const tileCount = (maxX - minX + 1) * (maxY - minY + 1);
    estimate.tileCount += tileCount;
    estimate.sizeBytes += tileCount * estimateTileBytes(level);
  }
  return estimate;
}

/** Lists the tiles of `area` that belong to none of `otherAreas`. */
export function listExclusiveTiles(area: TileArea, otherAreas: readonly TileArea[]): Tile[] {
  let tiles = listAreaTiles(area);
  for (const otherArea of otherAreas) {
    const ranges: Record<TileKind, ReturnType<typeof getTileRange>[]> = { base: [], terrain: [] };
    for (const { kind, z } of listLevels(otherArea)) ranges[kind][z] = getTileRange(otherArea.bounds, z);
    tiles = tiles.filter(({ kind, z, x, y }) => {
      const range = ranges[kind][z];
      if (!range || y < range.minY || y > range.maxY) return true;
      // The mask wraps the offset around the antimeridian.
      const columnOffset = (x - range.minX) & (2 ** z - 1);
      return columnOffset > range.maxX - range.minX;
    });
  }
  return tiles;
}
