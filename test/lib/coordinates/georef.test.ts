import type { GeorefFields } from '../../../src/lib/coordinates';
import { decodeGeoref, encodeGeoref } from '../../../src/lib/coordinates/georef';
import {
  computeDecodeErrorM,
  computeMaximumError,
  getRowPosition,
  readVectorRows,
} from '../../support/referenceVectors';

const rows = readVectorRows('coordinates/georef.csv');

function splitFields(reference: string): GeorefFields {
  const digits = reference.slice(4);
  const axisLength = digits.length / 2;
  return { letters: reference.slice(0, 4), easting: digits.slice(0, axisLength), northing: digits.slice(axisLength) };
}

it('encodes every reference position of 1′ or finer exactly', () => {
  const fineRows = rows.filter((row) => Number(row.precision) >= 2);
  expect(fineRows.map((row) => encodeGeoref(getRowPosition(row), Number(row.precision)))).toEqual(
    fineRows.map((row) => splitFields(row.georef)),
  );
});

it("decodes every reference to its cell's centre within 0.1 mm", () => {
  const errorM = computeMaximumError(rows, (row) =>
    computeDecodeErrorM(decodeGeoref(splitFields(row.georef)), getRowPosition(row, 'centre_')),
  );
  expect(errorM).toBeLessThan(1e-4);
});

it.each([
  ['GNNJ5753', 'invalidGeoref'],
  ['GJRJ5753', 'invalidGeoref'],
  ['GJNJ55', 'invalidGeoref'],
  ['GJNJ6053', 'minutesOutOfRange'],
])('refuses %s with %s', (reference, code) => {
  expect(decodeGeoref(splitFields(reference)).refusal?.code).toBe(code);
});
