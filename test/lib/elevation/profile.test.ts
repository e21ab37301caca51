import fc from 'fast-check';

import { downsampleProfile, getElevationRange } from '../../../src/lib/elevation/profile';
import { layOutProfile } from '../../../src/lib/elevation/profileLayout';

const PLOT = { width: 300, height: 100, unitSystem: 'metric' } as const;

const createProfile = (elevationsM: (number | null)[], intervalM = 1000) =>
  elevationsM.map((elevationM, index) => ({ distanceM: index * intervalM, elevationM }));

describe('downsampleProfile', () => {
  const profiles = fc
    .array(fc.option(fc.integer({ min: -400, max: 8800 })), { minLength: 30, maxLength: 500 })
    .map((elevationsM) => createProfile(elevationsM));
  const assertProperty = (check: (points: ReturnType<typeof createProfile>) => void) =>
    fc.assert(fc.property(profiles, check), { seed: 5 });

  it('keeps the lowest and the highest point', () => {
    assertProperty((points) => {
      const elevationsM = points.flatMap(({ elevationM }) => elevationM ?? []);
      const expectedRange = { lowestM: Math.min(...elevationsM), highestM: Math.max(...elevationsM) };
      expect(getElevationRange(downsampleProfile(points, 10))).toEqual(expectedRange);
    });
  });

  it('keeps the order of the points', () => {
    assertProperty((points) => {
      const keptPoints = downsampleProfile(points, 10);
      expect(keptPoints).toEqual(points.filter((point) => keptPoints.includes(point)));
    });
  });

  it('keeps at most three points per bucket and both ends', () => {
    assertProperty((points) => expect(downsampleProfile(points, 10).length).toBeLessThanOrEqual(32));
  });

  it('keeps a gap of one point', () => {
    const points = createProfile(Array.from({ length: 1000 }, (_, index) => (index === 555 ? null : index)));
    expect(downsampleProfile(points, 10)).toContain(points[555]);
  });
});

describe('layOutProfile', () => {
  it('labels round elevations', () => {
    const layout = layOutProfile(createProfile([886, 505, 770]), PLOT);
    expect(layout?.elevationTicks.map((tick) => tick.value)).toEqual([600, 800]);
  });

  it('labels distances in the long unit of the unit system', () => {
    const layout = layOutProfile(createProfile([0, 10], 4 * 1609.344), { ...PLOT, unitSystem: 'imperial' });
    expect(layout?.distanceTicks[1]).toMatchObject({ value: 1, unit: 'mi', offset: 75 });
  });

  it('breaks the line at a gap', () => {
    expect(layOutProfile(createProfile([1, 2, null, 3, 4]), PLOT)?.linePath.match(/M/g)).toHaveLength(2);
  });

  it('draws level ground through the middle', () => {
    expect(layOutProfile(createProfile([50, 50]), PLOT)?.linePath).toBe('M0.0 50.0L300.0 50.0');
  });

  it.each([[[]], [[null, null]], [[100]]])('has no layout for the elevations %j', (elevationsM) => {
    expect(layOutProfile(createProfile(elevationsM), PLOT)).toBeNull();
  });
});
