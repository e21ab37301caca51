import { WGS84_DATUM, type Position } from '../geodesy';
import { toGeocentric } from '../geodesy/datumShift';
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

/** The chord grows with the geodesic distance and is far cheaper to compute. */
function sortByDistance(waypoints: readonly Waypoint[], origin: Position): Waypoint[] {
  const start = toGeocentric(origin, 0, WGS84_DATUM.ellipsoid);
  return sortByKey(waypoints, ({ position }) => {
    const end = toGeocentric(position, 0, WGS84_DATUM.ellipsoid);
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
