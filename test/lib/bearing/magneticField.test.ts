import { getMagneticField } from '../../../src/lib/bearing';
import { computeAngleDifferenceDeg } from '../../../src/lib/geodesy';
import { computeMaximumError, getRowPosition, readVectorRows, type VectorRow } from '../../support/referenceVectors';

const LONDON = { latitude: 51.5, longitude: -0.12 };
const rows = readVectorRows('magnetic/magnetic.csv');

function getRowField(row: VectorRow) {
  const year = Math.floor(Number(row.decimal_year));
  const yearMs = Date.UTC(year + 1, 0) - Date.UTC(year, 0);
  const timeMs = Date.UTC(year, 0) + (Number(row.decimal_year) - year) * yearMs;
  return getMagneticField(getRowPosition(row), timeMs, Number(row.height));
}

// magvar logs a warning for the first date outside the model's years.
beforeAll(() => void jest.spyOn(console, 'warn').mockImplementation(() => undefined));

it('matches the declinations of GeographicLib to 0.01°', () => {
  const errorDeg = computeMaximumError(rows, (row) =>
    Math.abs(computeAngleDifferenceDeg(getRowField(row).declinationDeg, Number(row.declination))),
  );
  expect(errorDeg).toBeLessThan(0.01);
});

it('matches the horizontal intensities of GeographicLib to 0.1 nT', () => {
  const errorNt = computeMaximumError(rows, (row) =>
    Math.abs(getRowField(row).horizontalIntensityNt - Number(row.horizontal)),
  );
  expect(errorNt).toBeLessThan(0.1);
});

it.each([
  ['2029-12-31T23:59:59Z', false],
  ['2030-01-01T00:00:00Z', true],
])('reports at %s that the model has expired: %s', (date, expected) => {
  expect(getMagneticField(LONDON, Date.parse(date)).isModelExpired).toBe(expected);
});

it('extrapolates the declination after the model has expired', () => {
  const lastDeg = getMagneticField(LONDON, Date.UTC(2029, 11, 31)).declinationDeg;
  expect(getMagneticField(LONDON, Date.UTC(2031, 0)).declinationDeg).toBeCloseTo(lastDeg, 0);
});

it.each([
  ['London', LONDON, 'normal'],
  ['Kugaaruk', { latitude: 68.8, longitude: -90.75 }, 'caution'],
  ['the north magnetic pole', { latitude: 85.5, longitude: 136 }, 'blackout'],
  ['the south magnetic pole', { latitude: -63.8, longitude: 135 }, 'blackout'],
])('classifies the compass zone at %s', (_name, position, expected) => {
  expect(getMagneticField(position, Date.UTC(2026, 0)).compassZone).toBe(expected);
});
