import { estimateDistanceM } from '../coordinates/parse/proximity';
import type { Position } from '../geodesy/types';

export type DistanceFlags = { isFarFromUser: boolean; isFarFromOthers: boolean };

/** Less than the 100 km by which a misread square letter or degree moves a point. */
export const FAR_DISTANCE_M = 75_000;

/** Positions that differ by more latitude than this are further apart than `FAR_DISTANCE_M`. */
const FAR_LATITUDE_DEG = 0.7;

/** Returns for each position whether another one lies within `FAR_DISTANCE_M`. */
export function findNeighbours(positions: Position[]): boolean[] {
  const order = positions.map((_, index) => index);
  order.sort((first, second) => positions[first].latitude - positions[second].latitude);
  const hasNeighbour = positions.map(() => false);
  order.forEach((index, rank) => {
    for (const step of [-1, 1]) {
      for (let otherRank = rank + step; !hasNeighbour[index]; otherRank += step) {
        const other = positions[order[otherRank]];
        if (!other || Math.abs(other.latitude - positions[index].latitude) > FAR_LATITUDE_DEG) break;
        hasNeighbour[index] = estimateDistanceM(positions[index], other) <= FAR_DISTANCE_M;
      }
    }
  });
  return hasNeighbour;
}

/** Of two positions that are far apart, one that is near the user is not the odd one. */
export function flagDistantPositions(positions: Position[], referencePosition?: Position): DistanceFlags[] {
  const hasNeighbour = findNeighbours(positions);
  return positions.map((position, index) => {
    const isNearUser = !!referencePosition && estimateDistanceM(position, referencePosition) <= FAR_DISTANCE_M;
    const isExcused = positions.length === 1 || (isNearUser && !hasNeighbour.includes(true));
    return { isFarFromUser: !!referencePosition && !isNearUser, isFarFromOthers: !hasNeighbour[index] && !isExcused };
  });
}
