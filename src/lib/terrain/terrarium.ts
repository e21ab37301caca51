import { type Field, sampleField } from '../map/isolines';
import type { SlicedTask } from '../map/slicedTask';
import type { Point } from '../map/types';
import { decodePng } from './png';

/** Elevations above sea level in metres, with one node at the centre of each pixel. */
export type TerrainTile = Field;

/** Metres = red × 256 + green + blue / 256 − 32768 (tilezen/joerd, docs/formats.md). */
export function* decodeTerrarium(pngBytes: Uint8Array): SlicedTask<TerrainTile> {
  const { width, height, channelCount, pixels } = yield* decodePng(pngBytes);
  const values = new Float32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let index = y * width; index < (y + 1) * width; index++) {
      const offset = index * channelCount;
      values[index] = pixels[offset] * 256 + pixels[offset + 1] + pixels[offset + 2] / 256 - 32768;
    }
    yield;
  }
  return { columnCount: width, rowCount: height, values };
}

/** `x` and `y` are fractions of the tile's side, from its north-west corner. */
export function interpolateElevationM(tile: TerrainTile, { x, y }: Point): number {
  return sampleField(tile, { x: x * tile.columnCount - 0.5, y: y * tile.rowCount - 0.5 });
}
