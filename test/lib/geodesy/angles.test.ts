import { computeAngleDifferenceDeg, normalizeBearingDeg, normalizeLongitudeDeg } from '../../../src/lib/geodesy';

it.each([
  [360, 0],
  [-90, 270],
  [725, 5],
  [-1e-20, 0],
])('reduces the bearing %p to %p', (angleDeg, expectedDeg) => {
  expect(normalizeBearingDeg(angleDeg)).toBe(expectedDeg);
});

it.each([
  [180, -180],
  [-181, 179],
  [0.1, 0.1],
])('reduces the longitude %p to %p', (angleDeg, expectedDeg) => {
  expect(normalizeLongitudeDeg(angleDeg)).toBe(expectedDeg);
});

it('measures the shortest turn across north', () => {
  expect([computeAngleDifferenceDeg(350, 10), computeAngleDifferenceDeg(10, 350)]).toEqual([20, -20]);
});
