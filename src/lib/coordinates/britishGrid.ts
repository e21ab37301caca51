// Lettered references of the British National Grid (Ordnance Survey), on OSGB36 through EPSG:1314, not OSTN15.
import { isInLocalGrid, projectToLocalGrid, unprojectFromLocalGrid } from '../geodesy/localGrid';
import { BRITISH_NATIONAL_GRID } from '../geodesy/localGridPresets';
import type { Position } from '../geodesy/types';
import {
  checkSquareDigits,
  computeCellCentreM,
  formatSquareOffset,
  SQUARE_SIZE_M,
  truncateToCellM,
} from './squareDigits';
import type { BritishGridFields, DecodeResult, PrecisionDigits } from './types';

/** The 100 km squares by row, from south to north. */
const SQUARES = [
  'SV SW SX SY SZ TV TW',
  'SQ SR SS ST SU TQ TR',
  'SL SM SN SO SP TL TM',
  'SF SG SH SJ SK TF TG',
  'SA SB SC SD SE TA TB',
  'NV NW NX NY NZ OV OW',
  'NQ NR NS NT NU OQ OR',
  'NL NM NN NO NP OL OM',
  'NF NG NH NJ NK OF OG',
  'NA NB NC ND NE OA OB',
  'HV HW HX HY HZ JV JW',
  'HQ HR HS HT HU JQ JR',
  'HL HM HN HO HP JL JM',
].map((row) => row.split(' '));

/** Returns null outside the lettered squares. */
export function encodeBritishGrid(position: Position, precisionDigits: PrecisionDigits): BritishGridFields | null {
  if (!isInLocalGrid(position, BRITISH_NATIONAL_GRID)) return null;
  const point = projectToLocalGrid(position, BRITISH_NATIONAL_GRID);
  const eastingM = truncateToCellM(point.eastingM, precisionDigits);
  const northingM = truncateToCellM(point.northingM, precisionDigits);
  const square = SQUARES[Math.floor(northingM / SQUARE_SIZE_M)]?.[Math.floor(eastingM / SQUARE_SIZE_M)];
  if (square === undefined) return null;
  return {
    square,
    easting: formatSquareOffset(eastingM, precisionDigits),
    northing: formatSquareOffset(northingM, precisionDigits),
  };
}

export function decodeBritishGrid(fields: BritishGridFields): DecodeResult {
  const { square, easting, northing } = fields;
  const row = SQUARES.findIndex((squares) => squares.includes(square));
  if (row < 0) return { refusal: { code: 'invalidBritishSquare', values: { square } } };
  const refusal = checkSquareDigits(fields);
  if (refusal) return { refusal };

  const centre = {
    eastingM: SQUARES[row].indexOf(square) * SQUARE_SIZE_M + computeCellCentreM(easting),
    northingM: row * SQUARE_SIZE_M + computeCellCentreM(northing),
  };
  return { position: unprojectFromLocalGrid(centre, BRITISH_NATIONAL_GRID) };
}
