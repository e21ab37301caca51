/** The layers of each overlay. The comments name the feature properties that they read. */
import type { ExpressionSpecification, SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { OverlayLayer } from '../map/types';
import { interpolateByZoom } from './expressions';
import { MAP_FONTS } from './fonts';
import { createTextPaint } from './labelLayers';
import type { MapPalette } from './palette';

export type LineVariant = 'primary' | 'track' | 'dashed';

const MARKER_LABEL_LAYOUT: SymbolLayerSpecification['layout'] = {
  'text-field': ['get', 'label'],
  'text-font': MAP_FONTS.bold,
  'text-size': 12,
  'text-anchor': 'top',
  'text-max-width': 9,
};

function matchKind(kind: string): ExpressionSpecification {
  return ['==', ['get', 'kind'], kind];
}

/** `elevation` and `isIndex`. */
export function createContourLayers(palette: MapPalette): OverlayLayer[] {
  const isIndex: ExpressionSpecification = ['==', ['get', 'isIndex'], true];
  return [
    {
      id: 'contour',
      type: 'line',
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': palette.contour,
        'line-width': ['case', isIndex, 1.1, 0.6],
        'line-opacity': ['case', isIndex, 0.85, 0.5],
      },
    },
    {
      id: 'contour-label',
      type: 'symbol',
      filter: isIndex,
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 220,
        'text-field': ['to-string', ['get', 'elevation']],
        'text-font': MAP_FONTS.regular,
        'text-size': 10,
        'text-padding': 10,
      },
      paint: { ...createTextPaint(palette.contourLabel, palette), 'text-halo-color': palette.land },
    },
  ];
}

/** `kind` (`minor`, `major`, `boundary`, `zone` while no squares are drawn, or `label`), `label` and `zoneName`. */
export function createGridLayers(palette: MapPalette): OverlayLayer[] {
  return [
    {
      id: 'grid-minor',
      type: 'line',
      filter: matchKind('minor'),
      paint: { 'line-color': palette.grid, 'line-width': 1, 'line-opacity': 0.8 },
    },
    {
      id: 'grid-major',
      type: 'line',
      filter: matchKind('major'),
      paint: { 'line-color': palette.grid, 'line-width': 1.9, 'line-opacity': 0.9 },
    },
    {
      id: 'grid-boundary',
      type: 'line',
      filter: matchKind('boundary'),
      paint: { 'line-color': palette.zoneBoundary, 'line-width': 2.8, 'line-opacity': 0.85 },
    },
    {
      id: 'grid-zone',
      type: 'line',
      filter: matchKind('zone'),
      paint: {
        'line-color': palette.zoneBoundary,
        'line-width': interpolateByZoom({ 1: 0.4, 3: 0.9, 5: 2 }),
        'line-opacity': interpolateByZoom({ 1: 0.3, 5: 0.8 }),
      },
    },
    {
      id: 'grid-label-zone',
      type: 'symbol',
      filter: matchKind('label'),
      layout: {
        'text-field': ['get', 'zoneName'],
        'text-font': MAP_FONTS.regular,
        'text-size': 10,
        'text-offset': [0, -1.3],
        'text-allow-overlap': true,
      },
      paint: createTextPaint(palette.gridLabel, palette),
    },
    {
      id: 'grid-label',
      type: 'symbol',
      filter: matchKind('label'),
      layout: {
        'text-field': ['get', 'label'],
        'text-font': MAP_FONTS.bold,
        'text-size': 13,
        'text-letter-spacing': 0.06,
        'text-allow-overlap': true,
      },
      paint: createTextPaint(palette.gridLabel, palette),
    },
  ];
}

export function createLineLayers(id: string, variant: LineVariant, palette: MapPalette): OverlayLayer[] {
  const layout = { 'line-cap': 'round', 'line-join': 'round' } as const;
  const paints = {
    primary: { 'line-color': palette.primary, 'line-width': 4 },
    track: { 'line-color': palette.track, 'line-width': 3 },
    dashed: { 'line-color': palette.primary, 'line-width': 2.5, 'line-dasharray': [1.5, 2] },
  };
  const paint = paints[variant];
  return [
    {
      id: `${id}-casing`,
      type: 'line',
      layout,
      paint: { 'line-color': palette.halo, 'line-width': paint['line-width'] + 3, 'line-opacity': 0.85 },
    },
    { id: `${id}-${variant}`, type: 'line', layout, paint },
  ];
}

/** `label`. */
export function createMarkerLayers(id: string, palette: MapPalette): OverlayLayer[] {
  return [
    {
      id: `${id}-dot`,
      type: 'circle',
      paint: {
        'circle-radius': 5,
        'circle-color': palette.halo,
        'circle-stroke-color': palette.primary,
        'circle-stroke-width': 3.5,
      },
    },
    {
      id: `${id}-label`,
      type: 'symbol',
      layout: { ...MARKER_LABEL_LAYOUT, 'text-offset': [0, 1] },
      paint: createTextPaint(palette.label, palette),
    },
  ];
}

/** `image`, `label` and `color`. Every symbol is drawn; a name is left out where it would overlap another. */
export function createWaypointLayers(iconSize: number, palette: MapPalette): OverlayLayer[] {
  return [
    {
      id: 'waypoint',
      type: 'symbol',
      layout: {
        ...MARKER_LABEL_LAYOUT,
        'icon-image': ['get', 'image'],
        'icon-size': interpolateByZoom({ 7: iconSize * 0.6, 12: iconSize }),
        'icon-allow-overlap': true,
        'icon-padding': 0,
        'text-offset': [0, 1.35],
        'text-optional': true,
      },
      paint: { ...createTextPaint(palette.label, palette), 'text-color': ['to-color', ['get', 'color']] },
    },
  ];
}

/** `kind` (`accuracy` or `position`) and `isStale`. */
export function createOwnPositionLayers(palette: MapPalette): OverlayLayer[] {
  const color: ExpressionSpecification = ['case', ['==', ['get', 'isStale'], true], palette.inactive, palette.primary];
  return [
    {
      id: 'own-accuracy',
      type: 'fill',
      filter: matchKind('accuracy'),
      paint: { 'fill-color': color, 'fill-opacity': 0.14 },
    },
    {
      id: 'own-accuracy-outline',
      type: 'line',
      filter: matchKind('accuracy'),
      paint: { 'line-color': color, 'line-width': 1, 'line-opacity': 0.5 },
    },
    {
      id: 'own-position',
      type: 'circle',
      filter: matchKind('position'),
      paint: {
        'circle-radius': 7.5,
        'circle-color': color,
        'circle-stroke-color': palette.halo,
        'circle-stroke-width': 2.5,
      },
    },
  ];
}

export function createHeadingLayers(palette: MapPalette): OverlayLayer[] {
  return [{ id: 'own-heading', type: 'fill', paint: { 'fill-color': palette.primary, 'fill-opacity': 0.17 } }];
}
