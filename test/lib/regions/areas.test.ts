import fc from 'fast-check';

import type { TileArea } from '../../../src/lib/map/tileCoverage';
import { getTilePath } from '../../../src/lib/map/tiles';
import { estimateArea, listAreaTiles, listExclusiveTiles } from '../../../src/lib/regions/areaTiles';
import { getViewArea, planDownload } from '../../../src/lib/regions/downloadPlan';
import { isCameraCovered } from '../../../src/lib/regions/regionStatus';
import { getFrameBounds, INITIAL_FRAME, measureBounds, moveCorner } from '../../../src/lib/regions/selectionFrame';
import { DOWNLOAD_LIMITS } from '../../../src/lib/regions/tileServers';
import type { Region, Tile } from '../../../src/lib/regions/types';

const PARAMETERS = { seed: 4, numRuns: 40 };
const CENTER = { latitude: 51.884, longitude: -3.437 };
const VIEWPORT = { center: CENTER, zoom: 10.5, width: 400, height: 500 };

function createArea(west: number, south: number, widthDeg: number, heightDeg: number, maxZoom = 14): TileArea {
  return { bounds: { west, south, east: west + widthDeg, north: south + heightDeg }, minZoom: 6, maxZoom };
}

function listPaths(tiles: Tile[]): string[] {
  return tiles.map((tile) => getTilePath(tile.kind, tile));
}

function listZooms(area: TileArea, kind: Tile['kind']): number[] {
  return [...new Set(listAreaTiles(area).flatMap((tile) => (tile.kind === kind ? [tile.z] : [])))];
}

const createDouble = (min: number, max: number) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((n) => n / 1000);
/** Areas around the antimeridian, written with either sign. */
const anyArea = fc
  .tuple(
    createDouble(179, 180.5),
    fc.constantFrom(0, -360),
    createDouble(60, 61),
    createDouble(0.01, 1.2),
    createDouble(0.01, 0.6),
    fc.integer({ min: 8, max: 14 }),
  )
  .map(([west, shiftDeg, south, width, height, maxZoom]) => createArea(west + shiftDeg, south, width, height, maxZoom));

describe('the tiles of an area', () => {
  it('are as many as the estimate counts, without duplicates', () => {
    fc.assert(
      fc.property(anyArea, (area) => {
        expect(new Set(listPaths(listAreaTiles(area))).size).toBe(estimateArea(area).tileCount);
      }),
      PARAMETERS,
    );
  });

  it('include the terrain for hillshade and contours', () => {
    expect(listZooms(createArea(-3.5, 51.8, 0.1, 0.1), 'terrain')).toEqual([8, 9, 10, 11, 12]);
  });

  it('include only the terrain that a view draws', () => {
    expect(listZooms(getViewArea(VIEWPORT), 'terrain')).toEqual([9, 10, 11]);
  });

  it('stop at the highest stored zoom in a closer view', () => {
    expect(listZooms(getViewArea({ ...VIEWPORT, zoom: 17 }), 'base')).toEqual([14]);
  });

  it('are exclusive exactly when no other area lists them', () => {
    fc.assert(
      fc.property(anyArea, fc.array(anyArea, { maxLength: 3 }), (area, otherAreas) => {
        const sharedPaths = new Set(listPaths(otherAreas.flatMap(listAreaTiles)));
        const expectedPaths = listPaths(listAreaTiles(area)).filter((path) => !sharedPaths.has(path));
        expect(listPaths(listExclusiveTiles(area, otherAreas))).toEqual(expectedPaths);
      }),
      PARAMETERS,
    );
  });
});

describe('planDownload', () => {
  const anyLargeArea = fc
    .tuple(createDouble(0.5, 2), createDouble(0.5, 1))
    .map(([widthDeg, heightDeg]) => createArea(-4, 51, widthDeg, heightDeg));

  it('keeps a small area whole', () => {
    const area = createArea(-3.5, 51.8, 0.2, 0.1);
    expect(planDownload(area).parts).toEqual([area]);
  });

  it('keeps each part within the limits', () => {
    fc.assert(
      fc.property(anyLargeArea, (area) => {
        const estimates = planDownload(area).parts.map(estimateArea);
        expect(Math.max(...estimates.map(({ tileCount }) => tileCount))).toBeLessThanOrEqual(DOWNLOAD_LIMITS.tileCount);
        expect(Math.max(...estimates.map(({ sizeBytes }) => sizeBytes))).toBeLessThanOrEqual(DOWNLOAD_LIMITS.sizeBytes);
      }),
      PARAMETERS,
    );
  });

  it('covers every tile of the area with its parts', () => {
    fc.assert(
      fc.property(anyLargeArea, (area) => {
        expect(listExclusiveTiles(area, planDownload(area).parts)).toEqual([]);
      }),
      PARAMETERS,
    );
  });

  it('offers no parts for a continent', () => {
    expect(planDownload(createArea(-10, 35, 40, 30)).parts).toEqual([]);
  });
});

describe('the selection frame', () => {
  const TOP_LEFT = { horizontal: 'left', vertical: 'top' } as const;

  it('follows a dragged corner', () => {
    const frame = { left: 0.25, top: 0.25, right: 0.75, bottom: 0.75 };
    expect(moveCorner(frame, TOP_LEFT, { x: 40, y: -50 }, VIEWPORT)).toEqual({ ...frame, left: 0.35, top: 0.15 });
  });

  it('cannot be turned inside out', () => {
    const { left, top, right, bottom } = moveCorner(INITIAL_FRAME, TOP_LEFT, { x: 900, y: 900 }, VIEWPORT);
    expect([left < right, top < bottom]).toEqual([true, true]);
  });

  it('keeps west below east across the antimeridian', () => {
    const { west, east } = getFrameBounds(INITIAL_FRAME, { ...VIEWPORT, center: { latitude: -17, longitude: 180 } });
    expect([west < 180, east > 180]).toEqual([true, true]);
  });

  it('measures half the length per degree of longitude at 60° N', () => {
    const { widthM, heightM } = measureBounds({ west: 10, south: 59.95, east: 10.1, north: 60.05 });
    expect([Math.round(widthM / 100), Math.round(heightM / 100)]).toEqual([56, 111]);
  });
});

describe('isCameraCovered', () => {
  const REGION: Region = {
    ...createArea(-3.5, 51.8, 0.2, 0.1, 12),
    id: '1',
    name: 'Area',
    kind: 'region',
    state: 'ready',
    failure: null,
    storedTileCount: 1,
    sizeBytes: 1,
    createdAt: 0,
  };

  it.each<[string, Partial<Region>, number, boolean]>([
    ['a ready region past its zoom range', {}, 16, true],
    ['an incomplete region', { state: 'incomplete' }, 12, false],
    ['a view at its own zoom', { kind: 'view', minZoom: 12 }, 12.7, true],
    ['a view past its zoom', { kind: 'view', minZoom: 12 }, 13, false],
  ])('judges %s', (_name, changes, zoom, isExpected) => {
    expect(isCameraCovered([{ ...REGION, ...changes }], { center: CENTER, zoom })).toBe(isExpected);
  });
});
