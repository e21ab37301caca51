/** The invented woods, water, ways and places on the sample terrain, in the OpenMapTiles schema. */
import { contours } from 'd3-contour';
import type { Feature, GeoJsonProperties, Geometry } from 'geojson';

import { unprojectFromWorld } from '../../src/lib/map/mercator';
import { METRES_PER_UNIT } from '../../src/lib/units/length';
import {
  getElevationM,
  getRayPoint,
  type GroundPoint,
  MASSIF_RADIUS_M,
  type Ray,
  sampleNoise,
  SUMMIT_WORLD,
  VALLEYS,
  WORLD_SIZE_M,
} from './terrain';

const STREAM_NAMES = ['Nant Ddu', 'Nant Sere', 'Nant Gwyn', 'Nant Crew', 'Nant Oer'];
const PEAK_NAMES = ['Moel Fach', 'Carn Goch', 'Twyn Du', 'Craig Wen', 'Bryn Glas', 'Moel Hir', 'Carn Lwyd', 'Y Foel'];
const PATHS: Ray[] = [48, 118, 200, 335].map((angleDeg) => ({ angleDeg, startM: 0, endM: 5500 }));
const LANE: Ray = { angleDeg: 262, startM: 1050, endM: 2800 };
const VILLAGE = getRayPoint(LANE, 1300);
const LAKE = getRayPoint(VALLEYS[4], 1250);

function toCoordinates({ x, y }: GroundPoint): number[] {
  const world = { x: SUMMIT_WORLD.x + x / WORLD_SIZE_M, y: SUMMIT_WORLD.y - y / WORLD_SIZE_M };
  const { latitude, longitude } = unprojectFromWorld(world);
  return [longitude, latitude];
}

function createFeature(geometry: Geometry, properties: GeoJsonProperties): Feature {
  return { type: 'Feature', geometry, properties };
}

function createPoint(point: GroundPoint, properties: GeoJsonProperties): Feature {
  return createFeature({ type: 'Point', coordinates: toCoordinates(point) }, properties);
}

function createLine(points: GroundPoint[], properties: GeoJsonProperties): Feature {
  return createFeature({ type: 'LineString', coordinates: points.map(toCoordinates) }, properties);
}

function createPolygon(ring: GroundPoint[], properties: GeoJsonProperties): Feature {
  return createFeature({ type: 'Polygon', coordinates: [ring.map(toCoordinates)] }, properties);
}

function traceRay(ray: Ray): GroundPoint[] {
  const stepM = 25;
  const length = Math.floor((ray.endM - ray.startM) / stepM) + 1;
  return Array.from({ length }, (_, index) => getRayPoint(ray, ray.startM + index * stepM));
}

/** Runs east and west from the end of the lane. */
function traceRoad(): GroundPoint[] {
  const junction = getRayPoint(LANE, LANE.endM);
  return Array.from({ length: 321 }, (_, index) => {
    const offsetM = (index - 160) * 50;
    return { x: junction.x + offsetM, y: junction.y + 600 * Math.sin(offsetM / 2100) + 110 * Math.sin(offsetM / 430) };
  });
}

/** `wobble` is the share by which noise varies the radius. */
function traceRing(
  center: GroundPoint,
  radiusM: number,
  wobble: number,
  sideCount: number,
  turnRad = 0,
): GroundPoint[] {
  return Array.from({ length: sideCount + 1 }, (_, index) => {
    const angleRad = (2 * Math.PI * (index % sideCount)) / sideCount + turnRad;
    const offset = { x: radiusM * Math.cos(angleRad), y: radiusM * Math.sin(angleRad) };
    const scale = 1 + wobble * (sampleNoise(offset, radiusM * 0.7) - 0.5);
    return { x: center.x + scale * offset.x, y: center.y + scale * offset.y };
  });
}

/** Woods grow in patches on the lower ground. */
function createWoods(): Feature {
  const cellM = 60;
  const sideCount = (2 * MASSIF_RADIUS_M) / cellM;
  const toGround = ([column, row]: number[]): GroundPoint => ({
    x: column * cellM - MASSIF_RADIUS_M,
    y: row * cellM - MASSIF_RADIUS_M,
  });
  const densities = Array.from({ length: sideCount ** 2 }, (_, index) => {
    const point = toGround([index % sideCount, Math.floor(index / sideCount)]);
    const edgePenalty = (Math.hypot(point.x, point.y) / MASSIF_RADIUS_M) ** 8;
    const heightPenalty = Math.max(0, getElevationM(point) - 520) / 420;
    const patchiness = 0.75 * sampleNoise({ x: point.y, y: point.x }, 620) + 0.25 * sampleNoise(point, 190);
    return patchiness - heightPenalty - edgePenalty;
  });
  const { coordinates } = contours().size([sideCount, sideCount]).contour(densities, 0.54);
  const polygons = coordinates.map((rings) => rings.map((ring) => ring.map((node) => toCoordinates(toGround(node)))));
  return createFeature({ type: 'MultiPolygon', coordinates: polygons }, { class: 'wood' });
}

/** The highest points that are at least 900 m from any higher one. */
function createPeaks(): Feature[] {
  const candidates: (GroundPoint & { elevationM: number })[] = [];
  for (let x = -4000; x <= 4000; x += 80) {
    for (let y = -4000; y <= 4000; y += 80) {
      const elevationM = getElevationM({ x, y });
      const isHighest = (): boolean =>
        traceRing({ x, y }, 80, 0, 8).every((neighbor) => getElevationM(neighbor) < elevationM);
      if (elevationM > 500 && Math.hypot(x, y) > 500 && isHighest()) candidates.push({ x, y, elevationM });
    }
  }
  return candidates
    .sort((first, second) => second.elevationM - first.elevationM)
    .filter((peak, index, peaks) => peaks.slice(0, index).every(({ x, y }) => Math.hypot(x - peak.x, y - peak.y) > 900))
    .slice(0, PEAK_NAMES.length)
    .map((peak, index) =>
      createPoint(peak, {
        class: 'peak',
        name: PEAK_NAMES[index],
        rank: index + 1,
        ele: Math.round(peak.elevationM),
        ele_ft: Math.round(peak.elevationM / METRES_PER_UNIT.ft),
      }),
    );
}

function createBuildings(): Feature[] {
  return Array.from({ length: 36 }, (_, index) => {
    const { x, y } = getRayPoint(LANE, 1120 + index * 11);
    const setbackM = (index % 2 === 0 ? 1 : -1) * (24 + 90 * sampleNoise({ x: index, y: 0 }, 0.3) ** 2);
    return createPolygon(traceRing({ x: x + setbackM, y }, 10, 0, 4, 0.6 + (index % 3) * 0.2), {});
  });
}

/** Returns the features by layer name. */
export function createSampleLayers(): Record<string, Feature[]> {
  return {
    landcover: [createWoods()],
    landuse: [createPolygon(traceRing(VILLAGE, 190, 0.6, 40), { class: 'residential' })],
    water: [createPolygon(traceRing(LAKE, 95, 0.9, 48), { class: 'lake' })],
    water_name: [createPoint(LAKE, { class: 'lake', name: 'Llyn Bach' })],
    waterway: VALLEYS.map((valley, index) =>
      createLine(traceRay(valley), { class: 'stream', name: STREAM_NAMES[index] }),
    ),
    transportation: [
      ...PATHS.map((path) => createLine(traceRay(path), { class: 'path' })),
      createLine(traceRay(LANE), { class: 'minor' }),
      createLine(traceRoad(), { class: 'secondary' }),
    ],
    building: createBuildings(),
    place: [createPoint(VILLAGE, { class: 'village', name: 'Cwm Sere' })],
    mountain_peak: createPeaks(),
  };
}
