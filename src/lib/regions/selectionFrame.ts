import type { Position } from '../geodesy/types';
import { EQUATOR_LENGTH_M, projectToWorld, unprojectFromWorld, unwrapLongitude } from '../map/mercator';
import type { MapBounds, MapSize, Point, Viewport } from '../map/types';
import { unprojectFromScreen } from '../map/viewport';
import { clamp } from '../math/clamp';

/** The rectangle that the user draws over the map, in fractions of the map's width and height. */
export type SelectionFrame = { left: number; top: number; right: number; bottom: number };

export type FrameCorner = { horizontal: 'left' | 'right'; vertical: 'top' | 'bottom' };

export const INITIAL_FRAME: SelectionFrame = { left: 0.24, top: 0.25, right: 0.76, bottom: 0.75 };

/** In screen points. They keep the corner handles apart and on the screen. */
const MIN_FRAME_SIDE = 56;
const MIN_FRAME_MARGIN = 24;

function moveEdge(edge: number, oppositeEdge: number, delta: number, length: number): number {
  const [gap, margin] = [MIN_FRAME_SIDE / length, MIN_FRAME_MARGIN / length];
  const [min, max] = edge < oppositeEdge ? [margin, oppositeEdge - gap] : [oppositeEdge + gap, 1 - margin];
  return clamp(edge + delta / length, min, max);
}

/** `delta` is in screen points. */
export function moveCorner(frame: SelectionFrame, corner: FrameCorner, delta: Point, size: MapSize): SelectionFrame {
  const { horizontal, vertical } = corner;
  return {
    ...frame,
    [horizontal]: moveEdge(frame[horizontal], horizontal === 'left' ? frame.right : frame.left, delta.x, size.width),
    [vertical]: moveEdge(frame[vertical], vertical === 'top' ? frame.bottom : frame.top, delta.y, size.height),
  };
}

export function getFrameBounds(frame: SelectionFrame, viewport: Viewport): MapBounds {
  const { width, height } = viewport;
  const northWest = unprojectFromScreen({ x: frame.left * width, y: frame.top * height }, viewport);
  const southEast = unprojectFromScreen({ x: frame.right * width, y: frame.bottom * height }, viewport);
  return { west: northWest.longitude, south: southEast.latitude, east: southEast.longitude, north: northWest.latitude };
}

export function getBoundsCenter({ west, south, east, north }: MapBounds): Position {
  const northWest = projectToWorld({ latitude: north, longitude: west });
  const southEast = projectToWorld({ latitude: south, longitude: east });
  const center = unprojectFromWorld({ x: (northWest.x + southEast.x) / 2, y: (northWest.y + southEast.y) / 2 });
  return { latitude: center.latitude, longitude: unwrapLongitude(center.longitude, 0) };
}

/** On a sphere, with the width measured through the centre. */
export function measureBounds(bounds: MapBounds): { widthM: number; heightM: number } {
  const metersPerDegree = EQUATOR_LENGTH_M / 360;
  const parallelScale = Math.cos((getBoundsCenter(bounds).latitude * Math.PI) / 180);
  return {
    widthM: (bounds.east - bounds.west) * metersPerDegree * parallelScale,
    heightM: (bounds.north - bounds.south) * metersPerDegree,
  };
}

/** A closed ring, clockwise from the north-west corner. */
export function getBoundsOutline({ west, south, east, north }: MapBounds): Position[] {
  return [
    { latitude: north, longitude: west },
    { latitude: north, longitude: east },
    { latitude: south, longitude: east },
    { latitude: south, longitude: west },
    { latitude: north, longitude: west },
  ];
}
