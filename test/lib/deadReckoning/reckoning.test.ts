import { parseLegForm } from '../../../src/lib/deadReckoning/legForm';
import {
  addPaces,
  computeEstimate,
  type LegDraft,
  moveStart,
  type Reckoning,
  setLeg,
} from '../../../src/lib/deadReckoning/reckoning';
import { computeDistanceM, normalizeBearingDeg, type Position } from '../../../src/lib/geodesy';
import { computeMaximumError, getRowPosition, readVectorRows } from '../../support/referenceVectors';

const OFFSETS = { declinationDeg: 10, convergenceDeg: -2 };
const ORIGIN = { latitude: 0, longitude: 0 };

function createReckoning(position: Position, drafts: Partial<LegDraft>[]): Reckoning {
  const defaults: LegDraft = { bearing: 0, north: 'true', unit: 'deg', paces: 0, paceCountPer100m: 65 };
  return drafts.reduce<Reckoning>(
    (reckoning, draft, index) => setLeg(reckoning, index, { ...defaults, ...draft }, () => OFFSETS),
    { start: { name: '', position, precisionDigits: 5 }, legs: [], target: null },
  );
}

describe('against GeographicLib', () => {
  const rows = readVectorRows('geodesy/geodesics-direct.csv').filter((row) => row.category === 'short');

  it.each([
    ['true', 'deg', 0, 1],
    ['magnetic', 'deg', 10, 1],
    ['grid', 'mil', -2, 6400 / 360],
  ] as const)('ends a leg on a %s bearing in %s within 1 m', (north, unit, northOffsetDeg, unitsPerDegree) => {
    const maximumErrorM = computeMaximumError(rows, (row) => {
      const bearing = normalizeBearingDeg(Number(row.start_azimuth) - northOffsetDeg) * unitsPerDegree;
      const paces = Math.round(Number(row.distance) * 1.2);
      const reckoning = createReckoning(getRowPosition(row, 'start_'), [
        { bearing, north, unit, paces, paceCountPer100m: 120 },
      ]);
      return computeDistanceM(computeEstimate(reckoning).position, getRowPosition(row, 'end_'));
    });
    expect(maximumErrorM).toBeLessThan(1);
  });
});

it('chains legs that have different pace counts', () => {
  const reckoning = createReckoning(ORIGIN, [
    { bearing: 90, paces: 650 },
    { bearing: 0, paces: 800, paceCountPer100m: 80 },
  ]);
  // At the equator a degree is 110,574 m of latitude and 111,319.5 m of longitude.
  const expectedPosition = { latitude: 1000 / 110_574, longitude: 1000 / 111_319.5 };
  expect(computeDistanceM(computeEstimate(reckoning).position, expectedPosition)).toBeLessThan(0.01);
});

it('applies the declination of a new start', () => {
  const reckoning = createReckoning(ORIGIN, [{ bearing: 90, north: 'magnetic' }]);
  const moved = moveStart(reckoning, reckoning.start, () => ({ declinationDeg: -15, convergenceDeg: 0 }));
  expect(moved.legs[0].trueBearingDeg).toBe(75);
});

it('tallies on the last leg only', () => {
  const { legs } = addPaces(createReckoning(ORIGIN, [{ paces: 5 }, { paces: 7 }]), 10);
  expect(legs.map(({ paces }) => paces)).toEqual([5, 17]);
});

it('does not tally below zero', () => {
  expect(addPaces(createReckoning(ORIGIN, [{ paces: 5 }]), -10).legs[0].paces).toBe(0);
});

describe('parseLegForm', () => {
  const form = { bearing: '045', north: 'grid', unit: 'deg', paces: '', paceCountPer100m: '65' } as const;

  it('reads empty paces as a leg still to be walked', () => {
    expect(parseLegForm(form).draft?.paces).toBe(0);
  });

  it('reads a decimal comma', () => {
    expect(parseLegForm({ ...form, bearing: '45,5' }).draft?.bearing).toBe(45.5);
  });

  it.each([
    ['bearing', ''],
    ['bearing', '1600'],
    ['bearing', '-5'],
    ['paces', '12.5'],
    ['paces', '100000'],
    ['paceCountPer100m', '0'],
  ])('refuses %s "%s"', (field, text) => {
    expect(parseLegForm({ ...form, [field]: text })).toEqual({ draft: null, invalidFields: [field] });
  });
});
