/** Web Mercator (EPSG:3857). World coordinates run from 0 to 1, eastwards and southwards. */
import type { Position } from '../geodesy/types';
import { clamp } from '../math/clamp';
import type { Point } from './types';

export const MAX_LATITUDE_DEG = 85.051129;
export const EQUATOR_LENGTH_M = 40_075_016.686;

export function projectToWorld({ latitude, longitude }: Position): Point {
  const clampedLatitude = clamp(latitude, -MAX_LATITUDE_DEG, MAX_LATITUDE_DEG);
  return {
    x: longitude / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan((clampedLatitude * Math.PI) / 180)) / (2 * Math.PI),
  };
}

/** The longitude is not normalised: it passes ±180 when `x` is outside 0 to 1. */
export function unprojectFromWorld({ x, y }: Point): Position {
  return {
    latitude: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    longitude: (x - 0.5) * 360,
  };
}

/** Returns the equivalent of `longitude` that is within 180° of `referenceLongitude`. */
export function unwrapLongitude(longitude: number, referenceLongitude: number): number {
  return longitude + 360 * Math.round((referenceLongitude - longitude) / 360);
}
