/** Marching squares for every level in one pass. It traces both contours and grid lines. */
import type { SlicedTask } from './slicedTask';
import type { Point } from './types';

/** Values at the nodes of a lattice, row by row. NaN marks a node without a value. */
export type Field = { columnCount: number; rowCount: number; values: Float32Array | Float64Array };

/** `points` are in lattice units: x is the column and y the row. A loop repeats its first point. */
export type Isoline = { level: number; points: Point[] };

/**
 * Maps the lattice edge where an isoline enters a cell to the edge where it leaves.
 * The edge from node `n` to the next column has the id `2n`, and to the next row `2n + 1`.
 */
type Segments = Map<number, number>;

const [TOP, RIGHT, BOTTOM, LEFT] = [0, 1, 2, 3];

/**
 * The entry and exit sides of a cell, indexed by the corners at or above the level: top left is 8, top right 4,
 * bottom right 2 and bottom left 1. Higher ground is always on the same side, so segments join head to tail.
 */
// prettier-ignore
const CELL_CROSSINGS = [
  [], [LEFT, BOTTOM], [BOTTOM, RIGHT], [LEFT, RIGHT],
  [RIGHT, TOP], [LEFT, BOTTOM, RIGHT, TOP], [BOTTOM, TOP], [LEFT, TOP],
  [TOP, LEFT], [TOP, BOTTOM], [TOP, LEFT, BOTTOM, RIGHT], [TOP, RIGHT],
  [RIGHT, LEFT], [RIGHT, BOTTOM], [BOTTOM, LEFT], [],
];

function collectRowSegments(
  { columnCount, values }: Field,
  row: number,
  interval: number,
  offset: number,
  segmentsByLevel: Map<number, Segments>,
): void {
  const edgeOffsets = [0, 3, 2 * columnCount, 1];
  for (let node = row * columnCount; node < (row + 1) * columnCount - 1; node++) {
    const topLeft = values[node];
    const topRight = values[node + 1];
    const bottomLeft = values[node + columnCount];
    const bottomRight = values[node + columnCount + 1];
    // A NaN corner makes both limits NaN, which skips the cell.
    const minimum = Math.min(topLeft, topRight, bottomLeft, bottomRight);
    const maximum = Math.max(topLeft, topRight, bottomLeft, bottomRight);
    for (let index = Math.floor((minimum - offset) / interval); index * interval + offset <= maximum; index++) {
      const level = index * interval + offset;
      if (level <= minimum) continue;
      const corners =
        (topLeft >= level ? 8 : 0) +
        (topRight >= level ? 4 : 0) +
        (bottomRight >= level ? 2 : 0) +
        (bottomLeft >= level ? 1 : 0);
      let segments = segmentsByLevel.get(level);
      if (!segments) segmentsByLevel.set(level, (segments = new Map()));
      const sides = CELL_CROSSINGS[corners];
      for (let side = 0; side < sides.length; side += 2) {
        segments.set(2 * node + edgeOffsets[sides[side]], 2 * node + edgeOffsets[sides[side + 1]]);
      }
    }
  }
}

function locateCrossing({ columnCount, values }: Field, edge: number, level: number): Point {
  const node = edge >> 1;
  const isVertical = edge % 2 === 1;
  const fraction = (level - values[node]) / (values[node + (isVertical ? columnCount : 1)] - values[node]);
  const column = node % columnCount;
  const row = (node - column) / columnCount;
  return isVertical ? { x: column, y: row + fraction } : { x: column + fraction, y: row };
}

/** Removes the segments that it follows. */
function followSegments(field: Field, level: number, segments: Segments, firstEdge: number): Isoline {
  const points: Point[] = [];
  let edge: number | undefined = firstEdge;
  while (edge !== undefined) {
    points.push(locateCrossing(field, edge, level));
    const nextEdge = segments.get(edge);
    segments.delete(edge);
    edge = nextEdge;
  }
  return { level, points };
}

/** Traces the levels `offset + n × interval`, interpolating linearly between nodes. */
export function* traceIsolines(field: Field, interval: number, offset = 0): SlicedTask<Isoline[]> {
  const segmentsByLevel = new Map<number, Segments>();
  for (let row = 0; row < field.rowCount - 1; row++) {
    collectRowSegments(field, row, interval, offset, segmentsByLevel);
    yield;
  }

  const isolines: Isoline[] = [];
  // By edge, the last level whose isoline leaves a cell through it. An open line starts on any other edge.
  const exitLevels = new Float64Array(2 * field.values.length).fill(NaN);
  for (const [level, segments] of segmentsByLevel) {
    for (const edge of segments.values()) exitLevels[edge] = level;
    for (const edge of segments.keys()) {
      if (exitLevels[edge] === level) continue;
      isolines.push(followSegments(field, level, segments, edge));
      yield;
    }
    // Only loops remain.
    for (const edge of segments.keys()) {
      isolines.push(followSegments(field, level, segments, edge));
      yield;
    }
  }
  return isolines;
}

/** Bilinear interpolation at a point in lattice units. Outside the lattice it extrapolates. */
export function sampleField({ columnCount, rowCount, values }: Field, { x, y }: Point): number {
  const column = Math.max(0, Math.min(Math.floor(x), columnCount - 2));
  const row = Math.max(0, Math.min(Math.floor(y), rowCount - 2));
  const node = row * columnCount + column;
  const top = values[node] + (values[node + 1] - values[node]) * (x - column);
  const bottom =
    values[node + columnCount] + (values[node + columnCount + 1] - values[node + columnCount]) * (x - column);
  return top + (bottom - top) * (y - row);
}
