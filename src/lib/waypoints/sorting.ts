import { toRadians, WGS84_DATUM, type Position } from '../geodesy';
import type { Settings } from '../settings';
import { foldText } from './search';
import type { Waypoint } from './types';

export type WaypointSortOrder = Settings['waypointSortOrder'];

const NUMBER_KEY_LENGTH = 16;

function sortByKey<Item, Key extends string | number>(items: readonly Item[], getKey: (item: Item) => Key): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => (first.key < second.key ? -1 : Number(first.key > second.key)))
    .map(({ item }) => item);
}

/** Orders "CP 2" before "CP 10". Keys replace Intl.Collator, which in Hermes is a native call per comparison. */
export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return sortByKey(items, ({ name }) =>
    foldText(name).replace(/\d+/g, (digits) => digits.padStart(NUMBER_KEY_LENGTH, '0')),
  );
}

/** Earth-centred coordinates of a point on the WGS 84 ellipsoid (IOGP Guidance Note 7-2, method 9602). */
function convertToGeocentric({ latitude, longitude }: Position): { x: number; y: number; z: number } {
  const { semiMajorAxisM, inverseFlattening } = WGS84_DATUM.ellipsoid;
  const eccentricitySquared = (2 - 1 / inverseFlattening) / inverseFlattening;
  const sinLatitude = Math.sin(toRadians(latitude));
  const normalRadiusM = semiMajorAxisM / Math.sqrt(1 - eccentricitySquared * sinLatitude ** 2);
  const axisDistanceM = normalRadiusM * Math.cos(toRadians(latitude));
  return {
    x: axisDistanceM * Math.cos(toRadians(longitude)),
    y: axisDistanceM * Math.sin(toRadians(longitude)),
    z: normalRadiusM * (1 - eccentricitySquared) * sinLatitude,
  };
}

/** The chord grows with the geodesic distance and is far cheaper to compute. */
function sortByDistance(waypoints: readonly Waypoint[], origin: Position): Waypoint[] {
  const start = convertToGeocentric(origin);
  return sortByKey(waypoints, ({ position }) => {
    const end = convertToGeocentric(position);
    return Math.hypot(end.x - start.x, end.y - start.y, end.z - start.z);
  });
}

/** Puts the nearest or the newest first. Without an `origin`, the distance order falls back to the name order. */
export function sortWaypoints(
  waypoints: readonly Waypoint[],
  order: WaypointSortOrder,
  origin: Position | null,
): Waypoint[] {
  if (order === 'date') return sortByKey(waypoints, ({ createdAt }) => -createdAt);
  return order === 'distance' && origin ? sortByDistance(waypoints, origin) : sortByName(waypoints);
}
