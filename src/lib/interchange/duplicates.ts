import type { Position } from '../geodesy';

/** About one metre. Other apps round coordinates to five or six decimals. */
const TOLERANCE_DEG = 1e-5;
const NEIGHBOUR_OFFSETS = [0, -1, 1];

type NamedPosition = { name: string; position: Position };

/** Finds, in constant time, a point that has the same name and position as another. */
export type DuplicateIndex<Point> = { add: (point: Point) => void; find: (point: NamedPosition) => Point | undefined };

export function isSamePosition(first: Position, second: Position): boolean {
  return (
    Math.abs(first.latitude - second.latitude) <= TOLERANCE_DEG &&
    Math.abs(first.longitude - second.longitude) <= TOLERANCE_DEG
  );
}

function getCellKey({ latitude, longitude }: Position, rowOffset = 0, columnOffset = 0): string {
  return `${Math.floor(latitude / TOLERANCE_DEG) + rowOffset} ${Math.floor(longitude / TOLERANCE_DEG) + columnOffset}`;
}

export function createDuplicateIndex<Point extends NamedPosition>(
  points: readonly Point[] = [],
): DuplicateIndex<Point> {
  const cellsByName = new Map<string, Map<string, Point>>();

  function add(point: Point): void {
    const cells = cellsByName.get(point.name) ?? new Map<string, Point>();
    cellsByName.set(point.name, cells.set(getCellKey(point.position), point));
  }

  function find({ name, position }: NamedPosition): Point | undefined {
    const cells = cellsByName.get(name);
    if (!cells) return undefined;
    return NEIGHBOUR_OFFSETS.flatMap((rowOffset) =>
      NEIGHBOUR_OFFSETS.flatMap((columnOffset) => cells.get(getCellKey(position, rowOffset, columnOffset)) ?? []),
    ).find((candidate) => isSamePosition(candidate.position, position));
  }

  points.forEach(add);
  return { add, find };
}

/** The indices of the `candidates` that repeat one of `existingPoints`. */
export function findDuplicateIndices(
  candidates: readonly NamedPosition[],
  existingPoints: readonly NamedPosition[],
): number[] {
  const duplicateIndex = createDuplicateIndex(existingPoints);
  return candidates.flatMap((candidate, index) => (duplicateIndex.find(candidate) ? index : []));
}
