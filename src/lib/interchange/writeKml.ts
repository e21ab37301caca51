// KML 2.2. A track whose points all have a time is a gx:MultiTrack; any other line is made of LineStrings.
import {
  escapeXml,
  formatAltitude,
  formatElement,
  formatLatitudeLongitude,
  formatPoints,
  formatTime,
  XML_DECLARATION,
} from './formatFields';
import type { SlicedTask } from './runTask';
import type { FileContent, FilePoint, FileTrackPoint } from './types';

const ROOT_TAG = '<kml xmlns="http://www.opengis.net/kml/2.2" xmlns:gx="http://www.google.com/kml/ext/2.2">\n';

type Vertex = Pick<FilePoint, 'position' | 'altitudeM'>;

function listTuple({ position, altitudeM }: Vertex): string[] {
  const [latitude, longitude] = formatLatitudeLongitude(position);
  return [longitude, latitude, formatAltitude(altitudeM ?? 0)];
}

function formatExtendedData(values: Record<string, string>): string {
  const entries = Object.entries(values).filter(([, value]) => value !== '');
  const elements = entries.map(([name, value]) => `<Data name="${name}"><value>${escapeXml(value)}</value></Data>`);
  return `<ExtendedData>${elements.join('')}</ExtendedData>`;
}

function formatPlacemark(name: string, ...children: string[]): string {
  return `<Placemark>${formatElement('name', name)}${children.join('')}</Placemark>\n`;
}

function formatWaypoint(point: FilePoint): string {
  return formatPlacemark(
    point.name,
    // Viewers render a description as HTML, so the note is escaped for HTML and then for XML.
    formatElement('description', escapeXml(point.note).replaceAll('\n', '<br>')),
    formatExtendedData({ symbol: point.symbolCode, precisionDigits: String(point.precisionDigits) }),
    `<Point><coordinates>${listTuple(point).join(',')}</coordinates></Point>`,
  );
}

function* formatLineString(points: readonly Vertex[]): SlicedTask<string> {
  const tuples = yield* formatPoints(points, (point) => `${listTuple(point).join(',')}\n`);
  return `<LineString><tessellate>1</tessellate><coordinates>\n${tuples}</coordinates></LineString>`;
}

function* formatTimedTrack(points: readonly FileTrackPoint[]): SlicedTask<string> {
  const times = yield* formatPoints(points, ({ timeMs }) => `<when>${formatTime(timeMs)}</when>\n`);
  const coords = yield* formatPoints(points, (point) => `<gx:coord>${listTuple(point).join(' ')}</gx:coord>\n`);
  return `<gx:Track>\n${times}${coords}</gx:Track>`;
}

function* formatTrackGeometry(segments: readonly FileTrackPoint[][]): SlicedTask<string> {
  const hasTimes = segments.every((segment) => segment.every(({ timeMs }) => timeMs !== null));
  const geometries: string[] = [];
  for (const segment of segments) geometries.push(yield* (hasTimes ? formatTimedTrack : formatLineString)(segment));
  const container = hasTimes ? 'gx:MultiTrack' : 'MultiGeometry';
  return geometries.length === 1 ? geometries[0] : `<${container}>${geometries.join('')}</${container}>`;
}

export function* writeKml({ waypoints, routes, tracks }: FileContent, title: string): SlicedTask<string> {
  const parts = [XML_DECLARATION, ROOT_TAG, `<Document>${formatElement('name', title)}\n`];
  parts.push(yield* formatPoints(waypoints, formatWaypoint));
  for (const { name, points } of routes) {
    parts.push(formatPlacemark(name, formatExtendedData({ record: 'route' }), yield* formatLineString(points)));
  }
  for (const { name, segments } of tracks) parts.push(formatPlacemark(name, yield* formatTrackGeometry(segments)));
  return `${parts.join('')}</Document>\n</kml>\n`;
}
