import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { Position } from '../geodesy/types';

/** `zoom` is MapLibre's: the world is 512 points wide at zoom 0. The map is always north-up. */
export type MapCamera = { center: Position; zoom: number };

/** In screen points. */
export type MapSize = { width: number; height: number };

export type Viewport = MapCamera & MapSize;

/** Degrees. `west < east` always holds, so one of them passes ±180 across the antimeridian. */
export type MapBounds = { west: number; south: number; east: number; north: number };

export type Point = { x: number; y: number };

export type TileAddress = { z: number; x: number; y: number };

export type TileKind = 'base' | 'terrain';

/** Where an overlay is drawn, from bottom to top. Base map labels lie between `grid` and `lines`. */
export type OverlaySlot = 'terrain' | 'grid' | 'lines' | 'markers' | 'position';

export type OverlayLayer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<FillLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;
