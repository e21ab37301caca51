// The letters of 100 km squares (NGA.STND.0037). I and O are never used.
import { ELLIPSOIDS } from '../geodesy/ellipsoids';
import { UPS_ZONE } from '../geodesy/gridZones';
import type { Datum, GridPoint, UtmPoint } from '../geodesy/types';
import { SQUARE_SIZE_M } from './squareDigits';

export type MgrsFormat = 'mgrs' | 'usng';

/** AL, the old scheme, shifts the row letters by 1,000 km relative to AA. */
export type Lettering = 'AA' | 'AL';

/** Indexed by (zone − 1) mod 3. The first column starts at easting 100 km. */
const UTM_COLUMNS = ['ABCDEFGH', 'JKLMNPQR', 'STUVWXYZ'];
const UTM_ROWS = 'ABCDEFGHJKLMNPQRSTUV';

/** The distance after which row letters repeat. */
export const ROW_PERIOD_M = UTM_ROWS.length * SQUARE_SIZE_M;

/** `firstColumn` and `firstRow` are the easting and northing of the first letter, in units of 100 km. */
type PolarBand = { columns: string; firstColumn: number; rows: string; firstRow: number };

const SOUTH_POLAR_ROWS = { rows: 'ABCDEFGHJKLMNPQRSTUVWXYZ', firstRow: 8 };
const NORTH_POLAR_ROWS = { rows: 'ABCDEFGHJKLMNP', firstRow: 13 };
const POLE_COLUMN = 20;

const POLAR_BANDS: Record<string, PolarBand> = {
  A: { columns: 'JKLPQRSTUXYZ', firstColumn: 8, ...SOUTH_POLAR_ROWS },
  B: { columns: 'ABCFGHJKLPQR', firstColumn: POLE_COLUMN, ...SOUTH_POLAR_ROWS },
  Y: { columns: 'RSTUXYZ', firstColumn: 13, ...NORTH_POLAR_ROWS },
  Z: { columns: 'ABCFGHJ', firstColumn: POLE_COLUMN, ...NORTH_POLAR_ROWS },
};

const AL_ELLIPSOIDS = [
  ELLIPSOIDS.clarke1866,
  ELLIPSOIDS.clarke1880,
  ELLIPSOIDS.bessel1841,
  ELLIPSOIDS.bessel1841Namibia,
];

/** Admits the published variants of each ellipsoid; the nearest other one, Krassovsky 1940, differs by 4 m. */
const AXIS_TOLERANCE_M = 1;

/** MGRS uses AL on the Clarke and Bessel ellipsoids. USNG uses AA on every ellipsoid. */
export function getLettering(format: MgrsFormat, { ellipsoid }: Datum): Lettering {
  if (format === 'usng' || ellipsoid === ELLIPSOIDS.wgs84) return 'AA';
  const isClarkeOrBessel = AL_ELLIPSOIDS.some(
    ({ semiMajorAxisM }) => Math.abs(semiMajorAxisM - ellipsoid.semiMajorAxisM) < AXIS_TOLERANCE_M,
  );
  return isClarkeOrBessel ? 'AL' : 'AA';
}

export function isPolarBand(band: string): boolean {
  return Object.hasOwn(POLAR_BANDS, band);
}

export function getPolarBand({ hemisphere, eastingM }: UtmPoint): string {
  const [westBand, eastBand] = hemisphere === 'N' ? 'YZ' : 'AB';
  return eastingM < POLE_COLUMN * SQUARE_SIZE_M ? westBand : eastBand;
}

function getRowOffset(zone: number, lettering: Lettering): number {
  return (zone % 2 === 0 ? 5 : 0) + (lettering === 'AL' ? 10 : 0);
}

/** Returns the column and row letters of the square that contains `point`, which must lie in a lettered square. */
export function getSquareLetters(point: UtmPoint, lettering: Lettering): string {
  const column = Math.floor(point.eastingM / SQUARE_SIZE_M);
  const row = Math.floor(point.northingM / SQUARE_SIZE_M);
  if (point.zone === UPS_ZONE) {
    const { columns, firstColumn, rows, firstRow } = POLAR_BANDS[getPolarBand(point)];
    return columns[column - firstColumn] + rows[row - firstRow];
  }
  const rowIndex = (row + getRowOffset(point.zone, lettering)) % UTM_ROWS.length;
  return UTM_COLUMNS[(point.zone - 1) % 3][column - 1] + UTM_ROWS[rowIndex];
}

/** Returns the square's south-west corner with its northing modulo `ROW_PERIOD_M`, or null for letters not in `zone`. */
export function findUtmSquareCorner(square: string, zone: number, lettering: Lettering): GridPoint | null {
  const columnIndex = UTM_COLUMNS[(zone - 1) % 3].indexOf(square[0]);
  const rowIndex = UTM_ROWS.indexOf(square[1]);
  if (square.length !== 2 || columnIndex < 0 || rowIndex < 0) return null;
  const row = (rowIndex - getRowOffset(zone, lettering) + UTM_ROWS.length) % UTM_ROWS.length;
  return { eastingM: (columnIndex + 1) * SQUARE_SIZE_M, northingM: row * SQUARE_SIZE_M };
}

/** Returns the square's south-west corner, or null for letters not in the polar `band`. */
export function findPolarSquareCorner(square: string, band: string): GridPoint | null {
  const { columns, firstColumn, rows, firstRow } = POLAR_BANDS[band];
  const columnIndex = columns.indexOf(square[0]);
  const rowIndex = rows.indexOf(square[1]);
  if (square.length !== 2 || columnIndex < 0 || rowIndex < 0) return null;
  return { eastingM: (firstColumn + columnIndex) * SQUARE_SIZE_M, northingM: (firstRow + rowIndex) * SQUARE_SIZE_M };
}
