import { MAX_TILE_ZOOMS } from '../map/tiles';
import type { MapBounds, Viewport } from '../map/types';
import { containsBounds, getViewportBounds } from '../map/viewport';

export type ContourUnit = 'm' | 'ft';

/** Everything that determines a set of contours. `interval` is in `unit`. */
export type ContourPlan = {
  bounds: MapBounds;
  mapZoom: number;
  tileZoom: number;
  interval: number;
  unit: ContourUnit;
};

/** The first row whose `minZoom` is reached applies. Below the last there are no contours. */
const INTERVALS = [
  { minZoom: 14, m: 10, ft: 40 },
  { minZoom: 13, m: 20, ft: 80 },
  { minZoom: 12, m: 50, ft: 200 },
  { minZoom: 11, m: 100, ft: 400 },
  { minZoom: 10, m: 200, ft: 1000 },
];
/** Screen points beyond each edge, so that a short pan needs no new contours. */
const MARGIN = 160;

/** Returns null at a zoom without contours. */
export function planContours(viewport: Viewport, unit: ContourUnit): ContourPlan | null {
  const mapZoom = Math.floor(viewport.zoom);
  const intervals = INTERVALS.find(({ minZoom }) => mapZoom >= minZoom);
  if (!intervals) return null;
  return {
    bounds: getViewportBounds(viewport, MARGIN),
    mapZoom,
    // One pixel of these tiles spans 4 to 8 screen points.
    tileZoom: Math.min(mapZoom - 1, MAX_TILE_ZOOMS.terrain),
    interval: intervals[unit],
    unit,
  };
}

/** The returned function gives the same plan for as long as it serves the viewport. */
export function createContourPlanner(unit: ContourUnit): (viewport: Viewport) => ContourPlan | null {
  let plan: ContourPlan | null = null;
  return (viewport) => {
    const isCurrent =
      plan?.mapZoom === Math.floor(viewport.zoom) && containsBounds(plan.bounds, getViewportBounds(viewport));
    if (!isCurrent) plan = planContours(viewport, unit);
    return plan;
  };
}
