/**
 * Grid lines are the isolines of easting and northing, sampled on a lattice that covers the visible part of one zone.
 * They therefore end at the zone's edges without any clipping, and a few exact projections serve every line.
 */
import { convertFromDatum, type Datum } from '../geodesy';
import { type Field, sampleField } from '../map/isolines';
import { projectToWorld, unprojectFromWorld, unwrapLongitude } from '../map/mercator';
import type { MapBounds, Point } from '../map/types';
import { getWorldSize } from '../map/viewport';
import type { GridAxis, GridZone } from './types';

export type ZoneLattice = Record<GridAxis, Field> & {
  /** Converts lattice units to Web Mercator world coordinates on WGS 84. */
  toWorld: (point: Point) => Point;
};

/** How far a straight segment may stray from the curved line, in screen points. */
const MAX_DEVIATION = 0.2;

/** A grid line's radius of curvature on the map is at least the radius of the map's globe. */
function getNodeSpacing(zoom: number): number {
  const worldSize = getWorldSize(zoom);
  return Math.sqrt((8 * MAX_DEVIATION * worldSize) / (2 * Math.PI)) / worldSize;
}

/** The corners of `bounds` in WGS 84 world coordinates. The datum shift is linear enough to interpolate between them. */
function projectCorners({ west, south, east, north }: MapBounds, datum: Datum): Record<keyof Point, Field> {
  const corners = [north, south].flatMap((latitude) =>
    [west, east].map((longitude) => {
      const position = convertFromDatum({ latitude, longitude }, datum);
      return projectToWorld({ latitude: position.latitude, longitude: unwrapLongitude(position.longitude, longitude) });
    }),
  );
  return {
    x: { columnCount: 2, rowCount: 2, values: new Float64Array(corners.map(({ x }) => x)) },
    y: { columnCount: 2, rowCount: 2, values: new Float64Array(corners.map(({ y }) => y)) },
  };
}

/** `bounds` lies within the zone and is on `datum`. */
export function sampleZone(zone: GridZone, bounds: MapBounds, datum: Datum, zoom: number): ZoneLattice {
  const northWest = projectToWorld({ latitude: bounds.north, longitude: bounds.west });
  const southEast = projectToWorld({ latitude: bounds.south, longitude: bounds.east });
  const [width, height] = [southEast.x - northWest.x, southEast.y - northWest.y];
  const spacing = getNodeSpacing(zoom);
  const lastColumn = Math.max(1, Math.ceil(width / spacing));
  const lastRow = Math.max(1, Math.ceil(height / spacing));
  const size = { columnCount: lastColumn + 1, rowCount: lastRow + 1 };

  const eastingsM = new Float64Array(size.columnCount * size.rowCount);
  const northingsM = new Float64Array(eastingsM.length);
  for (let row = 0; row <= lastRow; row++) {
    const { latitude } = unprojectFromWorld({ x: 0, y: northWest.y + (height * row) / lastRow });
    for (let column = 0; column <= lastColumn; column++) {
      const longitude = bounds.west + ((bounds.east - bounds.west) * column) / lastColumn;
      const { eastingM, northingM } = zone.project({ latitude, longitude });
      eastingsM[row * size.columnCount + column] = eastingM;
      northingsM[row * size.columnCount + column] = northingM;
    }
  }

  const corners = projectCorners(bounds, datum);
  return {
    easting: { ...size, values: eastingsM },
    northing: { ...size, values: northingsM },
    toWorld: ({ x, y }) => {
      const fraction = { x: x / lastColumn, y: y / lastRow };
      return { x: sampleField(corners.x, fraction), y: sampleField(corners.y, fraction) };
    },
  };
}
