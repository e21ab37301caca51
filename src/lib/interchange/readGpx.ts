// GPX 1.0 and 1.1 (topografix.com/gpx.asp).
import type { Position } from '../geodesy';
import type { Collector } from './collector';
import {
  buildFilePoint,
  getPositionSkipCause,
  readNumber,
  readPosition,
  readPrecisionDigits,
  readTimeMs,
} from './fields';
import type { XmlHandler } from './readXml';
import type { FilePoint, FileRoutePoint, FileTrackPoint } from './types';

const POINT_ELEMENTS = new Set(['wpt', 'rtept', 'trkpt']);
const POINT_FIELDS = new Set(['name', 'ele', 'time', 'desc', 'cmt', 'sym']);
/** Romer's extensions, and the icon of onX and OsmAnd. */
const EXTENSION_FIELDS = new Set(['symbolcode', 'precisiondigits', 'icon']);

type Fields = Partial<Record<string, string>>;
type OpenPoint = { pointNumber: number; attributes: Fields; fields: Fields; shapeAfter?: Position[] };

function toFilePoint(position: Position, { name, ele, desc, cmt, sym, ...extensions }: Fields): FilePoint {
  return buildFilePoint(position, {
    name,
    altitudeM: readNumber(ele),
    note: [desc, cmt !== desc && cmt !== name && cmt].filter(Boolean).join('\n'),
    symbol: extensions.symbolcode ?? sym ?? extensions.icon,
    precisionDigits: readPrecisionDigits(extensions.precisiondigits),
  });
}

export function createGpxHandler(collector: Collector): XmlHandler {
  let point: OpenPoint | null = null;
  let lineName = '';
  let routePoints: FileRoutePoint[] = [];
  let segments: FileTrackPoint[][] = [[]];

  function closePoint(elementName: string, { pointNumber, attributes, fields, shapeAfter }: OpenPoint): void {
    const position = readPosition(attributes.lat, attributes.lon);
    if (!position) {
      const cause = getPositionSkipCause(attributes.lat, attributes.lon);
      collector.skipRow({ ...cause, rowNumber: pointNumber, name: fields.name });
    } else if (elementName === 'trkpt') {
      const trackPoint = { position, timeMs: readTimeMs(fields.time), altitudeM: readNumber(fields.ele) };
      segments[segments.length - 1].push(trackPoint);
    } else if (elementName === 'rtept') {
      routePoints.push({ ...toFilePoint(position, fields), shapeAfter });
    } else {
      collector.content.waypoints.push(toFilePoint(position, fields));
    }
  }

  function closeLine(): void {
    collector.addRoute(lineName, routePoints);
    collector.addTrack(lineName, segments);
    lineName = '';
    routePoints = [];
    segments = [[]];
  }

  return {
    openElement(name, _parentName, getAttributes) {
      if (POINT_ELEMENTS.has(name)) {
        point = { pointNumber: collector.countPoint(), attributes: getAttributes(), fields: {} };
      } else if (name === 'trkseg') {
        segments.push([]);
      } else if (name === 'rpt' && point) {
        collector.countPoint();
        const position = readPosition(getAttributes().lat, getAttributes().lon);
        if (position) (point.shapeAfter ??= []).push(position);
      }
    },

    closeElement(name, parentName, text) {
      if (!point) {
        if (name === 'name' && (parentName === 'rte' || parentName === 'trk')) lineName = text;
        if (name === 'rte' || name === 'trk') closeLine();
      } else if (POINT_ELEMENTS.has(name)) {
        closePoint(name, point);
        point = null;
      } else if (POINT_ELEMENTS.has(parentName) ? POINT_FIELDS.has(name) : EXTENSION_FIELDS.has(name)) {
        point.fields[name] = text;
      }
    },
  };
}
