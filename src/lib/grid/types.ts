import type { FeatureCollection } from 'geojson';

import type { Datum, GridPoint, Position } from '../geodesy/types';
import type { MapBounds, Point } from '../map/types';

/** The distance between grid lines; null when only zones are drawn. */
export type GridInterval = 100 | 1000 | 10_000 | 100_000 | null;

export type GridAxis = 'easting' | 'northing';

/** An area with one projection, such as the grid zone 32T. Its positions are on the grid's datum. */
export type GridZone = {
  /** Empty for a local grid, which has a single zone and no boundary. */
  name: string;
  bounds: MapBounds;
  project: (datumPosition: Position) => GridPoint;
  /** `position` is `point` on WGS 84. Returns null outside the lettered squares. */
  getSquareLetters: (point: GridPoint, position: Position) => string | null;
};

export type GridDefinition = {
  datum: Datum;
  /** Without letters, edge labels include the hundreds of kilometres. */
  hasSquareLetters: boolean;
  /** Returns the zones that overlap `datumBounds`, at longitudes that match it. */
  listZones: (datumBounds: MapBounds) => GridZone[];
};

/** `points` are Web Mercator world coordinates on WGS 84. */
export type GridLine = { zoneName: string; axis: GridAxis; valueM: number; points: Point[] };

export type GridAreaLabel = { text: string; position: Position; zoneName?: string };

export type GridOverlay = {
  intervalM: GridInterval;
  hasSquareLetters: boolean;
  /** The area that is covered, which exceeds the viewport. */
  bounds: MapBounds;
  zoom: number;
  lines: GridLine[];
  geoJson: FeatureCollection;
};
