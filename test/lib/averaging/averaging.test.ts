import { addSample, computeAverage, NO_SAMPLES } from '../../../src/lib/averaging/averaging';
import { buildScatterPlot } from '../../../src/lib/averaging/scatterPlot';
import { computeDestination, computeDistanceM, type Position } from '../../../src/lib/geodesy';
import type { Fix } from '../../../src/lib/location/fix';
import { createFix, FAKE_POSITION } from '../../fakes/location';

const CENTRE = { eastM: 0, northM: 0 };

const collectSamples = (fixes: Partial<Fix>[]) => fixes.map(createFix).reduce(addSample, NO_SAMPLES);

/** Four fixes at each radius, whose mean is `centre`. */
const createRings = (centre: Position, radiiM: number[]) =>
  radiiM.flatMap((radiusM) =>
    [20, 110, 200, 290].map((bearingDeg) => ({ position: computeDestination(centre, bearingDeg, radiusM) })),
  );

describe('computeAverage', () => {
  it.each([
    ['in Wales', FAKE_POSITION],
    ['across the antimeridian', { latitude: -16.8, longitude: 180 }],
    ['around the pole', { latitude: 90, longitude: 0 }],
  ])('finds the mean %s', (_name, centre) => {
    const average = computeAverage(collectSamples(createRings(centre, [3, 8])));
    expect(computeDistanceM(average!.position, centre)).toBeLessThan(0.001);
  });

  it('takes the CEP as the median distance from the mean, which outliers do not move', () => {
    expect(computeAverage(collectSamples(createRings(FAKE_POSITION, [1, 2, 40])))?.cepM).toBeCloseTo(2, 3);
  });

  it('averages the altitude over the fixes that have one', () => {
    const altitudes = [{ heightM: 100, reference: 'seaLevel' }, null, { heightM: 104, reference: 'seaLevel' }] as const;
    expect(computeAverage(collectSamples(altitudes.map((altitude) => ({ altitude }))))?.altitudeM).toBe(102);
  });

  it('has no result without samples', () => {
    expect(computeAverage(NO_SAMPLES)).toBeNull();
  });
});

it('discards fixes that are less accurate than 50 m', () => {
  const samples = collectSamples([{ accuracyM: 50 }, { accuracyM: 50.1 }]);
  expect([samples.offsets.length, samples.discardedCount]).toEqual([1, 1]);
});

describe('buildScatterPlot', () => {
  it('draws north up, inside a round radius', () => {
    expect(buildScatterPlot([{ eastM: 10, northM: 30 }], CENTRE, 0, 1)).toEqual({
      radius: 40,
      points: [{ x: 0.25, y: -0.75 }],
    });
  });

  it('keeps a radius for identical samples', () => {
    expect(buildScatterPlot([CENTRE, CENTRE], CENTRE, 0, 1).radius).toBe(2);
  });

  it('draws only the latest 300 samples', () => {
    expect(buildScatterPlot(Array(1_000).fill(CENTRE), CENTRE, 0, 1).points).toHaveLength(300);
  });
});
