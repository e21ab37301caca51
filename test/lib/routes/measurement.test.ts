import type { Position } from '../../../src/lib/geodesy';
import { estimateDurationMs, toWholeMinutes } from '../../../src/lib/routes';
import { createTestStops, measureStops } from '../../support/routes';

/** 0.01° of WGS 84 along the equator, and along a meridian at the equator. */
const EQUATOR_ARC_M = 1113.195;
const MERIDIAN_ARC_M = 1105.743;

const ORIGIN = { latitude: 0, longitude: 0 };
const EAST = { latitude: 0, longitude: 0.01 };
const NORTH_EAST = { latitude: 0.01, longitude: 0.01 };
const eastThenNorth = createTestStops({ A: ORIGIN, B: EAST, C: NORTH_EAST });
const eastwards = eastThenNorth.slice(0, 2);

/** Rises 100 m from ORIGIN to EAST. */
const getSlopeM = ({ longitude }: Position) => longitude * 10_000;

it('gives each leg its true bearing', async () => {
  expect((await measureStops(eastThenNorth)).legs.map((leg) => leg.bearingDeg)).toEqual([90, 0]);
});

it('accumulates the distances of the legs', async () => {
  const { legs } = await measureStops(eastThenNorth);
  expect(legs[1].distanceM).toBeCloseTo(MERIDIAN_ARC_M, 2);
  expect(legs[1].cumulativeDistanceM).toBeCloseTo(EQUATOR_ARC_M + MERIDIAN_ARC_M, 2);
});

it('crosses the antimeridian the short way', async () => {
  const stops = createTestStops({ A: { latitude: 0, longitude: 179.995 }, B: { latitude: 0, longitude: -179.995 } });
  expect((await measureStops(stops)).distanceM).toBeCloseTo(EQUATOR_ARC_M, 2);
});

it('gives no bearing to a leg that ends where it starts', async () => {
  const { legs } = await measureStops(createTestStops({ A: ORIGIN, B: ORIGIN }), () => 10);
  expect(legs[0]).toMatchObject({ bearingDeg: null, distanceM: 0, climbM: 0 });
});

describe('a leg with a shape', () => {
  const stops = [eastThenNorth[0], { ...eastThenNorth[2], shape: { fromWaypointId: 'A', positions: [EAST] } }];

  it('is measured along the shape', async () => {
    expect((await measureStops(stops)).distanceM).toBeCloseTo(EQUATOR_ARC_M + MERIDIAN_ARC_M, 2);
  });

  it('has the bearing of the direct line', async () => {
    expect((await measureStops(stops)).legs[0].bearingDeg).toBeCloseTo(45.19, 1);
  });

  it('climbs along the shape', async () => {
    const { climbM } = await measureStops(stops, ({ latitude, longitude }) => (longitude - latitude) * 10_000);
    expect(climbM).toBeGreaterThan(98);
  });
});

describe('terrain', () => {
  it('counts a hill between two waypoints of equal height', async () => {
    const { climbM } = await measureStops(eastwards, ({ longitude }) => 200 * Math.sin(longitude * 100 * Math.PI));
    expect(climbM).toBeCloseTo(200, 0);
  });

  it('counts no descent', async () => {
    expect((await measureStops([...eastwards].reverse(), getSlopeM)).climbM).toBe(0);
  });

  it('reports full coverage', async () => {
    expect((await measureStops(eastThenNorth, getSlopeM)).coverage).toBe('full');
  });

  it('treats a route without terrain as flat', async () => {
    expect(await measureStops(eastThenNorth)).toMatchObject({ coverage: 'none', climbM: 0 });
  });

  it('treats a gap as flat and reports partial coverage', async () => {
    const isInGap = ({ longitude }: Position) => longitude > 0.0025 && longitude < 0.0075;
    const measurement = await measureStops(eastwards, (position) => (isInGap(position) ? null : getSlopeM(position)));
    expect(measurement.coverage).toBe('partial');
    expect(measurement.climbM).toBeCloseTo(50, -1);
  });

  it('bounds the samples of a route across an ocean', async () => {
    const { profile } = await measureStops(createTestStops({ A: ORIGIN, B: { latitude: 0, longitude: 90 } }));
    expect(profile.length).toBeLessThan(5100);
  });
});

it.each([
  ['foot', 150],
  ['loadedFoot', 180],
  ['vehicle', 20],
] as const)('estimates 10 km with 300 m of climb for %s at %d minutes', (speedProfile, expectedMinutes) => {
  expect(toWholeMinutes(estimateDurationMs({ distanceM: 10_000, climbM: 300 }, speedProfile))).toBe(expectedMinutes);
});
