import type { Feature, FeatureCollection, GeoJsonProperties, Polygon } from 'geojson';

import { computeDestination, type Position } from '../geodesy';
import { createFeatureCollection, createLineFeature, createPointFeature } from './geoJson';
import { getMetersPerPoint } from './viewport';

const ARC_STEP_DEG = 10;
const CONE_HALF_ANGLE_DEG = 20;
/** In screen points. The translucent cones overlap, so the heading fades outwards. */
const CONE_RADII = [30, 40, 50];

function traceArc(center: Position, radiusM: number, startDeg: number, sweepDeg: number): Position[] {
  return Array.from({ length: sweepDeg / ARC_STEP_DEG + 1 }, (_, index) =>
    computeDestination(center, startDeg + index * ARC_STEP_DEG, radiusM),
  );
}

function createPolygonFeature(corners: Position[], properties: GeoJsonProperties = {}): Feature<Polygon> {
  const ring = createLineFeature([...corners, corners[0]]).geometry.coordinates;
  return { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates: [ring] } };
}

export function buildOwnPosition(position: Position, accuracyM: number, isStale: boolean): FeatureCollection {
  const features: Feature[] = [
    createPolygonFeature(traceArc(position, accuracyM, 0, 360 - ARC_STEP_DEG), { kind: 'accuracy', isStale }),
    createPointFeature(position, { kind: 'position', isStale }),
  ];
  return createFeatureCollection(features);
}

export function buildHeadingCone(position: Position, trueHeadingDeg: number, zoom: number): FeatureCollection {
  const metersPerPoint = getMetersPerPoint({ center: position, zoom });
  const startDeg = trueHeadingDeg - CONE_HALF_ANGLE_DEG;
  return createFeatureCollection(
    CONE_RADII.map((radius) =>
      createPolygonFeature([
        position,
        ...traceArc(position, radius * metersPerPoint, startDeg, 2 * CONE_HALF_ANGLE_DEG),
      ]),
    ),
  );
}
