import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { encode as encodePng } from 'fast-png';

import { type Field, sampleField } from '../../src/lib/map/isolines';
import type { TileAddress } from '../../src/lib/map/types';
import type { Tile } from '../../src/lib/regions/types';
import { createSampleLayers } from './features';
import { getElevationM, SUMMIT_WORLD, WORLD_SIZE_M } from './terrain';

const TERRAIN_SIDE_PX = 256;
/** Pixels are interpolated from a coarser lattice, which is four times as fast. */
const TERRAIN_CELL_COUNT = 128;
const TERRARIUM_OFFSET_M = 32768;
/** Below this zoom, the features of the massif would merge into one spot. */
const MIN_FEATURE_ZOOM = 9;

let layerIndexes: [name: string, index: GeoJSONVT][] | undefined;

function generateBaseTile({ z, x, y }: TileAddress): Uint8Array {
  if (z < MIN_FEATURE_ZOOM) return new Uint8Array(0);
  layerIndexes ??= Object.entries(createSampleLayers()).map(([name, features]) => [
    name,
    new GeoJSONVT({ type: 'FeatureCollection', features }, { maxZoom: 14 }),
  ]);
  const layers = layerIndexes.flatMap(([name, index]) => {
    const layer = index.getTile(z, x, y);
    return layer ? [[name, layer] as const] : [];
  });
  return fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: 4096 });
}

function sampleTerrain({ z, x, y }: TileAddress): Field {
  const nodeCount = TERRAIN_CELL_COUNT + 1;
  const values = new Float32Array(nodeCount ** 2).map((_, index) => {
    const worldX = (x + (index % nodeCount) / TERRAIN_CELL_COUNT) / 2 ** z;
    const worldY = (y + Math.floor(index / nodeCount) / TERRAIN_CELL_COUNT) / 2 ** z;
    return getElevationM({ x: (worldX - SUMMIT_WORLD.x) * WORLD_SIZE_M, y: (SUMMIT_WORLD.y - worldY) * WORLD_SIZE_M });
  });
  return { columnCount: nodeCount, rowCount: nodeCount, values };
}

function generateTerrainTile(address: TileAddress): Uint8Array {
  const field = sampleTerrain(address);
  const cellsPerPixel = TERRAIN_CELL_COUNT / TERRAIN_SIDE_PX;
  const data = new Uint8Array(TERRAIN_SIDE_PX ** 2 * 3);
  for (let index = 0; index < TERRAIN_SIDE_PX ** 2; index++) {
    const x = ((index % TERRAIN_SIDE_PX) + 0.5) * cellsPerPixel;
    const y = (Math.floor(index / TERRAIN_SIDE_PX) + 0.5) * cellsPerPixel;
    const value = Math.round((sampleField(field, { x, y }) + TERRARIUM_OFFSET_M) * 256);
    data[3 * index] = value >> 16;
    data[3 * index + 1] = value >> 8;
    data[3 * index + 2] = value;
  }
  return encodePng({ width: TERRAIN_SIDE_PX, height: TERRAIN_SIDE_PX, channels: 3, data }, { zlib: { level: 0 } });
}

/** Generates an OpenMapTiles vector tile or a Terrarium PNG of an invented landscape. The result is deterministic. */
export function generateTile(tile: Tile): Uint8Array {
  return tile.kind === 'base' ? generateBaseTile(tile) : generateTerrainTile(tile);
}
