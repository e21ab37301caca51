import { unwrapLongitude } from './mercator';
import { MAX_TILE_ZOOMS } from './tiles';
import type { MapBounds, MapCamera, Viewport } from './types';
import { getViewportBounds, intersectBounds } from './viewport';

/** An area whose tiles are all on disk, for every zoom level from `minZoom` to `maxZoom`. */
export type TileArea = { bounds: MapBounds; minZoom: number; maxZoom: number };

/** Moves `bounds` by whole turns to the copy of the world that is nearest to `longitude`. */
function unwrapBounds(bounds: MapBounds, longitude: number): MapBounds {
  const middle = (bounds.west + bounds.east) / 2;
  const shiftDeg = unwrapLongitude(middle, longitude) - middle;
  return { ...bounds, west: bounds.west + shiftDeg, east: bounds.east + shiftDeg };
}

export function hasTilesAtCenter(areas: readonly TileArea[], { center, zoom }: MapCamera): boolean {
  return areas.some(({ bounds, minZoom }) => {
    const { west, south, east, north } = unwrapBounds(bounds, center.longitude);
    const { latitude, longitude } = center;
    return zoom >= minZoom && longitude >= west && longitude <= east && latitude >= south && latitude <= north;
  });
}

/**
 * MapLibre draws a missing tile as empty instead of enlarging its parent, so the style must not ask for a zoom level
 * beyond the one stored. An area under the centre decides, and otherwise one in view.
 */
export function getMaxTileZoom(areas: readonly TileArea[], viewport: Viewport): number {
  const viewportBounds = getViewportBounds(viewport);
  const areasAtCenter = areas.filter((area) => hasTilesAtCenter([area], viewport));
  const areasInView = areas.filter(({ bounds }) =>
    intersectBounds(unwrapBounds(bounds, viewport.center.longitude), viewportBounds),
  );
  const decidingAreas = areasAtCenter.length > 0 ? areasAtCenter : areasInView;
  const maxZoom = Math.max(...decidingAreas.map((area) => area.maxZoom));
  // Each change of the result reloads the style, so the limit applies only while the map is zoomed past it.
  return decidingAreas.length > 0 && viewport.zoom >= maxZoom ? maxZoom : MAX_TILE_ZOOMS.base;
}
