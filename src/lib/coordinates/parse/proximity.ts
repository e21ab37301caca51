import { toRadians } from '../../geodesy/angles';
import type { Position } from '../../geodesy/types';

const EARTH_RADIUS_M = 6_371_009;

/** A position within this distance of another is in the same area of operations. */
const NEARBY_DISTANCE_M = 200_000;

/** The haversine distance: within 0.6% of the geodesic, and fast enough to rank many readings. */
export function estimateDistanceM(first: Position, second: Position): number {
  const latitudeTerm = Math.sin(toRadians(second.latitude - first.latitude) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(second.longitude - first.longitude) / 2) ** 2;
  const scale = Math.cos(toRadians(first.latitude)) * Math.cos(toRadians(second.latitude));
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, latitudeTerm + scale * longitudeTerm)));
}

export function isNearAny(position: Position, origins: Position[], maximumDistanceM = NEARBY_DISTANCE_M): boolean {
  return origins.some((origin) => estimateDistanceM(position, origin) <= maximumDistanceM);
}

export function sortByDistance<Item extends { position: Position }>(items: Item[], origin: Position): Item[] {
  return [...items].sort(
    (first, second) => estimateDistanceM(first.position, origin) - estimateDistanceM(second.position, origin),
  );
}

/** Keeps the first of the items that name the same position. */
export function removeDuplicatePositions<Item extends { position: Position }>(items: Item[]): Item[] {
  return items.filter(
    (item, index) => items.findIndex(({ position }) => estimateDistanceM(position, item.position) < 0.001) === index,
  );
}
