import { formatPosition } from '../../../src/lib/coordinates';
import { decodeBritishGrid } from '../../../src/lib/coordinates/britishGrid';
import { decodeLocalGrid } from '../../../src/lib/coordinates/localGridReference';
import {
  computeDecodeErrorM,
  computeMaximumError,
  getRowPosition,
  readLocalGrids,
  readVectorRows,
} from '../../support/referenceVectors';

describe('British National Grid', () => {
  const rows = readVectorRows('geodesy/local-grids.csv').filter((row) => row.grid_reference !== '');

  it('writes every reference position exactly', () => {
    const references = rows.map((row) => formatPosition(getRowPosition(row), { format: 'bng', precisionDigits: 5 }));
    expect(references.map((text) => text.replaceAll(' ', ''))).toEqual(rows.map((row) => row.grid_reference));
  });

  it('decodes every reference to within half the diagonal of its 1 m square', () => {
    const errorM = computeMaximumError(rows, (row) => {
      const text = row.grid_reference;
      const fields = { square: text.slice(0, 2), easting: text.slice(2, 7), northing: text.slice(7) };
      return computeDecodeErrorM(decodeBritishGrid(fields), getRowPosition(row));
    });
    expect(errorM).toBeLessThan(0.71);
  });

  it('refuses a square that is not in the grid', () => {
    expect(decodeBritishGrid({ square: 'TZ', easting: '1', northing: '2' }).refusal?.code).toBe('invalidBritishSquare');
  });
});

describe('local grids', () => {
  const [tm27] = readLocalGrids();

  it('writes the full easting and northing, truncated', () => {
    const position = { latitude: 36.939631192, longitude: 26.213649997 };
    expect(formatPosition(position, { format: 'local', precisionDigits: 5, localGrid: tm27 })).toBe(
      'E 429990 N 4090285',
    );
  });

  it.each([
    [9_429_990, 4_090_285],
    [429_990, 12_000_000],
    [429_990, 40_902_850],
  ])('refuses easting %p with northing %p', (eastingM, northingM) => {
    expect(decodeLocalGrid({ eastingM, northingM }, tm27).refusal?.code).toBe('outsideLocalGrid');
  });
});
