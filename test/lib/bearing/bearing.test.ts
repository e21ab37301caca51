import fc from 'fast-check';

import {
  type BearingFrame,
  getGridMagneticAngleDeg,
  getNorthOffsets,
  toDisplayBearing,
  toTrueBearingDeg,
  UNITS_PER_TURN,
} from '../../../src/lib/bearing';

const FRAME: BearingFrame = { declinationDeg: -10, convergenceDeg: 2, north: 'true', unit: 'deg' };
const TIME_MS = Date.UTC(2027, 5, 14);

const frames = fc.record({
  declinationDeg: fc.double({ min: -180, max: 180, noNaN: true }),
  convergenceDeg: fc.double({ min: -180, max: 180, noNaN: true }),
  north: fc.constantFrom('true', 'magnetic', 'grid'),
  unit: fc.constantFrom('deg', 'mil'),
});

describe('toDisplayBearing', () => {
  it.each([
    ['true', '045'],
    ['magnetic', '055'],
    ['grid', '043'],
  ] as const)('reads true 45° from %s north as %s', (north, expected) => {
    expect(toDisplayBearing(45, { ...FRAME, north }).digits).toBe(expected);
  });

  it('counts 6400 mils to a turn', () => {
    expect(toDisplayBearing(45, { ...FRAME, unit: 'mil' }).digits).toBe('0800');
  });

  it.each(['deg', 'mil'] as const)('rounds a bearing just west of north to 0 %s, not to a full turn', (unit) => {
    expect(toDisplayBearing(359.99, { ...FRAME, unit }).value).toBe(0);
  });

  it('is the inverse of toTrueBearingDeg', () => {
    const property = fc.property(frames, fc.nat(), (frame, count) => {
      const value = count % UNITS_PER_TURN[frame.unit];
      expect(toDisplayBearing(toTrueBearingDeg(value, frame), frame).value).toBe(value);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('getNorthOffsets', () => {
  // To first order, convergence = (longitude − central meridian) × sin(latitude).
  const position = { latitude: 52, longitude: -1 };

  it.each([
    ['mgrs', 1.576],
    ['dd', 1.576],
    ['bng', 0.789],
  ] as const)('takes the convergence of the grid that goes with %s', (format, expectedDeg) => {
    expect(getNorthOffsets(position, TIME_MS, { format, precisionDigits: 5 }).convergenceDeg).toBeCloseTo(
      expectedDeg,
      2,
    );
  });

  it('falls back to UTM outside the chosen grid', () => {
    const offsets = getNorthOffsets({ latitude: 30, longitude: -104 }, TIME_MS, { format: 'bng', precisionDigits: 5 });
    expect(offsets.convergenceDeg).toBeCloseTo(0.5, 2);
  });
});

it('measures the grid-magnetic angle from grid north to magnetic north', () => {
  expect(getGridMagneticAngleDeg(FRAME)).toBe(-12);
});
