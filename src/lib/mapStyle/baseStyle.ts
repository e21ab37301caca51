import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import { getTileDirectory, getTileUrlTemplate, MAX_TILE_ZOOMS } from '../map/tiles';
import type { TileKind } from '../map/types';
import { MAP_ASSETS_DIRECTORY } from './assets';
import { createHillshadeLayer, createLandLayers, createWaterLayers, createWorldLayers } from './groundLayers';
import { createLabelLayers, type LabelOptions } from './labelLayers';
import type { MapPalette } from './palette';
import { createSlotLayer } from './slots';
import { createStructureLayers } from './structureLayers';

export type BaseStyleOptions = LabelOptions & {
  palette: MapPalette;
  /** Resolves a path in the app's data directory. */
  getDataUri: (relativePath: string) => string;
  /** The highest zoom level at which tiles are read; the map enlarges them beyond it. */
  maxTileZoom: number;
  /** A new value renames the tile sources, which drops the tiles that MapLibre has cached as missing. */
  tileRevision: number;
  hasHillshade: boolean;
};

/** Builds the topographic style. Every URL in it is a local file. */
export function buildBaseStyle({
  palette,
  getDataUri,
  maxTileZoom,
  tileRevision,
  hasHillshade,
  ...labelOptions
}: BaseStyleOptions): StyleSpecification {
  const assetsUri = getDataUri(MAP_ASSETS_DIRECTORY);
  const baseSource = `base-${tileRevision}`;
  const terrainSource = `terrain-${tileRevision}`;
  const describeTiles = (kind: TileKind): { tiles: string[]; maxzoom: number } => ({
    tiles: [getTileUrlTemplate(kind, getDataUri(getTileDirectory(kind)))],
    maxzoom: Math.min(maxTileZoom, MAX_TILE_ZOOMS[kind]),
  });

  return {
    version: 8,
    glyphs: `${assetsUri}/glyphs/{fontstack}/{range}.pbf`,
    // A colour transition between night mode and another theme would pass through other channels.
    transition: { duration: 0, delay: 0 },
    sources: {
      world: { type: 'geojson', data: `${assetsUri}/world.geojson`, maxzoom: 9 },
      [baseSource]: { type: 'vector', ...describeTiles('base') },
      [terrainSource]: { type: 'raster-dem', encoding: 'terrarium', tileSize: 256, ...describeTiles('terrain') },
    },
    layers: [
      ...createWorldLayers('world', palette),
      ...createLandLayers(baseSource, palette),
      ...(hasHillshade ? [createHillshadeLayer(terrainSource, palette)] : []),
      // Water covers the relief, because the terrain tiles include the sea floor.
      createSlotLayer('terrain'),
      ...createWaterLayers(baseSource, palette),
      ...createStructureLayers(baseSource, palette),
      createSlotLayer('grid'),
      ...createLabelLayers(baseSource, palette, labelOptions),
      createSlotLayer('lines'),
      createSlotLayer('markers'),
      createSlotLayer('position'),
    ],
  };
}
