import { Geodesic } from 'geographiclib-geodesic';

import { normalizeBearingDeg } from './angles';
import type { Position } from './types';

/** `bearingDeg` is the true bearing at the start, in [0, 360). */
export type GeodesicLine = { distanceM: number; bearingDeg: number };

/** Solves the inverse geodesic problem on WGS 84. */
export function computeLine(start: Position, end: Position): GeodesicLine {
  const { s12, azi1 } = Geodesic.WGS84.Inverse(start.latitude, start.longitude, end.latitude, end.longitude);
  return { distanceM: s12!, bearingDeg: normalizeBearingDeg(azi1!) };
}

export function computeDistanceM(start: Position, end: Position): number {
  return Geodesic.WGS84.Inverse(start.latitude, start.longitude, end.latitude, end.longitude, Geodesic.DISTANCE).s12!;
}

/** Solves the direct geodesic problem on WGS 84. `bearingDeg` is a true bearing. */
export function computeDestination(start: Position, bearingDeg: number, distanceM: number): Position {
  const { lat2, lon2 } = Geodesic.WGS84.Direct(start.latitude, start.longitude, bearingDeg, distanceM);
  return { latitude: lat2!, longitude: lon2! };
}
