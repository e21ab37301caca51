import type { FeatureCollection, Point } from 'geojson';

import { DEFAULT_LAYER_ID, type Waypoint } from '../waypoints';
import { createFeatureCollection, createPointFeature } from './geoJson';

/** Unsaved waypoints, such as those of an import, need no `id` or `layerId`. */
export type DrawableWaypoint = Pick<Waypoint, 'name' | 'position' | 'symbolCode'> &
  Partial<Pick<Waypoint, 'id' | 'layerId'>>;

type WaypointAppearance = { getImageName: (symbolCode: string) => string; getColor: (layerId: string) => string };

/** Builds the features that `createWaypointLayers` draws. */
export function buildWaypointFeatures(
  waypoints: readonly DrawableWaypoint[],
  { getImageName, getColor }: WaypointAppearance,
): FeatureCollection<Point> {
  return createFeatureCollection(
    waypoints.map(({ id, name, position, symbolCode, layerId = DEFAULT_LAYER_ID }) =>
      createPointFeature(position, {
        waypointId: id,
        label: name,
        image: getImageName(symbolCode),
        color: getColor(layerId),
      }),
    ),
  );
}
