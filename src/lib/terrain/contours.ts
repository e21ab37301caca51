import { type Field, type Isoline, traceIsolines } from '../map/isolines';
import { projectToWorld, unprojectFromWorld } from '../map/mercator';
import { runInSlices, type SlicedTask } from '../map/slicedTask';
import { getTileRange, normalizeTile } from '../map/tiles';
import type { Point } from '../map/types';
import { METRES_PER_UNIT } from '../units/length';
import type { ContourPlan } from './contourPlan';
import type { TerrainReader } from './terrainReader';
import { interpolateElevationM, type TerrainTile } from './terrarium';

export type ContourProperties = { elevation: number; isIndex: boolean };

/** `x` is not wrapped around the antimeridian. */
export type PlacedTile = { x: number; y: number; tile: TerrainTile };

/** `origin` is the first node's index among all nodes of the plan's tile zoom. */
type Lattice = Field & { origin: Point };

const NODES_PER_TILE = 256;
const INDEX_CONTOUR_STEP = 5;
const MAX_SMOOTHING_PASSES = 3;
const POINTS_PER_SLICE = 200;
/** Keeps whole-metre elevations off the levels, where they would produce loops without area. */
const ELEVATION_BIAS = 0.01;

function* sampleLattice({ bounds, tileZoom, unit }: ContourPlan, tiles: PlacedTile[]): SlicedTask<Lattice> {
  const nodesPerWorld = NODES_PER_TILE * 2 ** tileZoom;
  const northWest = projectToWorld({ latitude: bounds.north, longitude: bounds.west });
  const southEast = projectToWorld({ latitude: bounds.south, longitude: bounds.east });
  const origin = { x: Math.floor(northWest.x * nodesPerWorld) - 1, y: Math.floor(northWest.y * nodesPerWorld) - 1 };
  const columnCount = Math.ceil(southEast.x * nodesPerWorld) + 1 - origin.x;
  const rowCount = Math.ceil(southEast.y * nodesPerWorld) + 1 - origin.y;
  const values = new Float32Array(columnCount * rowCount).fill(NaN);

  for (const { x, y, tile } of tiles) {
    const firstColumn = x * NODES_PER_TILE - origin.x;
    const firstRow = y * NODES_PER_TILE - origin.y;
    const endColumn = Math.min(columnCount, firstColumn + NODES_PER_TILE);
    for (let row = Math.max(0, firstRow); row < Math.min(rowCount, firstRow + NODES_PER_TILE); row++) {
      for (let column = Math.max(0, firstColumn); column < endColumn; column++) {
        const point = { x: (column - firstColumn + 0.5) / NODES_PER_TILE, y: (row - firstRow + 0.5) / NODES_PER_TILE };
        values[row * columnCount + column] =
          interpolateElevationM(tile, point) / METRES_PER_UNIT[unit] + ELEVATION_BIAS;
      }
      yield;
    }
  }
  return { origin, columnCount, rowCount, values };
}

/** One pass of Chaikin's corner cutting. The ends of an open line stay where they are. */
function cutCorners(points: Point[]): Point[] {
  const [first, last] = [points[0], points[points.length - 1]];
  const result: Point[] = [];
  for (let index = 1; index < points.length; index++) {
    const start = points[index - 1];
    const end = points[index];
    result.push(
      { x: 0.75 * start.x + 0.25 * end.x, y: 0.75 * start.y + 0.25 * end.y },
      { x: 0.25 * start.x + 0.75 * end.x, y: 0.25 * start.y + 0.75 * end.y },
    );
  }
  const isLoop = first.x === last.x && first.y === last.y;
  return isLoop ? [...result, result[0]] : [first, ...result, last];
}

function* serializeContour({ level, points }: Isoline, origin: Point, plan: ContourPlan): SlicedTask<string> {
  // The further the tiles are enlarged, the more corners show.
  const passCount = Math.min(MAX_SMOOTHING_PASSES, plan.mapZoom - plan.tileZoom - 1);
  let smoothPoints = points;
  for (let pass = 0; pass < passCount; pass++) {
    smoothPoints = cutCorners(smoothPoints);
    yield;
  }

  const nodesPerWorld = NODES_PER_TILE * 2 ** plan.tileZoom;
  const coordinates: string[] = [];
  for (const { x, y } of smoothPoints) {
    const { latitude, longitude } = unprojectFromWorld({
      x: (origin.x + x + 0.5) / nodesPerWorld,
      y: (origin.y + y + 0.5) / nodesPerWorld,
    });
    coordinates.push(`[${longitude.toFixed(6)},${latitude.toFixed(6)}]`);
    if (coordinates.length % POINTS_PER_SLICE === 0) yield;
  }
  const properties: ContourProperties = {
    elevation: level,
    isIndex: level % (plan.interval * INDEX_CONTOUR_STEP) === 0,
  };
  const geometry = `{"type":"LineString","coordinates":[${coordinates.join()}]}`;
  return `{"type":"Feature","properties":${JSON.stringify(properties)},"geometry":${geometry}}`;
}

/** Returns serialised GeoJSON, because one `JSON.stringify` of all contours would block several frames. */
export function* traceContours(plan: ContourPlan, tiles: PlacedTile[]): SlicedTask<string> {
  const lattice = yield* sampleLattice(plan, tiles);
  const features: string[] = [];
  for (const isoline of yield* traceIsolines(lattice, plan.interval)) {
    features.push(yield* serializeContour(isoline, lattice.origin, plan));
    yield;
  }
  return `{"type":"FeatureCollection","features":[${features.join()}]}`;
}

/** Builds the contours of the stored tiles in slices; null without tiles or when `signal` is aborted. */
export async function buildContours(
  plan: ContourPlan,
  readTerrain: TerrainReader,
  signal?: AbortSignal,
): Promise<string | null> {
  const { minX, maxX, minY, maxY } = getTileRange(plan.bounds, plan.tileZoom);
  const tiles: PlacedTile[] = [];
  for (let y = minY; y <= maxY; y++) {
    for (let x = minX; x <= maxX && !signal?.aborted; x++) {
      const tile = await readTerrain(normalizeTile({ z: plan.tileZoom, x, y }));
      if (tile) tiles.push({ x, y, tile });
    }
  }
  return tiles.length === 0 ? null : runInSlices(traceContours(plan, tiles), signal);
}
