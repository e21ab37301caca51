import type { Feature, FeatureCollection, GeoJsonProperties, Geometry, LineString, Point } from 'geojson';

import type { Position } from '../geodesy/types';
import { unwrapLongitude } from './mercator';

export type LongitudeLatitude = [longitude: number, latitude: number];

export function toLongitudeLatitude({ latitude, longitude }: Position): LongitudeLatitude {
  return [longitude, latitude];
}

export function createFeatureCollection<FeatureGeometry extends Geometry, Properties>(
  features: Feature<FeatureGeometry, Properties>[],
): FeatureCollection<FeatureGeometry, Properties> {
  return { type: 'FeatureCollection', features };
}

export const NO_FEATURES: FeatureCollection = { type: 'FeatureCollection', features: [] };

export function createPointFeature(position: Position, properties: GeoJsonProperties = {}): Feature<Point> {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: toLongitudeLatitude(position) } };
}

/** Longitudes continue past ±180, so a line across the antimeridian does not circle the world. */
export function createLineFeature(
  positions: readonly Position[],
  properties: GeoJsonProperties = {},
): Feature<LineString> {
  let previousLongitude = positions[0]?.longitude ?? 0;
  const coordinates = positions.map(({ latitude, longitude }) => {
    previousLongitude = unwrapLongitude(longitude, previousLongitude);
    return [previousLongitude, latitude];
  });
  return { type: 'Feature', properties, geometry: { type: 'LineString', coordinates } };
}
