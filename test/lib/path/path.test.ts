import { computeDestination, computeDistanceM } from '../../../src/lib/geodesy';
import { traceGeodesic } from '../../../src/lib/path/geodesicLine';
import { simplifyPath } from '../../../src/lib/path/simplifyPath';
import { computeChordM, toSurfacePoint } from '../../../src/lib/path/surfacePoint';

const START = { latitude: 51.88, longitude: -3.44 };
const goNorth = (distanceM: number) => computeDestination(START, 0, distanceM);

it.each([0, 51.88, 89.9999, -90])('measures a chord of 1 km within 1 mm of the geodesic at latitude %d', (latitude) => {
  const start = { latitude, longitude: 179.999 };
  const end = computeDestination(start, 70, 1000);
  expect(computeChordM(toSurfacePoint(start), toSurfacePoint(end))).toBeCloseTo(1000, 3);
});

it('drops the positions within the tolerance and keeps a corner', () => {
  const corner = goNorth(200);
  const end = computeDestination(corner, 90, 100);
  const path = [START, computeDestination(goNorth(100), 90, 3), corner, end];
  expect(simplifyPath(path, 5)).toEqual([START, corner, end]);
});

it('keeps the far end of a path that returns on itself', () => {
  expect(simplifyPath([START, goNorth(100), goNorth(200), goNorth(100), START], 5)).toEqual([
    START,
    goNorth(200),
    START,
  ]);
});

it('traces a long line along the geodesic', () => {
  const end = computeDestination(START, 80, 500_000);
  const detoursM = traceGeodesic(START, end).map(
    (position) => computeDistanceM(START, position) + computeDistanceM(position, end) - 500_000,
  );
  expect(detoursM.length).toBeGreaterThan(40);
  expect(Math.max(...detoursM)).toBeLessThan(0.001);
});
