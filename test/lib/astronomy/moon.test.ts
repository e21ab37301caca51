import { getDaySpan } from '../../../src/lib/astronomy/calendar';
import { computeMoonOrientation, getMoonPhaseName } from '../../../src/lib/astronomy/moon';
import { computeAngleDifferenceDeg } from '../../../src/lib/geodesy';
import { DAY_MS } from '../../../src/lib/time/durations';

// New moon was at the solar eclipse of 29 March 2025, and full moon at the lunar eclipse of 14 March.
it.each([
  ['2025-03-13', 'waxingGibbous'],
  ['2025-03-14', 'full'],
  ['2025-03-15', 'waningGibbous'],
  ['2025-03-22', 'lastQuarter'],
  ['2025-03-28', 'waningCrescent'],
  ['2025-03-29', 'new'],
  ['2025-03-30', 'waxingCrescent'],
  ['2025-04-05', 'firstQuarter'],
])('names the phase of %s as %s', (date, expectedPhase) => {
  expect(getMoonPhaseName(getDaySpan(Date.parse(date) / DAY_MS, 0))).toBe(expectedPhase);
});

describe('a first-quarter moon near the meridian', () => {
  const timeMs = Date.parse('2025-04-05T18:50Z');
  const measureDeviationDeg = (actualDeg: number, expectedDeg: number) =>
    Math.abs(computeAngleDifferenceDeg(actualDeg, expectedDeg));

  it('is lit on the right in the northern hemisphere', () => {
    const { brightLimbDeg } = computeMoonOrientation({ latitude: 51, longitude: 0 }, timeMs);
    expect(measureDeviationDeg(brightLimbDeg, 90)).toBeLessThan(20);
  });

  it('is lit on the left in the southern hemisphere', () => {
    const { brightLimbDeg } = computeMoonOrientation({ latitude: -34, longitude: 0 }, timeMs);
    expect(measureDeviationDeg(brightLimbDeg, 270)).toBeLessThan(20);
  });

  it('has its north pole at the bottom in the southern hemisphere', () => {
    const { northPoleDeg } = computeMoonOrientation({ latitude: -34, longitude: 0 }, timeMs);
    expect(measureDeviationDeg(northPoleDeg, 180)).toBeLessThan(20);
  });
});
