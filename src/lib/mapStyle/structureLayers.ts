/** Buildings, ways and borders. The source layers are those of the OpenMapTiles schema. */
import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import { interpolateByZoom, matchClass } from './expressions';
import type { MapPalette } from './palette';

const IS_MAJOR_ROAD = matchClass('motorway', 'trunk', 'primary', 'secondary');
const IS_ROAD = matchClass('motorway', 'trunk', 'primary', 'secondary', 'tertiary', 'minor', 'service');
const IS_TUNNEL: ExpressionSpecification = ['==', ['get', 'brunnel'], 'tunnel'];

function getRoadWidth(casingWidth: number): ExpressionSpecification {
  const selectWidth = (major: number, minor: number): ExpressionSpecification => ['case', IS_MAJOR_ROAD, major, minor];
  return interpolateByZoom({
    6: selectWidth(0.6, 0),
    11: selectWidth(1.6 + casingWidth, 0.5 + casingWidth / 2),
    14: selectWidth(4 + casingWidth, 2 + casingWidth),
    18: selectWidth(18 + casingWidth, 10 + casingWidth),
  });
}

export function createStructureLayers(source: string, palette: MapPalette): LayerSpecification[] {
  function createWayLayer(
    id: string,
    filter: ExpressionSpecification,
    paint: LineLayerSpecification['paint'],
  ): LayerSpecification {
    return {
      id,
      type: 'line',
      source,
      'source-layer': 'transportation',
      filter,
      layout: { 'line-join': 'round' },
      paint,
    };
  }
  const isSurfaceRoad: ExpressionSpecification = ['all', IS_ROAD, ['!', IS_TUNNEL]];

  return [
    {
      id: 'runway',
      type: 'line',
      source,
      'source-layer': 'aeroway',
      filter: matchClass('runway'),
      paint: { 'line-color': palette.building, 'line-width': interpolateByZoom({ 10: 1.5, 14: 8 }) },
    },
    {
      id: 'building',
      type: 'fill',
      source,
      'source-layer': 'building',
      minzoom: 13,
      paint: { 'fill-color': palette.building, 'fill-opacity': interpolateByZoom({ 13: 0.6, 15: 0.9 }) },
    },
    createWayLayer('road-tunnel', ['all', IS_ROAD, IS_TUNNEL], {
      'line-color': palette.railway,
      'line-opacity': 0.5,
      'line-width': 1.5,
      'line-dasharray': [2, 2],
    }),
    createWayLayer('track', matchClass('track'), {
      'line-color': palette.railway,
      'line-width': interpolateByZoom({ 12: 0.8, 16: 2 }),
      'line-dasharray': [6, 1.5],
    }),
    createWayLayer('path', matchClass('path'), {
      'line-color': palette.path,
      'line-width': interpolateByZoom({ 12: 0.8, 16: 2 }),
      'line-dasharray': [3, 1.5],
    }),
    createWayLayer('road-casing', isSurfaceRoad, { 'line-color': palette.roadCasing, 'line-width': getRoadWidth(1.2) }),
    createWayLayer('road', isSurfaceRoad, {
      'line-color': ['case', IS_MAJOR_ROAD, palette.majorRoad, palette.minorRoad],
      'line-width': getRoadWidth(0),
    }),
    createWayLayer('railway', matchClass('rail', 'transit'), {
      'line-color': palette.railway,
      'line-opacity': ['case', IS_TUNNEL, 0.3, 1],
      'line-width': interpolateByZoom({ 8: 0.6, 16: 2 }),
    }),
    createWayLayer('railway-ties', ['all', matchClass('rail'), ['!', IS_TUNNEL]], {
      'line-color': palette.railway,
      'line-width': interpolateByZoom({ 11: 0, 13: 4, 16: 6 }),
      'line-dasharray': [0.2, 3],
    }),
    createWayLayer('cableway-and-ferry', matchClass('aerialway', 'ferry'), {
      'line-color': palette.railway,
      'line-width': 1,
      'line-dasharray': [8, 2, 1, 2],
    }),
    {
      id: 'border',
      type: 'line',
      source,
      'source-layer': 'boundary',
      minzoom: 8,
      filter: ['all', ['==', ['get', 'admin_level'], 2], ['!=', ['get', 'maritime'], 1]],
      paint: { 'line-color': palette.border, 'line-width': 2, 'line-dasharray': [4, 1.5, 1, 1.5] },
    },
  ];
}
