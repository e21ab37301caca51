/** Chords between Earth-centred points. Over a few kilometres they match geodesics, also at the poles, and cost far less. */
import { ELLIPSOIDS, normalizeLongitudeDeg, type Position, toGeocentric } from '../geodesy';

export type SurfacePoint = { x: number; y: number; z: number };

export function toSurfacePoint(position: Position): SurfacePoint {
  return toGeocentric(position, 0, ELLIPSOIDS.wgs84);
}

export function computeChordM(start: SurfacePoint, end: SurfacePoint): number {
  const x = end.x - start.x;
  const y = end.y - start.y;
  const z = end.z - start.z;
  return Math.sqrt(x * x + y * y + z * z);
}

/** The nearest point of a segment: its `fraction` of the way from `start` to `end`, and its distance from `point`. */
export function projectOntoSegment(
  point: SurfacePoint,
  start: SurfacePoint,
  end: SurfacePoint,
): { fraction: number; offsetM: number } {
  const x = end.x - start.x;
  const y = end.y - start.y;
  const z = end.z - start.z;
  const squaredLength = x * x + y * y + z * z;
  const dotProduct = (point.x - start.x) * x + (point.y - start.y) * y + (point.z - start.z) * z;
  const fraction = dotProduct <= 0 ? 0 : Math.min(1, dotProduct / squaredLength);
  const nearest = { x: start.x + fraction * x, y: start.y + fraction * y, z: start.z + fraction * z };
  return { fraction, offsetM: computeChordM(point, nearest) };
}

/** Linear in latitude and longitude, so only for nearby positions. It takes the short way over the antimeridian. */
export function interpolateNearbyPosition(start: Position, end: Position, fraction: number): Position {
  const longitudeChangeDeg = normalizeLongitudeDeg(end.longitude - start.longitude);
  return {
    latitude: start.latitude + fraction * (end.latitude - start.latitude),
    longitude: normalizeLongitudeDeg(start.longitude + fraction * longitudeChangeDeg),
  };
}
