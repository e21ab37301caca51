/** Land cover, relief and water. The source layers are those of the OpenMapTiles schema. */
import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import { interpolateByZoom, matchClass } from './expressions';
import type { MapPalette } from './palette';

/** The outline is accurate to a few kilometres, so its sea fades out before it could be taken for a shoreline. */
export function createWorldLayers(source: string, palette: MapPalette): LayerSpecification[] {
  return [
    {
      id: 'background',
      type: 'background',
      paint: { 'background-color': interpolateByZoom({ 7: palette.water, 9: palette.land }) },
    },
    {
      id: 'world-land',
      type: 'fill',
      source,
      maxzoom: 9,
      filter: ['==', ['get', 'kind'], 'land'],
      paint: { 'fill-color': palette.land },
    },
    {
      id: 'world-lines',
      type: 'line',
      source,
      maxzoom: 10,
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': ['match', ['get', 'kind'], 'land', palette.waterLine, palette.border],
        'line-width': 0.8,
        'line-opacity': interpolateByZoom({ 8: 1, 10: 0 }),
      },
    },
  ];
}

export function createLandLayers(source: string, palette: MapPalette): LayerSpecification[] {
  return [
    {
      id: 'landcover',
      type: 'fill',
      source,
      'source-layer': 'landcover',
      filter: matchClass('wood', 'grass', 'wetland', 'rock', 'ice'),
      paint: {
        'fill-color': [
          'match',
          ['get', 'class'],
          'wood',
          palette.wood,
          'rock',
          palette.rock,
          'ice',
          palette.ice,
          palette.scrub,
        ],
        'fill-antialias': false,
      },
    },
    {
      id: 'wetland-outline',
      type: 'line',
      source,
      'source-layer': 'landcover',
      minzoom: 12,
      filter: matchClass('wetland', 'ice'),
      paint: { 'line-color': palette.waterLine, 'line-width': 0.8, 'line-dasharray': [3, 2] },
    },
    {
      id: 'settlement',
      type: 'fill',
      source,
      'source-layer': 'landuse',
      filter: matchClass('residential', 'commercial', 'industrial', 'retail'),
      paint: { 'fill-color': palette.settlement },
    },
    {
      id: 'military-area',
      type: 'line',
      source,
      'source-layer': 'landuse',
      filter: matchClass('military'),
      paint: { 'line-color': palette.path, 'line-width': 3, 'line-opacity': 0.35 },
    },
  ];
}

export function createHillshadeLayer(source: string, palette: MapPalette): LayerSpecification {
  return {
    id: 'hillshade',
    type: 'hillshade',
    source,
    minzoom: 7,
    paint: {
      'hillshade-shadow-color': palette.hillShadow,
      'hillshade-accent-color': palette.hillShadow,
      'hillshade-highlight-color': palette.hillHighlight,
      'hillshade-exaggeration': interpolateByZoom({ 7: 0.2, 10: 0.45, 13: 0.3, 16: 0.15 }),
    },
  };
}

export function createWaterLayers(source: string, palette: MapPalette): LayerSpecification[] {
  return [
    {
      id: 'waterway',
      type: 'line',
      source,
      'source-layer': 'waterway',
      filter: ['!=', ['get', 'brunnel'], 'tunnel'],
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': palette.waterLine,
        'line-opacity': ['case', ['==', ['get', 'intermittent'], 1], 0.55, 1],
        'line-width': interpolateByZoom({
          9: ['case', matchClass('river', 'canal'), 1, 0.4],
          16: ['case', matchClass('river', 'canal'), 4, 1.6],
        }),
      },
    },
    {
      id: 'water',
      type: 'fill',
      source,
      'source-layer': 'water',
      filter: ['!=', ['get', 'brunnel'], 'tunnel'],
      paint: { 'fill-color': palette.water },
    },
  ];
}
