// Equal-angle cells counted from 180°W and 90°S, common to GEOREF and Maidenhead.
import { normalizeLongitudeDeg } from '../geodesy/angles';
import type { Position } from '../geodesy/types';

/** The number of cells around the equator and from pole to pole. */
export type Graticule = { columnCount: number; rowCount: number };
export type GraticuleCell = { column: number; row: number };

/** In cells. Keeps a decimal value that is on an edge, such as 38.9°, out of the cell below it. */
const ROUNDING_ERROR = 1e-8;

/** The north pole belongs to the last row. */
export function getGraticuleCell({ latitude, longitude }: Position, graticule: Graticule): GraticuleCell {
  const { columnCount, rowCount } = graticule;
  const column = Math.floor((normalizeLongitudeDeg(longitude) + 180) * (columnCount / 360) + ROUNDING_ERROR);
  const row = Math.floor((latitude + 90) * (rowCount / 180) + ROUNDING_ERROR);
  return { column: Math.min(column, columnCount - 1), row: Math.min(row, rowCount - 1) };
}

export function computeGraticuleCellCentre({ column, row }: GraticuleCell, graticule: Graticule): Position {
  return {
    latitude: ((row + 0.5) * 180) / graticule.rowCount - 90,
    longitude: ((column + 0.5) * 360) / graticule.columnCount - 180,
  };
}
