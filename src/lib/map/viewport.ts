import type { Position } from '../geodesy/types';
import { clamp } from '../math/clamp';
import { EQUATOR_LENGTH_M, projectToWorld, unprojectFromWorld, unwrapLongitude } from './mercator';
import type { MapBounds, MapCamera, MapSize, Point, Viewport } from './types';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 18;
/** Shows a few 1 km squares on a phone. */
export const DETAIL_ZOOM = 13;

const WORLD_SIZE_AT_ZOOM_0 = 512;
const MAX_FIT_ZOOM = 15;
const MAX_ANIMATED_ZOOM_CHANGE = 3;

/** The width of the world in screen points. */
export function getWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

export function getMetersPerPoint({ center, zoom }: MapCamera): number {
  return (EQUATOR_LENGTH_M * Math.cos((center.latitude * Math.PI) / 180)) / getWorldSize(zoom);
}

export function projectToScreen({ latitude, longitude }: Position, viewport: Viewport): Point {
  const center = projectToWorld(viewport.center);
  const point = projectToWorld({ latitude, longitude: unwrapLongitude(longitude, viewport.center.longitude) });
  const worldSize = getWorldSize(viewport.zoom);
  return {
    x: (point.x - center.x) * worldSize + viewport.width / 2,
    y: (point.y - center.y) * worldSize + viewport.height / 2,
  };
}

/** The longitude is continuous across the screen, so it can pass ±180. */
export function unprojectFromScreen(point: Point, viewport: Viewport): Position {
  const center = projectToWorld(viewport.center);
  const worldSize = getWorldSize(viewport.zoom);
  return unprojectFromWorld({
    x: center.x + (point.x - viewport.width / 2) / worldSize,
    y: clamp(center.y + (point.y - viewport.height / 2) / worldSize, 0, 1),
  });
}

/** `margin` extends every side, in screen points. */
export function getViewportBounds(viewport: Viewport, margin = 0): MapBounds {
  const northWest = unprojectFromScreen({ x: -margin, y: -margin }, viewport);
  const southEast = unprojectFromScreen({ x: viewport.width + margin, y: viewport.height + margin }, viewport);
  return { west: northWest.longitude, south: southEast.latitude, east: southEast.longitude, north: northWest.latitude };
}

/** Returns null when the bounds share no area. */
export function intersectBounds(first: MapBounds, second: MapBounds): MapBounds | null {
  const west = Math.max(first.west, second.west);
  const south = Math.max(first.south, second.south);
  const east = Math.min(first.east, second.east);
  const north = Math.min(first.north, second.north);
  return west < east && south < north ? { west, south, east, north } : null;
}

export function containsBounds(outer: MapBounds, inner: MapBounds): boolean {
  return (
    outer.west <= inner.west && outer.south <= inner.south && outer.east >= inner.east && outer.north >= inner.north
  );
}

/** Returns the camera that shows all `positions` (at least one) with `padding` screen points around them. */
export function fitCamera(positions: readonly Position[], size: MapSize, padding: number): MapCamera {
  const min = { x: Infinity, y: Infinity };
  const max = { x: -Infinity, y: -Infinity };
  for (const { latitude, longitude } of positions) {
    const { x, y } = projectToWorld({ latitude, longitude: unwrapLongitude(longitude, positions[0].longitude) });
    min.x = Math.min(min.x, x);
    min.y = Math.min(min.y, y);
    max.x = Math.max(max.x, x);
    max.y = Math.max(max.y, y);
  }
  const worldSize = Math.min(
    Math.max(1, size.width - 2 * padding) / (max.x - min.x),
    Math.max(1, size.height - 2 * padding) / (max.y - min.y),
  );
  const center = unprojectFromWorld({ x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 });
  return {
    center: { latitude: center.latitude, longitude: unwrapLongitude(center.longitude, 0) },
    zoom: clamp(Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0), MIN_ZOOM, MAX_FIT_ZOOM),
  };
}

export function clampZoom(zoom: number): number {
  return clamp(zoom, MIN_ZOOM, MAX_ZOOM);
}

/** Whether the eye could follow an animation from `viewport` to `camera`. */
export function isCameraNear(viewport: Viewport, camera: MapCamera): boolean {
  const { x, y } = projectToScreen(camera.center, viewport);
  const distance = Math.hypot(x - viewport.width / 2, y - viewport.height / 2);
  return distance <= 2 * viewport.height && Math.abs(camera.zoom - viewport.zoom) <= MAX_ANIMATED_ZOOM_CHANGE;
}
