import { createLineFeature } from '../../../src/lib/map/geoJson';
import { computeScaleBar } from '../../../src/lib/map/scaleBar';
import { runInSlices, type SlicedTask } from '../../../src/lib/map/slicedTask';
import { getMaxTileZoom, hasTilesAtCenter, type TileArea } from '../../../src/lib/map/tileCoverage';
import { getTileAt, listTiles } from '../../../src/lib/map/tiles';
import { fitCamera, projectToScreen } from '../../../src/lib/map/viewport';

const SIZE = { width: 390, height: 600 };
const HAFELEKAR = { latitude: 47.3128, longitude: 11.3863 };
const FIJI_WEST = { latitude: -16.8, longitude: 179.9 };
const FIJI_EAST = { latitude: -16.7, longitude: -179.9 };

describe('tiles', () => {
  it('finds the tile of a position', () => {
    expect(getTileAt(HAFELEKAR, 12)).toEqual({ z: 12, x: 2177, y: 1435 });
  });

  it('lists the tiles on both sides of the antimeridian', () => {
    expect(listTiles({ west: 179, south: 1, east: 181, north: 2 }, 3).map(({ x }) => x)).toEqual([7, 0]);
  });
});

describe('fitCamera', () => {
  it('fits positions across the antimeridian between the paddings', () => {
    const viewport = { ...fitCamera([FIJI_WEST, FIJI_EAST], SIZE, 40), ...SIZE };
    expect([FIJI_WEST, FIJI_EAST].map((position) => Math.round(projectToScreen(position, viewport).x))).toEqual([
      40, 350,
    ]);
  });

  it('limits the zoom for a single position', () => {
    expect(fitCamera([HAFELEKAR], SIZE, 40).zoom).toBe(15);
  });
});

it('draws a line across the antimeridian the short way', () => {
  expect(createLineFeature([FIJI_WEST, FIJI_EAST]).geometry.coordinates[1][0]).toBeCloseTo(180.1);
});

describe('computeScaleBar', () => {
  // At zoom 13 a screen point at the equator is 9.555 m.
  it.each([
    [0, 'metric', { value: 1, unit: 'km', width: expect.closeTo(104.7, 1) }],
    [60, 'metric', { value: 500, unit: 'm', width: expect.closeTo(104.7, 1) }],
    [0, 'imperial', { value: 2000, unit: 'ft', width: expect.closeTo(63.8, 1) }],
  ] as const)('at latitude %d in %s units', (latitude, unitSystem, expected) => {
    expect(computeScaleBar({ center: { latitude, longitude: 0 }, zoom: 13 }, unitSystem)).toEqual(expected);
  });
});

describe('tile coverage', () => {
  const karwendel: TileArea = {
    bounds: { west: 11.26, south: 47.28, east: 11.5, north: 47.42 },
    minZoom: 8,
    maxZoom: 12,
  };

  it('excludes a zoom below that of the area', () => {
    expect(hasTilesAtCenter([karwendel], { center: HAFELEKAR, zoom: 7 })).toBe(false);
  });

  it('includes the far side of an area across the antimeridian', () => {
    const fiji = { ...karwendel, bounds: { west: 179.5, south: -17, east: 180.5, north: -16 } };
    expect(hasTilesAtCenter([fiji], { center: FIJI_EAST, zoom: 10 })).toBe(true);
  });

  it('enlarges the finest stored tiles beyond their zoom', () => {
    expect(getMaxTileZoom([karwendel], { center: HAFELEKAR, zoom: 15, ...SIZE })).toBe(12);
  });

  it('uses the finer of two overlapping areas', () => {
    expect(getMaxTileZoom([karwendel, { ...karwendel, maxZoom: 14 }], { center: HAFELEKAR, zoom: 15, ...SIZE })).toBe(
      14,
    );
  });
});

describe('runInSlices', () => {
  afterEach(() => jest.useRealTimers());

  it('lets timers run during a long task', async () => {
    jest.useFakeTimers();
    let hasTimerRun = false;
    function* waitForTimer(): SlicedTask<string> {
      while (!hasTimerRun) yield;
      return 'done';
    }
    let nowMs = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => nowMs++);
    setTimeout(() => (hasTimerRun = true), 0);

    const result = runInSlices(waitForTimer());
    await jest.runAllTimersAsync();
    expect(await result).toBe('done');
  });
});
