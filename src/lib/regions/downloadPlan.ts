import { projectToWorld, unprojectFromWorld } from '../map/mercator';
import type { TileArea } from '../map/tileCoverage';
import { MAX_TILE_ZOOMS } from '../map/tiles';
import type { MapBounds, Viewport } from '../map/types';
import { getViewportBounds } from '../map/viewport';
import { type AreaEstimate, estimateArea } from './areaTiles';
import { DOWNLOAD_LIMITS, MAX_TILE_BYTES } from './tileServers';

export const MAX_PART_COUNT = 24;

/** A download leaves this much free, so that waypoints and tracks can still be saved. */
const RESERVED_SPACE_BYTES = 50_000_000;

/** `parts` is empty when the area needs more than `MAX_PART_COUNT` downloads. */
export type DownloadPlan = AreaEstimate & { parts: TileArea[] };

export function hasSpaceFor(sizeBytes: number, freeSpaceBytes: number): boolean {
  return sizeBytes + RESERVED_SPACE_BYTES <= freeSpaceBytes;
}

function fitsOneDownload(area: TileArea): boolean {
  const { tileCount, sizeBytes } = estimateArea(area);
  // A download stops when one more tile of the maximum size could pass the limit.
  return tileCount <= DOWNLOAD_LIMITS.tileCount && sizeBytes <= DOWNLOAD_LIMITS.sizeBytes - MAX_TILE_BYTES;
}

/** Splits `bounds` into at least `minPartCount` parts that are about square on the map, in rows from the north-west. */
function splitBounds(bounds: MapBounds, minPartCount: number): MapBounds[] {
  const start = projectToWorld({ latitude: bounds.north, longitude: bounds.west });
  const end = projectToWorld({ latitude: bounds.south, longitude: bounds.east });
  const [width, height] = [end.x - start.x, end.y - start.y];
  const columnCount = Math.min(minPartCount, Math.round(Math.sqrt((minPartCount * width) / height)) || 1);
  const rowCount = Math.ceil(minPartCount / columnCount);

  const getLongitude = (column: number): number =>
    column === columnCount ? bounds.east : bounds.west + ((bounds.east - bounds.west) * column) / columnCount;
  const getLatitude = (row: number): number => {
    if (row === 0) return bounds.north;
    return row === rowCount
      ? bounds.south
      : unprojectFromWorld({ x: 0, y: start.y + (height * row) / rowCount }).latitude;
  };

  return Array.from({ length: columnCount * rowCount }, (_, index) => {
    const [column, row] = [index % columnCount, Math.floor(index / columnCount)];
    return {
      west: getLongitude(column),
      south: getLatitude(row + 1),
      east: getLongitude(column + 1),
      north: getLatitude(row),
    };
  });
}

export function planDownload(area: TileArea): DownloadPlan {
  const estimate = estimateArea(area);
  const minPartCount = Math.ceil(estimate.sizeBytes / DOWNLOAD_LIMITS.sizeBytes);
  for (let partCount = Math.max(1, minPartCount); partCount <= MAX_PART_COUNT; partCount++) {
    const parts = splitBounds(area.bounds, partCount).map((bounds) => ({ ...area, bounds }));
    if (parts.length <= MAX_PART_COUNT && parts.every(fitsOneDownload)) return { ...estimate, parts };
  }
  return { ...estimate, parts: [] };
}

/** The tiles that the map draws in `viewport`. */
export function getViewArea(viewport: Viewport): TileArea {
  const zoom = Math.min(Math.floor(viewport.zoom), MAX_TILE_ZOOMS.base);
  return { bounds: getViewportBounds(viewport), minZoom: zoom, maxZoom: zoom };
}
