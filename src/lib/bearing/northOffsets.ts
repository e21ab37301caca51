import { type FormatOptions, getGridSystem } from '../coordinates';
import { computeConvergenceDeg, type Position } from '../geodesy';
import { getMagneticField } from './magneticField';

/** The bearings of the other two norths at one position, clockwise from true north. */
export type NorthOffsets = { declinationDeg: number; convergenceDeg: number };

/** Grid north is that of the grid in which the user reads `position`, and UTM's for formats that are not grids. */
export function getNorthOffsets(position: Position, timeMs: number, formatOptions: FormatOptions): NorthOffsets {
  return {
    declinationDeg: getMagneticField(position, timeMs).declinationDeg,
    convergenceDeg: computeConvergenceDeg(position, getGridSystem(position, formatOptions)),
  };
}
