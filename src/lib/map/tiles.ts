import type { Position } from '../geodesy/types';
import { clamp } from '../math/clamp';
import { projectToWorld } from './mercator';
import type { MapBounds, TileAddress, TileKind } from './types';

/** The highest zoom level stored of each kind. Beyond it the map enlarges these tiles. */
export const MAX_TILE_ZOOMS: Record<TileKind, number> = { base: 14, terrain: 12 };

const TILE_EXTENSIONS: Record<TileKind, string> = { base: 'pbf', terrain: 'png' };

/** Relative to the app's data directory. */
export function getTileDirectory(kind: TileKind): string {
  return `tiles/${kind}`;
}

/** Relative to the app's data directory. */
export function getTilePath(kind: TileKind, { z, x, y }: TileAddress): string {
  return `${getTileDirectory(kind)}/${z}/${x}/${y}.${TILE_EXTENSIONS[kind]}`;
}

export function getTileUrlTemplate(kind: TileKind, directoryUri: string): string {
  return `${directoryUri}/{z}/{x}/{y}.${TILE_EXTENSIONS[kind]}`;
}

/** Wraps `x` around the antimeridian and clamps `y` to the map. */
export function normalizeTile({ z, x, y }: TileAddress): TileAddress {
  const tileCount = 2 ** z;
  return { z, x: ((x % tileCount) + tileCount) % tileCount, y: clamp(y, 0, tileCount - 1) };
}

export function getTileAt(position: Position, z: number): TileAddress {
  const { x, y } = projectToWorld(position);
  return normalizeTile({ z, x: Math.floor(x * 2 ** z), y: Math.floor(y * 2 ** z) });
}

/** The inclusive tile indexes that cover `bounds`. `x` is not wrapped; see `normalizeTile`. */
export function getTileRange(bounds: MapBounds, z: number): { minX: number; maxX: number; minY: number; maxY: number } {
  const tileCount = 2 ** z;
  const northWest = projectToWorld({ latitude: bounds.north, longitude: bounds.west });
  const southEast = projectToWorld({ latitude: bounds.south, longitude: bounds.east });
  const minX = Math.floor(northWest.x * tileCount);
  return {
    minX,
    maxX: Math.min(minX + tileCount - 1, Math.floor(southEast.x * tileCount)),
    minY: Math.max(0, Math.floor(northWest.y * tileCount)),
    maxY: Math.min(tileCount - 1, Math.floor(southEast.y * tileCount)),
  };
}

export function listTiles(bounds: MapBounds, z: number): TileAddress[] {
  const { minX, maxX, minY, maxY } = getTileRange(bounds, z);
  const tiles: TileAddress[] = [];
  for (let y = minY; y <= maxY; y++) {
    for (let x = minX; x <= maxX; x++) tiles.push(normalizeTile({ z, x, y }));
  }
  return tiles;
}
