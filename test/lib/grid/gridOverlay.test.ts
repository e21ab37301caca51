import fc from 'fast-check';
import type { MultiLineString, Point } from 'geojson';

import { formatPositionParts } from '../../../src/lib/coordinates';
import type { FormatOptions } from '../../../src/lib/coordinates/types';
import {
  BRITISH_NATIONAL_GRID,
  convertToDatum,
  getBuiltInDatum,
  getZoneLongitudes,
  type GridPoint,
  LOCAL_GRID_PRESETS,
  type Position,
  projectToLocalGrid,
  projectToUtm,
  WGS84_DATUM,
} from '../../../src/lib/geodesy';
import { formatEdgeLabel, placeEdgeLabels } from '../../../src/lib/grid/edgeLabels';
import { defineGrid } from '../../../src/lib/grid/gridDefinition';
import { buildGridOverlay, isGridOverlayCurrent, selectGridInterval } from '../../../src/lib/grid/gridOverlay';
import type { GridLine, GridOverlay } from '../../../src/lib/grid/types';
import { unprojectFromWorld, unwrapLongitude } from '../../../src/lib/map/mercator';
import type { Viewport } from '../../../src/lib/map/types';
import { getMetersPerPoint, unprojectFromScreen } from '../../../src/lib/map/viewport';

const MGRS: FormatOptions = { format: 'mgrs', precisionDigits: 5 };
const FRAME = { top: 100, left: 20, right: 370, bottom: 600 };
const PROPERTY_OPTIONS = { seed: 4, numRuns: 400 };
const TOLERANCE_POINTS = 0.5;

function createViewport(latitude: number, longitude: number, zoom: number): Viewport {
  return { center: { latitude, longitude }, zoom, width: 390, height: 640 };
}

function buildOverlay(viewport: Viewport, options = MGRS): GridOverlay {
  return buildGridOverlay(viewport, defineGrid(options));
}

function getLongitudes(line: GridLine): number[] {
  return line.points.map((point) => unprojectFromWorld(point).longitude);
}

function getAreaLabels({ geoJson }: GridOverlay): { text: string; position: Position }[] {
  return geoJson.features
    .filter(({ properties }) => properties?.kind === 'label')
    .map(({ properties, geometry }) => {
      const [longitude, latitude] = (geometry as Point).coordinates;
      return {
        text: `${properties?.zoneName} ${properties?.label}`.trim(),
        position: { latitude, longitude: unwrapLongitude(longitude, 0) },
      };
    });
}

function getBoundaryMeridians({ geoJson }: GridOverlay): number[] {
  const boundaries = geoJson.features.find(({ properties }) => properties?.kind === 'boundary')
    ?.geometry as MultiLineString;
  const meridians = boundaries.coordinates
    .filter(([start, end]) => Math.abs(start[0] - end[0]) < 1e-9)
    .map(([[longitude]]) => Number(longitude.toFixed(6)) + 0);
  return [...new Set(meridians)].sort((first, second) => first - second);
}

function projectIntoZone(position: Position, zoneName: string, datum = WGS84_DATUM): GridPoint {
  const hemisphere = zoneName.slice(-1) >= 'N' ? 'N' : 'S';
  return projectToUtm(convertToDatum(position, datum), datum.ellipsoid, {
    zone: Number(zoneName.slice(0, -1)),
    hemisphere,
  });
}

/** The largest distance of any vertex or segment midpoint from its line's value, in screen points. */
function measureDeviation(overlay: GridOverlay, project: (position: Position, line: GridLine) => GridPoint): number {
  const deviations = overlay.lines.flatMap((line) => {
    const midpoints = line.points
      .slice(1)
      .map(({ x, y }, index) => ({ x: (x + line.points[index].x) / 2, y: (y + line.points[index].y) / 2 }));
    return [...line.points, ...midpoints].map(unprojectFromWorld).map((position) => {
      const errorM = Math.abs(project(position, line)[`${line.axis}M`] - line.valueM);
      return errorM / getMetersPerPoint({ center: position, zoom: overlay.zoom });
    });
  });
  return Math.max(0, ...deviations);
}

function generateBetween(min: number, max: number): fc.Arbitrary<number> {
  return fc.noBias(fc.integer({ min: min * 1e5, max: max * 1e5 })).map((value) => value / 1e5);
}

const zooms = generateBetween(3, 18);
const viewports = fc
  .tuple(
    fc.oneof(generateBetween(-85, 85), fc.constantFrom(-80, 0, 56, 64, 72, 84)),
    fc.oneof(generateBetween(-180, 180), fc.constantFrom(-180, 0, 3, 9, 12, 21, 33, 42, 179.999)),
    zooms,
  )
  .map((values) => createViewport(...values));
const datums = fc.constantFrom(WGS84_DATUM, ...['EPSG:1314', 'EPSG:1784', 'EPSG:15865'].map(getBuiltInDatum));

describe('grid lines', () => {
  it('lie on their easting or northing, on any datum', () => {
    fc.assert(
      fc.property(viewports, datums, (viewport, datum) => {
        const overlay = buildOverlay(viewport, { ...MGRS, datum });
        expect(
          measureDeviation(overlay, (position, { zoneName }) => projectIntoZone(position, zoneName, datum)),
        ).toBeLessThan(TOLERANCE_POINTS);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('lie on their easting or northing in a local grid', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...LOCAL_GRID_PRESETS),
        generateBetween(35, 70),
        generateBetween(-2, 2),
        generateBetween(6, 18),
        (localGrid, latitude, offsetDeg, zoom) => {
          const viewport = createViewport(latitude, unwrapLongitude(localGrid.centralMeridianDeg + offsetDeg, 0), zoom);
          const overlay = buildOverlay(viewport, { format: 'local', precisionDigits: 5, localGrid });
          expect(measureDeviation(overlay, (position) => projectToLocalGrid(position, localGrid))).toBeLessThan(
            TOLERANCE_POINTS,
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('stay within their zone', () => {
    fc.assert(
      fc.property(viewports, (viewport) => {
        const strayLines = buildOverlay(viewport).lines.filter((line) => {
          const range =
            line.zoneName.length > 1 && getZoneLongitudes(parseInt(line.zoneName, 10), line.zoneName.slice(-1));
          if (!range) return false;
          const middle = (range.west + range.east) / 2;
          return getLongitudes(line).some(
            (longitude) => Math.abs(unwrapLongitude(longitude, middle) - middle) > range.east - middle + 1e-9,
          );
        });
        expect(strayLines).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('end the square 31T BN 7 3 at longitude 0', () => {
    const { lines } = buildOverlay(createViewport(47.23, 0, 9));
    const southEdge = lines.find((line) => line.zoneName === '31T' && line.valueM === 5_230_000) as GridLine;
    expect(Math.min(...getLongitudes(southEdge))).toBeCloseTo(0, 9);
  });

  it('continue across the antimeridian in zones 60 and 1', () => {
    const overlay = buildOverlay(createViewport(-16.8, 179.999, 12));
    expect(new Set(overlay.lines.map(({ zoneName }) => zoneName))).toEqual(new Set(['60K', '1K']));
    expect(getBoundaryMeridians(overlay)).toEqual([180]);
  });
});

describe('zone boundaries', () => {
  it('widen zone 32 over south-west Norway', () => {
    expect(getBoundaryMeridians(buildOverlay({ ...createViewport(60, 6, 6), width: 1000, height: 200 }))).toEqual([
      0, 3, 12,
    ]);
  });

  it('leave out zones 32, 34 and 36 over Svalbard', () => {
    expect(getBoundaryMeridians(buildOverlay({ ...createViewport(78, 21, 5), width: 1900, height: 200 }))).toEqual([
      0, 9, 21, 33, 42,
    ]);
  });
});

describe('the interval', () => {
  it.each([
    [3, null],
    [6.5, 100_000],
    [10, 10_000],
    [13, 1000],
    [16, 100],
  ])('at zoom %d in the Alps is %s m', (zoom, expected) => {
    expect(selectGridInterval(createViewport(47.3, 11.4, zoom))).toBe(expected);
  });
});

describe('area labels', () => {
  it('name the zone or square that they lie in, on any datum', () => {
    fc.assert(
      fc.property(viewports, datums, (viewport, datum) => {
        for (const { text, position } of getAreaLabels(buildOverlay(viewport, { ...MGRS, datum }))) {
          const { prefix } = formatPositionParts(position, { ...MGRS, datum });
          expect([prefix, ...prefix.split(' ')]).toContain(text);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('name both squares where a 100 km line is in view', () => {
    const labels = getAreaLabels(buildOverlay(createViewport(47.3, 11.645, 13)));
    expect(labels.map(({ text }) => text).sort()).toEqual(['PT', 'QT']);
  });

  it('use the letters of the British National Grid', () => {
    const labels = getAreaLabels(buildOverlay(createViewport(51.5, -0.12, 7), { format: 'bng', precisionDigits: 5 }));
    expect(labels.map(({ text }) => text)).toEqual(expect.arrayContaining(['TQ', 'TL', 'SU']));
  });
});

describe('edge labels', () => {
  it('name the easting or northing under them', () => {
    fc.assert(
      fc.property(viewports, datums, (viewport, datum) => {
        const overlay = buildOverlay(viewport, { ...MGRS, datum });
        for (const { principal, suffix, line, ...point } of placeEdgeLabels(overlay, viewport, FRAME)) {
          const position = unprojectFromScreen(point, viewport);
          const labelledM = Number(principal) * 1000 + (parseInt(suffix, 10) || 0) * 100;
          const differenceM = projectIntoZone(position, line.zoneName, datum)[`${line.axis}M`] - labelledM;
          const errorM = Math.abs(differenceM - Math.round(differenceM / 100_000) * 100_000);
          expect(errorM / getMetersPerPoint({ center: position, zoom: viewport.zoom })).toBeLessThan(TOLERANCE_POINTS);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('show eastings along the top and northings down the left', () => {
    // The centre is 30U XC 99889 09362, and a screen point is about 6 m.
    const viewport = createViewport(51.5, -0.12, 13);
    const labels = placeEdgeLabels(buildOverlay(viewport), viewport, FRAME);
    expect(
      labels
        .filter(({ y }) => y === FRAME.top)
        .map(({ principal }) => principal)
        .sort(),
    ).toEqual(['00', '99']);
    expect(
      labels
        .filter(({ x }) => x === FRAME.left)
        .map(({ principal }) => principal)
        .sort(),
    ).toEqual(['08', '09', '10']);
  });

  it('show the northings of the next zone on the right', () => {
    const viewport = createViewport(47.3, 12, 13);
    const labels = placeEdgeLabels(buildOverlay(viewport), viewport, FRAME);
    expect(new Set(labels.filter(({ x }) => x === FRAME.right).map(({ line }) => line.zoneName))).toEqual(
      new Set(['33T']),
    );
  });

  it('follow the British National Grid', () => {
    const viewport = createViewport(51.5, -0.12, 13);
    const [label] = placeEdgeLabels(buildOverlay(viewport, { format: 'bng', precisionDigits: 5 }), viewport, FRAME);
    const { eastingM } = projectToLocalGrid(unprojectFromScreen(label, viewport), BRITISH_NATIONAL_GRID);
    expect(eastingM).toBeCloseTo(500_000 + Number(label.principal) * 1000, -1);
  });

  it.each([
    [5_203_000, 1000, true, ['', '03', '']],
    [669_300, 100, true, ['', '69', '3']],
    [4_429_000, 1000, false, ['44', '29', '']],
    [-2000, 1000, false, ['−', '02', '']],
  ] as const)(
    'write %d m at an interval of %d m',
    (valueM, intervalM, hasSquareLetters, [prefix, principal, suffix]) => {
      expect(formatEdgeLabel(valueM, { intervalM, hasSquareLetters })).toEqual({ prefix, principal, suffix });
    },
  );
});

describe('isGridOverlayCurrent', () => {
  const overlay = buildOverlay(createViewport(47.3, 11.4, 13));

  it('accepts a short pan', () => {
    expect(isGridOverlayCurrent(overlay, createViewport(47.3, 11.402, 13))).toBe(true);
  });

  it('refuses a pan beyond the margin', () => {
    expect(isGridOverlayCurrent(overlay, createViewport(47.3, 11.42, 13))).toBe(false);
  });
});
