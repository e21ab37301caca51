import { decodeMaidenhead, encodeMaidenhead } from '../../../src/lib/coordinates/maidenhead';
import {
  computeDecodeErrorM,
  computeMaximumError,
  getRowPosition,
  readVectorRows,
} from '../../support/referenceVectors';

const rows = readVectorRows('coordinates/maidenhead.csv');

it('encodes every reference position exactly', () => {
  const locators = rows.map((row) => encodeMaidenhead(getRowPosition(row), Number(row.pair_count)).toUpperCase());
  expect(locators).toEqual(rows.map((row) => row.locator));
});

it("decodes every locator to its cell's centre within 0.1 mm", () => {
  const errorM = computeMaximumError(rows, (row) =>
    computeDecodeErrorM(decodeMaidenhead(row.locator), getRowPosition(row, 'centre_')),
  );
  expect(errorM).toBeLessThan(1e-4);
});

it('puts the north pole in the last row', () => {
  expect(encodeMaidenhead({ latitude: 90, longitude: 0 }, 3)).toBe('JR09ax');
});

it.each(['SO91', 'IO91yz', 'IO9'])('refuses %s', (locator) => {
  expect(decodeMaidenhead(locator).refusal?.code).toBe('invalidLocator');
});
