// KML 2.2 (OGC 07-147r2) with Google's gx:Track.
import type { Collector } from './collector';
import { buildFilePoint, readNumber, readPosition, readPrecisionDigits, readTimeMs } from './fields';
import { decodeEntities, type XmlHandler } from './readXml';
import { POINTS_PER_STEP, type SlicedTask } from './runTask';
import type { FileTrackPoint } from './types';

/** A geometry as written: `coordinates` for a point or a line, `coords` and `times` for a gx:Track. */
type Geometry = { isPoint: boolean; coordinates: string; coords: string[]; times: string[]; isAboveGround: boolean };

export type Placemark = {
  isLink: boolean;
  name: string;
  description: string;
  /** ExtendedData by lower-case name. */
  data: Map<string, string>;
  geometries: Geometry[];
};

const FEATURE_ELEMENTS = new Set(['placemark', 'networklink']);
const GEOMETRY_ELEMENTS = new Set(['point', 'linestring', 'linearring', 'track']);
/** Values joined by commas. The specification allows no space within a tuple, but apps write one. */
const TUPLE = /[^\s,]+(?:[ \t]*,\s*[^\s,]+)*/g;

/** Only collects text, because one element can hold 500,000 points. `convertPlacemarks` reads them in slices. */
export function createKmlHandler(placemarks: Placemark[]): XmlHandler {
  let placemark: Placemark | null = null;
  let geometry: Geometry | null = null;
  let dataName = '';

  return {
    openElement(name, parentName, getAttributes) {
      if (FEATURE_ELEMENTS.has(name)) {
        placemark = { isLink: name === 'networklink', name: '', description: '', data: new Map(), geometries: [] };
        placemarks.push(placemark);
      } else if (GEOMETRY_ELEMENTS.has(name) && parentName !== 'innerboundaryis') {
        geometry = { isPoint: name === 'point', coordinates: '', coords: [], times: [], isAboveGround: false };
        placemark?.geometries.push(geometry);
      } else if (name === 'data' || name === 'simpledata') {
        dataName = getAttributes().name?.toLowerCase() ?? '';
      }
    },

    closeElement(name, parentName, text) {
      if (!placemark) return;
      if (FEATURE_ELEMENTS.has(name)) placemark = null;
      else if (GEOMETRY_ELEMENTS.has(name)) geometry = null;
      else if (geometry && name === 'coordinates') geometry.coordinates = text;
      else if (geometry && name === 'coord') geometry.coords.push(text);
      else if (geometry && name === 'when') geometry.times.push(text);
      else if (geometry && name === 'altitudemode') geometry.isAboveGround = text.startsWith('relativeTo');
      else if (name === 'simpledata' || (name === 'value' && parentName === 'data')) placemark.data.set(dataName, text);
      else if (name === 'name' && FEATURE_ELEMENTS.has(parentName)) placemark.name = text;
      else if (name === 'description' && FEATURE_ELEMENTS.has(parentName)) placemark.description = text;
    },
  };
}

function convertHtmlToText(html: string): string {
  const text = html
    .replace(/<(?:br|\/p|\/div|\/tr|\/li)\b[^<>]*>/gi, '\n')
    .replace(/<\/t[dh]>/gi, ' ')
    .replace(/<[/!]?[a-z-][^<>]*>/gi, '');
  return decodeEntities(text).trim();
}

/** Yields the longitude, latitude and optional altitude of each position. */
function* listTuples({ coordinates, coords }: Geometry): Generator<string[]> {
  for (const [tuple] of coordinates.matchAll(TUPLE)) yield tuple.split(',').map((value) => value.trim());
  for (const coord of coords) yield coord.split(/\s/.test(coord) ? /,?\s+/ : ',');
}

/**
 * Some apps append an integer, such as a time. Other long tuples have decimal commas or several positions, and their
 * first two values would be a valid but wrong result.
 */
function isSinglePosition(tuple: readonly string[]): boolean {
  return tuple.length <= 3 || (tuple.length === 4 && tuple[0].includes('.') && !tuple[3].includes('.'));
}

function* readGeometry(
  geometry: Geometry,
  collector: Collector,
  skipTuple: (tuple: string[]) => void,
): SlicedTask<FileTrackPoint[]> {
  const points: FileTrackPoint[] = [];
  let index = 0;
  for (const tuple of listTuples(geometry)) {
    const [longitude, latitude, altitude] = tuple;
    const position = isSinglePosition(tuple) ? readPosition(latitude, longitude) : null;
    // Apps write 0 for an unknown altitude.
    const altitudeM = geometry.isAboveGround ? null : readNumber(altitude) || null;
    if (position) points.push({ position, altitudeM, timeMs: readTimeMs(geometry.times[index]) });
    else if (longitude !== '') skipTuple(tuple);
    index++;
    if (collector.countPoint() % POINTS_PER_STEP === 0) yield;
  }
  return points;
}

function* convertPlacemark(placemark: Placemark, rowNumber: number, collector: Collector): SlicedTask<void> {
  const { data, geometries } = placemark;
  const name = placemark.name || (data.get('name') ?? '');
  const waypointFields = {
    name,
    note: data.get('note') ?? data.get('notes') ?? convertHtmlToText(placemark.description),
    symbol: data.get('symbol') ?? data.get('icon'),
    precisionDigits: readPrecisionDigits(data.get('precisiondigits')),
  };
  if (geometries.every(({ coordinates, coords }) => coordinates === '' && coords.length === 0)) {
    collector.countPoint();
    collector.skipRow({ rowNumber, name, reason: placemark.isLink ? 'linkedContent' : 'missingCoordinates' });
  }

  const segments: FileTrackPoint[][] = [];
  for (const geometry of geometries) {
    const points = yield* readGeometry(geometry, collector, (tuple) =>
      collector.skipRow({ rowNumber, name, reason: 'invalidCoordinates', text: tuple.join(',') }),
    );
    if (!geometry.isPoint) segments.push(points);
    for (const { position, altitudeM } of geometry.isPoint ? points : []) {
      collector.content.waypoints.push(buildFilePoint(position, { ...waypointFields, altitudeM }));
    }
  }

  if (data.get('record') === 'route') {
    collector.addRoute(
      name,
      segments.flat().map(({ position }) => buildFilePoint(position)),
    );
  } else {
    collector.addTrack(name, segments);
  }
}

/** Points become waypoints. Lines and polygon outlines become tracks, unless Romer exported them as routes. */
export function* convertPlacemarks(placemarks: readonly Placemark[], collector: Collector): SlicedTask<void> {
  for (const [index, placemark] of placemarks.entries()) yield* convertPlacemark(placemark, index + 1, collector);
}
