import type { Position } from '../geodesy';
import { projectOntoSegment, type SurfacePoint, toSurfacePoint } from './surfacePoint';

/** Douglas–Peucker is quadratic in the worst case, so a long path is simplified in spans of this many positions. */
const MAX_SPAN_LENGTH = 128;

/** The point between two indexes that is farthest from their chord, or −1 if none is beyond `toleranceM`. */
function findFarthestIndex(
  points: readonly SurfacePoint[],
  startIndex: number,
  endIndex: number,
  toleranceM: number,
): number {
  let farthestIndex = -1;
  let farthestOffsetM = toleranceM;
  for (let index = startIndex + 1; index < endIndex; index++) {
    const { offsetM } = projectOntoSegment(points[index], points[startIndex], points[endIndex]);
    if (offsetM > farthestOffsetM) {
      farthestIndex = index;
      farthestOffsetM = offsetM;
    }
  }
  return farthestIndex;
}

/** The position of `between` that is farthest from the line from `start` to `end`, if it is beyond `toleranceM`. */
export function findCorner(
  start: Position,
  between: readonly Position[],
  end: Position,
  toleranceM: number,
): Position | null {
  const positions = [start, ...between, end];
  return positions[findFarthestIndex(positions.map(toSurfacePoint), 0, positions.length - 1, toleranceM)] ?? null;
}

/** Keeps both ends, and the positions needed to stay within `toleranceM` of the path (Douglas and Peucker, 1973). */
export function simplifyPath(positions: readonly Position[], toleranceM: number): Position[] {
  const points = positions.map(toSurfacePoint);
  const simplified = positions.slice(0, 1);

  function simplifySpan(startIndex: number, endIndex: number): void {
    const farthestIndex = findFarthestIndex(points, startIndex, endIndex, toleranceM);
    if (farthestIndex < 0) {
      simplified.push(positions[endIndex]);
    } else {
      simplifySpan(startIndex, farthestIndex);
      simplifySpan(farthestIndex, endIndex);
    }
  }

  const lastIndex = positions.length - 1;
  for (let startIndex = 0; startIndex < lastIndex; startIndex += MAX_SPAN_LENGTH) {
    simplifySpan(startIndex, Math.min(startIndex + MAX_SPAN_LENGTH, lastIndex));
  }
  return simplified;
}
