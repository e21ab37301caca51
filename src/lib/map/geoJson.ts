import type { Feature, FeatureCollection, GeoJsonProperties, Geometry, LineString, Point } from 'geojson';

import type { Position } from '../geodesy/types';
import { projectToWorld, unwrapLongitude } from './mercator';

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

function measureWorldDistance({ geometry }: Feature, position: Position): number {
  if (geometry.type !== 'Point') return Infinity;
  const [longitude, latitude] = geometry.coordinates;
  const start = projectToWorld(position);
  const end = projectToWorld({ latitude, longitude: unwrapLongitude(longitude, position.longitude) });
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Chooses among the features under a press (at least one). A point takes precedence over any other geometry. */
export function findNearestFeature(features: readonly Feature[], position: Position): Feature {
  return features.reduce((nearest, feature) =>
    measureWorldDistance(feature, position) < measureWorldDistance(nearest, position) ? feature : nearest,
  );
}
