import type { Feature } from 'geojson';

import { convertToDatum, type Datum } from '../geodesy';
import { createFeatureCollection, createPointFeature, toLongitudeLatitude } from '../map/geoJson';
import { traceIsolines } from '../map/isolines';
import { MAX_LATITUDE_DEG, unprojectFromWorld, unwrapLongitude } from '../map/mercator';
import { runAtOnce } from '../map/slicedTask';
import type { MapBounds, Point, Viewport } from '../map/types';
import { containsBounds, getMetersPerPoint, getViewportBounds, intersectBounds } from '../map/viewport';
import { clamp } from '../math/clamp';
import { labelSquares } from './squareLabels';
import type { GridAreaLabel, GridDefinition, GridInterval, GridLine, GridOverlay, GridZone } from './types';
import { sampleZone, type ZoneLattice } from './zoneLattice';

/** The GeoJSON coordinates of several lines. */
type LineCoordinates = number[][][];

type GridContent = { lines: GridLine[]; boundaries: LineCoordinates; labels: GridAreaLabel[] };

const INTERVALS_M = [100, 1000, 10_000, 100_000] as const;
// In screen points.
const MIN_LINE_SPACING = 60;
const MIN_LABELLED_SIDE = 30;
const MARGIN = 80;
/** From here a 6° zone is wide enough for its name. */
const MIN_ZONE_NAME_ZOOM = 2.5;
/** Beyond this change of zoom, the segments and the choice of labels no longer suit the scale. */
const MAX_ZOOM_DRIFT = 0.5;

/** Returns the finest interval whose lines stay apart over the whole viewport. */
export function selectGridInterval(viewport: Viewport): GridInterval {
  const { south, north } = getViewportBounds(viewport);
  const latitudeNearestEquator = clamp(0, south, north);
  const metersPerPoint = getMetersPerPoint({
    center: { latitude: latitudeNearestEquator, longitude: 0 },
    zoom: viewport.zoom,
  });
  return INTERVALS_M.find((intervalM) => intervalM / metersPerPoint >= MIN_LINE_SPACING) ?? null;
}

/** Whether `overlay` can still be drawn for `viewport`. */
export function isGridOverlayCurrent(overlay: GridOverlay, viewport: Viewport): boolean {
  return (
    Math.abs(overlay.zoom - viewport.zoom) <= MAX_ZOOM_DRIFT &&
    overlay.intervalM === selectGridInterval(viewport) &&
    containsBounds(overlay.bounds, getViewportBounds(viewport))
  );
}

function convertBoundsToDatum({ west, south, east, north }: MapBounds, datum: Datum): MapBounds {
  const southWest = convertToDatum({ latitude: south, longitude: west }, datum);
  const northEast = convertToDatum({ latitude: north, longitude: east }, datum);
  return {
    west: unwrapLongitude(southWest.longitude, west),
    south: southWest.latitude,
    east: unwrapLongitude(northEast.longitude, east),
    north: northEast.latitude,
  };
}

function toCoordinates(worldPoint: Point): number[] {
  return toLongitudeLatitude(unprojectFromWorld(worldPoint));
}

/** At this scale a datum shift is less than a screen point, so it is left out. */
function outlineZones(zones: GridZone[], zoom: number): GridContent {
  const content: GridContent = { lines: [], boundaries: [], labels: [] };
  for (const { name, bounds } of zones) {
    if (name === '') continue;
    const { west, south, east, north } = bounds;
    const westEdge = [
      [west, north],
      [west, south],
    ];
    content.boundaries.push(south > -MAX_LATITUDE_DEG ? [...westEdge, [east, south]] : westEdge);
    if (zoom < MIN_ZONE_NAME_ZOOM) continue;
    content.labels.push({ text: name, position: { latitude: (south + north) / 2, longitude: (west + east) / 2 } });
  }
  return content;
}

/** Returns the zone's west and south edges where the lattice reaches them. Its neighbours draw the other two. */
function traceZoneEdges(zone: GridZone, visibleBounds: MapBounds, lattice: ZoneLattice): LineCoordinates {
  if (zone.name === '') return [];
  const [lastColumn, lastRow] = [lattice.easting.columnCount - 1, lattice.easting.rowCount - 1];
  const edges: Point[][] = [];
  if (visibleBounds.west === zone.bounds.west)
    edges.push([
      { x: 0, y: 0 },
      { x: 0, y: lastRow },
    ]);
  if (visibleBounds.south === zone.bounds.south)
    edges.push([
      { x: 0, y: lastRow },
      { x: lastColumn, y: lastRow },
    ]);
  return edges.map((edge) => edge.map(lattice.toWorld).map(toCoordinates));
}

function traceZones(grid: GridDefinition, datumBounds: MapBounds, intervalM: number, viewport: Viewport): GridContent {
  const content: GridContent = { lines: [], boundaries: [], labels: [] };
  const minLabelledSideM = MIN_LABELLED_SIDE * getMetersPerPoint(viewport);
  const zones = grid.listZones(datumBounds);
  for (const zone of zones) {
    const visibleBounds = intersectBounds(zone.bounds, datumBounds);
    if (!visibleBounds) continue;
    const lattice = sampleZone(zone, visibleBounds, grid.datum, viewport.zoom);
    for (const axis of ['easting', 'northing'] as const) {
      for (const { level, points } of runAtOnce(traceIsolines(lattice[axis], intervalM))) {
        content.lines.push({ zoneName: zone.name, axis, valueM: level, points: points.map(lattice.toWorld) });
      }
    }
    content.boundaries.push(...traceZoneEdges(zone, visibleBounds, lattice));
    if (!grid.hasSquareLetters) continue;
    // Close to a zone boundary, the letters alone would not tell which zone a square belongs to.
    const zoneName = zones.length > 1 ? zone.name : undefined;
    content.labels.push(...labelSquares(zone, lattice, minLabelledSideM).map((label) => ({ ...label, zoneName })));
  }
  // Inside a single square, its letters would only cover the middle of the map.
  return content.labels.length > 1 ? content : { ...content, labels: [] };
}

function toFeatures({ lines, boundaries, labels }: GridContent, intervalM: GridInterval): Feature[] {
  const coordinatesByKind: Record<string, LineCoordinates> = {
    minor: [],
    major: [],
    [intervalM === null ? 'zone' : 'boundary']: boundaries,
  };
  for (const { valueM, points } of lines) {
    const isMajor = intervalM !== null && intervalM < 100_000 && valueM % (10 * intervalM) === 0;
    coordinatesByKind[isMajor ? 'major' : 'minor'].push(points.map(toCoordinates));
  }
  return [
    ...Object.entries(coordinatesByKind)
      .filter(([, coordinates]) => coordinates.length > 0)
      .map(([kind, coordinates]): Feature => ({
        type: 'Feature',
        properties: { kind },
        geometry: { type: 'MultiLineString', coordinates },
      })),
    ...labels.map(({ text, position, zoneName = '' }) =>
      createPointFeature(position, { kind: 'label', label: text, zoneName }),
    ),
  ];
}

/** Builds the grid for `viewport` and a margin around it. Longitudes pass ±180 across the antimeridian. */
export function buildGridOverlay(viewport: Viewport, grid: GridDefinition): GridOverlay {
  const intervalM = selectGridInterval(viewport);
  const bounds = getViewportBounds(viewport, MARGIN);
  const content =
    intervalM === null
      ? outlineZones(grid.listZones({ ...bounds, east: Math.min(bounds.east, bounds.west + 360) }), viewport.zoom)
      : traceZones(grid, convertBoundsToDatum(bounds, grid.datum), intervalM, viewport);
  return {
    intervalM,
    hasSquareLetters: grid.hasSquareLetters,
    bounds,
    zoom: viewport.zoom,
    lines: content.lines,
    geoJson: createFeatureCollection(toFeatures(content, intervalM)),
  };
}
