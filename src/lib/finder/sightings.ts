import { ELLIPSOIDS, type Position, toGeocentric, toRadians } from '../geodesy';
import type { WorldVector } from '../orientation/attitude';

/** `altitudeM` is above sea level. */
export type Viewpoint = { position: Position; altitudeM: number | null };
export type FinderPoint = Viewpoint & { id: string; name: string; symbolCode: string; waypointId: string | null };

/** `direction` is a unit vector relative to true north. `chordM` is within 0.1 m of the geodesic up to 45 km. */
export type Sighting = { point: FinderPoint; direction: WorldVector; chordM: number };

/** Closer than this, the error of two GPS altitudes would outweigh their difference. */
const MIN_ELEVATION_RANGE_M = 150;
const MEAN_EARTH_RADIUS_M = 6_371_000;

/** The tangent of the elevation angle, with the Earth's curvature. A point of unknown altitude is on the horizon. */
function computeSlope(viewpoint: Viewpoint, point: Viewpoint, chordM: number): number {
  if (viewpoint.altitudeM === null || point.altitudeM === null || chordM < MIN_ELEVATION_RANGE_M) return 0;
  return (point.altitudeM - viewpoint.altitudeM) / chordM - chordM / (2 * MEAN_EARTH_RADIUS_M);
}

/** Returns the direction of each point from `viewpoint`, nearest first. */
export function computeSightings(viewpoint: Viewpoint, points: readonly FinderPoint[]): Sighting[] {
  const origin = toGeocentric(viewpoint.position, 0, ELLIPSOIDS.wgs84);
  const latitude = toRadians(viewpoint.position.latitude);
  const longitude = toRadians(viewpoint.position.longitude);
  const [sinLatitude, cosLatitude] = [Math.sin(latitude), Math.cos(latitude)];
  const [sinLongitude, cosLongitude] = [Math.sin(longitude), Math.cos(longitude)];

  function computeSighting(point: FinderPoint): Sighting {
    const target = toGeocentric(point.position, 0, ELLIPSOIDS.wgs84);
    const x = target.x - origin.x;
    const y = target.y - origin.y;
    const z = target.z - origin.z;
    const eastM = cosLongitude * y - sinLongitude * x;
    const northM = cosLatitude * z - sinLatitude * (cosLongitude * x + sinLongitude * y);
    const chordM = Math.sqrt(x * x + y * y + z * z);
    const azimuth = Math.atan2(eastM, northM);
    const elevation = Math.atan(computeSlope(viewpoint, point, chordM));
    const level = Math.cos(elevation);
    const direction = { east: Math.sin(azimuth) * level, north: Math.cos(azimuth) * level, up: Math.sin(elevation) };
    return { point, direction, chordM };
  }

  return points.map(computeSighting).sort((first, second) => first.chordM - second.chordM);
}
