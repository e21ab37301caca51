/** Names and peaks. The source layers are those of the OpenMapTiles schema. */
import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { ContourUnit } from '../terrain/contourPlan';
import { matchClass } from './expressions';
import { MAP_FONTS } from './fonts';
import type { MapPalette } from './palette';

export type LabelOptions = { language: string; elevationUnit: ContourUnit };

const IS_POINT: ExpressionSpecification = ['==', ['geometry-type'], 'Point'];
const IS_SUMMIT: ExpressionSpecification = ['all', IS_POINT, matchClass('peak', 'volcano')];

export function createTextPaint(color: string, palette: MapPalette): SymbolLayerSpecification['paint'] {
  return { 'text-color': color, 'text-halo-color': palette.halo, 'text-halo-width': 1.4 };
}

/** Later layers win where labels collide. */
export function createLabelLayers(
  source: string,
  palette: MapPalette,
  { language, elevationUnit }: LabelOptions,
): LayerSpecification[] {
  // The Latin name precedes the local one, whose script may have no bundled glyphs.
  const name: ExpressionSpecification = [
    'coalesce',
    ['get', `name:${language}`],
    ['get', 'name:latin'],
    ['get', 'name'],
    '',
  ];
  const elevation: ExpressionSpecification = ['to-string', ['get', elevationUnit === 'ft' ? 'ele_ft' : 'ele']];

  function createLabelLayer(
    id: string,
    sourceLayer: string,
    {
      color = palette.label,
      layout,
      ...options
    }: Pick<SymbolLayerSpecification, 'layout' | 'filter' | 'minzoom' | 'maxzoom'> & { color?: string },
  ): LayerSpecification {
    return {
      id,
      type: 'symbol',
      source,
      'source-layer': sourceLayer,
      ...options,
      layout: { 'text-field': name, 'text-font': MAP_FONTS.regular, 'text-size': 11, 'text-max-width': 8, ...layout },
      paint: createTextPaint(color, palette),
    };
  }

  return [
    {
      id: 'cliff',
      type: 'line',
      source,
      'source-layer': 'mountain_peak',
      minzoom: 13,
      filter: matchClass('cliff'),
      paint: { 'line-color': palette.railway, 'line-width': 3, 'line-offset': 1.5, 'line-dasharray': [0.3, 0.8] },
    },
    {
      id: 'peak',
      type: 'circle',
      source,
      'source-layer': 'mountain_peak',
      minzoom: 11,
      filter: IS_SUMMIT,
      paint: {
        'circle-color': palette.label,
        'circle-radius': 2.2,
        'circle-stroke-color': palette.halo,
        'circle-stroke-width': 1,
      },
    },
    createLabelLayer('way-label', 'transportation_name', { minzoom: 14, layout: { 'symbol-placement': 'line' } }),
    createLabelLayer('waterway-label', 'waterway', {
      minzoom: 12,
      color: palette.waterLabel,
      layout: { 'symbol-placement': 'line', 'text-letter-spacing': 0.06 },
    }),
    createLabelLayer('water-label', 'water_name', { color: palette.waterLabel }),
    createLabelLayer('shelter-label', 'poi', {
      minzoom: 13,
      filter: [
        'match',
        ['get', 'subclass'],
        ['alpine_hut', 'wilderness_hut', 'shelter', 'camp_site', 'hospital'],
        true,
        false,
      ],
    }),
    createLabelLayer('hamlet-label', 'place', {
      minzoom: 12,
      filter: matchClass('hamlet', 'suburb', 'isolated_dwelling', 'island'),
    }),
    createLabelLayer('peak-label', 'mountain_peak', {
      minzoom: 11,
      filter: ['all', IS_POINT, matchClass('peak', 'volcano', 'saddle')],
      layout: {
        'text-field': ['concat', name, '\n', elevation],
        'text-anchor': 'top',
        'text-offset': [0, 0.4],
        'text-padding': 8,
        'symbol-sort-key': ['get', 'rank'],
      },
    }),
    createLabelLayer('town-label', 'place', {
      filter: matchClass('city', 'town', 'village'),
      layout: {
        'text-font': MAP_FONTS.bold,
        'text-size': ['match', ['get', 'class'], 'city', 15, 'town', 13, 12],
        'text-padding': 6,
      },
    }),
    createLabelLayer('country-label', 'place', {
      maxzoom: 7,
      filter: matchClass('country'),
      layout: { 'text-size': 12, 'text-letter-spacing': 0.08 },
    }),
  ];
}
