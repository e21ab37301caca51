// The digits that locate a cell within a 100 km square, common to MGRS, USNG and the British National Grid.
import type { DecodeRefusal, PrecisionDigits, SquareDigits } from './types';

export const SQUARE_SIZE_M = 100_000;
const MAXIMUM_AXIS_DIGITS = 5;

/** Indexed by the number of digits per axis. */
const CELL_SIZES_M = [SQUARE_SIZE_M, 10_000, 1000, 100, 10, 1];

/** Exceeds the rounding error of a projection and its inverse, so a typed whole metre is not truncated to the one below. */
const ROUNDING_ERROR_M = 2e-7;

/** `digitCount` is the number of digits per axis, from 0 to 5. */
export function getCellSizeM(digitCount: number): number {
  return CELL_SIZES_M[digitCount];
}

/** Truncates an easting or northing to the western or southern edge of its cell (NGA.STND.0037). */
export function truncateToCellM(valueM: number, precisionDigits: PrecisionDigits): number {
  const cellSizeM = CELL_SIZES_M[precisionDigits];
  return Math.floor((valueM + ROUNDING_ERROR_M) / cellSizeM) * cellSizeM;
}

/** `truncatedM` is a non-negative result of `truncateToCellM`. */
export function formatSquareOffset(truncatedM: number, precisionDigits: PrecisionDigits): string {
  return String((truncatedM % SQUARE_SIZE_M) / CELL_SIZES_M[precisionDigits]).padStart(precisionDigits, '0');
}

/** Returns the distance from the square's edge to the centre of the cell that `digits` name. */
export function computeCellCentreM(digits: string): number {
  return (Number(digits) + 0.5) * CELL_SIZES_M[digits.length];
}

export function checkSquareDigits({ easting, northing }: SquareDigits): DecodeRefusal | undefined {
  if (easting.length !== northing.length) {
    return { code: 'unequalDigits', values: { digitCount: easting.length + northing.length } };
  }
  if (easting.length > MAXIMUM_AXIS_DIGITS) {
    return { code: 'tooManyDigits', values: { maximum: 2 * MAXIMUM_AXIS_DIGITS } };
  }
  return undefined;
}
