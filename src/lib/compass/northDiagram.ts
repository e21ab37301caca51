import { getNorthOffsetDeg, type NorthOffsets } from '../bearing';
import type { NorthReference } from '../settings';

export const NORTH_REFERENCES: readonly NorthReference[] = ['true', 'magnetic', 'grid'];

const PRONG_SPACING_DEG = 24;

/** The prongs from west to east. As in a map's margin, the order is true and the angles are exaggerated. */
export function layOutNorthDiagram(offsets: NorthOffsets): { north: NorthReference; angleDeg: number }[] {
  return [...NORTH_REFERENCES]
    .sort((first, second) => getNorthOffsetDeg(first, offsets) - getNorthOffsetDeg(second, offsets))
    .map((north, index) => ({ north, angleDeg: (index - 1) * PRONG_SPACING_DEG }));
}
