// The World Geographic Reference System (NGA.STND.0037), on WGS 84: a 15° quadrangle, a 1° quadrangle, then minutes.
import type { Position } from '../geodesy/types';
import { computeGraticuleCellCentre, getGraticuleCell, type Graticule } from './graticuleCell';
import { checkSquareDigits } from './squareDigits';
import type { DecodeResult, GeorefFields } from './types';

const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';
const QUADRANGLE_SIZE_DEG = 15;
const LETTERS_PATTERN = /^[A-HJ-NP-Z][A-HJ-M]([A-HJ-NP-Q]{2})?$/;

/** Two digits are whole minutes, and each further digit is a decimal. */
function getCellsPerDegree(digitCount: number): number {
  return digitCount === 0 ? 1 : 60 * 10 ** (digitCount - 2);
}

function getGraticule(cellsPerDegree: number): Graticule {
  return { columnCount: 360 * cellsPerDegree, rowCount: 180 * cellsPerDegree };
}

/** `digitCount` is per axis, from 2 (1′) to 5 (0.001′). */
export function encodeGeoref(position: Position, digitCount: number): GeorefFields {
  const cellsPerDegree = getCellsPerDegree(digitCount);
  const { column, row } = getGraticuleCell(position, getGraticule(cellsPerDegree));
  const wholeDegrees = [Math.floor(column / cellsPerDegree), Math.floor(row / cellsPerDegree)];
  const letters = [
    ...wholeDegrees.map((degrees) => LETTERS[Math.floor(degrees / QUADRANGLE_SIZE_DEG)]),
    ...wholeDegrees.map((degrees) => LETTERS[degrees % QUADRANGLE_SIZE_DEG]),
  ];
  return {
    letters: letters.join(''),
    easting: String(column % cellsPerDegree).padStart(digitCount, '0'),
    northing: String(row % cellsPerDegree).padStart(digitCount, '0'),
  };
}

export function decodeGeoref(fields: GeorefFields): DecodeResult {
  const { letters, easting, northing } = fields;
  const refusal = checkSquareDigits(fields);
  if (refusal) return { refusal };
  const hasValidDigitCount = easting.length === 0 || (letters.length === 4 && easting.length >= 2);
  if (!LETTERS_PATTERN.test(letters) || !hasValidDigitCount) {
    return { refusal: { code: 'invalidGeoref', values: { text: letters + easting + northing } } };
  }

  const [column, row, degreeColumn, degreeRow] = [...letters].map((letter) => LETTERS.indexOf(letter));
  if (letters.length === 2) {
    return { position: computeGraticuleCellCentre({ column, row }, getGraticule(1 / QUADRANGLE_SIZE_DEG)) };
  }

  const minutes = Math.max(Number(easting.slice(0, 2)), Number(northing.slice(0, 2)));
  if (minutes >= 60) return { refusal: { code: 'minutesOutOfRange', values: { minutes } } };
  const cellsPerDegree = getCellsPerDegree(easting.length);
  const cell = {
    column: (column * QUADRANGLE_SIZE_DEG + degreeColumn) * cellsPerDegree + Number(easting),
    row: (row * QUADRANGLE_SIZE_DEG + degreeRow) * cellsPerDegree + Number(northing),
  };
  return { position: computeGraticuleCellCentre(cell, getGraticule(cellsPerDegree)) };
}
