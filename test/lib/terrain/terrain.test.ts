import type { FeatureCollection, LineString } from 'geojson';

import type { Position } from '../../../src/lib/geodesy';
import { projectToWorld, unprojectFromWorld } from '../../../src/lib/map/mercator';
import { runAtOnce } from '../../../src/lib/map/slicedTask';
import {
  type ContourPlan,
  type ContourUnit,
  createContourPlanner,
  planContours,
} from '../../../src/lib/terrain/contourPlan';
import { buildContours, type ContourProperties } from '../../../src/lib/terrain/contours';
import { sampleElevations, type TerrainReader } from '../../../src/lib/terrain/terrainReader';
import { decodeTerrarium } from '../../../src/lib/terrain/terrarium';
import { readTerrainFile } from '../../../src/store/terrainFiles';
import { createFakeFiles } from '../../fakes/files';
import { encodeTerrainTile } from '../../support/terrainTiles';

const TILE = { z: 12, x: 2177, y: 1435 };
const TILE_PATH = 'tiles/terrain/12/2177/1435.png';

function createReader(filesByPath: Record<string, Uint8Array>): TerrainReader {
  const files = createFakeFiles();
  for (const [path, bytes] of Object.entries(filesByPath)) files.contents.set(files.getDataUri(path), bytes);
  return (address) => readTerrainFile(files, address);
}

/** `x` and `y` are fractions of `TILE`'s side. */
function getTilePosition(x: number, y: number): Position {
  return unprojectFromWorld({ x: (TILE.x + x) / 2 ** TILE.z, y: (TILE.y + y) / 2 ** TILE.z });
}

function createPlan(center: Position, unit: ContourUnit = 'm'): ContourPlan {
  return planContours({ center, zoom: 13, width: 390, height: 600 }, unit) as ContourPlan;
}

async function listContours(plan: ContourPlan, reader: TerrainReader) {
  const collection: FeatureCollection<LineString, ContourProperties> = JSON.parse(
    (await buildContours(plan, reader)) as string,
  );
  return collection.features;
}

describe('decodeTerrarium', () => {
  const getRoughElevationM = (column: number, row: number) => ((column * 7919 + row * 104_729) % 9000) / 4 - 400;
  const expected = Array.from({ length: 16 * 16 }, (_, index) =>
    getRoughElevationM(index % 16, Math.floor(index / 16)),
  );

  it.each([0, 1, 2, 3, 4])('decodes PNG filter type %d', (filterType) => {
    const { values } = runAtOnce(decodeTerrarium(encodeTerrainTile(getRoughElevationM, { sizePx: 16, filterType })));
    expect([...values]).toEqual(expected);
  });

  it('decodes a tile with an alpha channel', () => {
    const { values } = runAtOnce(decodeTerrarium(encodeTerrainTile(getRoughElevationM, { sizePx: 16, colorType: 6 })));
    expect([...values]).toEqual(expected);
  });

  it('refuses a greyscale image', () => {
    expect(() => runAtOnce(decodeTerrarium(encodeTerrainTile(() => 0, { sizePx: 16, colorType: 0 })))).toThrow(
      'colour type 0',
    );
  });
});

describe('sampleElevations', () => {
  it.each([256, 512])('interpolates between the pixels of a %d px tile', async (sizePx) => {
    const reader = createReader({
      [TILE_PATH]: encodeTerrainTile((column, row) => 1000 + 2 * column + row, { sizePx }),
    });
    const [elevationM] = await sampleElevations(reader, [getTilePosition(11 / sizePx, 20.5 / sizePx)]);
    expect(elevationM).toBeCloseTo(1000 + 2 * 10.5 + 20, 3);
  });

  it('falls back to a coarser tile', async () => {
    const reader = createReader({ 'tiles/terrain/10/544/358.png': encodeTerrainTile(() => 750) });
    expect(await sampleElevations(reader, [getTilePosition(0.5, 0.5)])).toEqual([750]);
  });

  it('ignores an overview tile', async () => {
    const reader = createReader({ 'tiles/terrain/0/0/0.png': encodeTerrainTile(() => 750) });
    expect(await sampleElevations(reader, [getTilePosition(0.5, 0.5)])).toEqual([null]);
  });

  it('treats a truncated tile as missing', async () => {
    const bytes = encodeTerrainTile((column, row) => column * row * 0.1);
    const reader = createReader({ [TILE_PATH]: bytes.slice(0, bytes.length / 2) });
    expect(await sampleElevations(reader, [getTilePosition(0.5, 0.5)])).toEqual([null]);
  });
});

describe('buildContours', () => {
  const getConeElevationM = (column: number, row: number) => 1230 - 4 * Math.hypot(column - 127.5, row - 127.5);
  const coneReader = createReader({ [TILE_PATH]: encodeTerrainTile(getConeElevationM) });
  const summit = getTilePosition(0.5, 0.5);

  it.each([
    ['m', 1],
    ['ft', 0.3048],
  ] as const)('puts each contour on the elevation that it names, in %s', async (unit, metresPerUnit) => {
    const errorsM = (await listContours(createPlan(summit, unit), coneReader)).flatMap(({ properties, geometry }) =>
      geometry.coordinates.map(([longitude, latitude]) => {
        const { x, y } = projectToWorld({ latitude, longitude });
        const [column, row] = [(x * 2 ** TILE.z - TILE.x) * 256 - 0.5, (y * 2 ** TILE.z - TILE.y) * 256 - 0.5];
        return Math.abs(getConeElevationM(column, row) - properties.elevation * metresPerUnit);
      }),
    );
    expect(errorsM.length).toBeGreaterThan(1000);
    expect(Math.max(...errorsM)).toBeLessThan(0.5);
  });

  it('closes the contour around a summit', async () => {
    const loops = (await listContours(createPlan(summit), coneReader)).filter(
      ({ properties }) => properties.elevation === 1200,
    );
    expect(loops).toHaveLength(1);
    expect(loops[0].geometry.coordinates.at(-1)).toEqual(loops[0].geometry.coordinates[0]);
  });

  it('marks every fifth contour as an index contour', async () => {
    const contours = await listContours(createPlan(summit), coneReader);
    const indexElevations = contours
      .filter(({ properties }) => properties.isIndex)
      .map(({ properties }) => properties.elevation);
    expect(new Set(indexElevations)).toEqual(new Set([700, 800, 900, 1000, 1100, 1200]));
  });

  it('continues a contour across the edge between two tiles', async () => {
    const slope = encodeTerrainTile((_column, row) => 1001 + row);
    const reader = createReader({ [TILE_PATH]: slope, 'tiles/terrain/12/2178/1435.png': slope });
    const contours = await listContours(createPlan(getTilePosition(1, 0.5)), reader);
    expect(contours.filter(({ properties }) => properties.elevation === 1120)).toHaveLength(1);
  });

  it('draws no cliff where the stored tiles end', async () => {
    const reader = createReader({ [TILE_PATH]: encodeTerrainTile(() => 1010) });
    expect(await listContours(createPlan(getTilePosition(1, 0.5)), reader)).toEqual([]);
  });

  it('stops when it is aborted', async () => {
    const task = new AbortController();
    const contours = buildContours(createPlan(summit), coneReader, task.signal);
    task.abort();
    expect(await contours).toBeNull();
  });
});

describe('createContourPlanner', () => {
  const viewport = { center: { latitude: 47.3, longitude: 11.4 }, zoom: 13, width: 390, height: 600 };

  it('keeps its plan during a short pan', () => {
    const getPlan = createContourPlanner('m');
    expect(getPlan(viewport)).toBe(getPlan({ ...viewport, center: { latitude: 47.301, longitude: 11.401 } }));
  });

  it('plans no contours at a regional scale', () => {
    expect(createContourPlanner('m')({ ...viewport, zoom: 8 })).toBeNull();
  });
});
