// RFC 4180, in UTF-8 with a byte-order mark, without which Excel assumes the system code page.
import Papa from 'papaparse';

import { formatPosition, getFormatDatum, resolveFormatOptions, type FormatOptions } from '../../coordinates';
import { limitPrecision } from '../../waypoints';
import { formatAltitude, formatLatitudeLongitude, formatPoints, formatTime } from '../formatFields';
import type { SlicedTask } from '../runTask';
import type { FileContent, FilePoint, FileTrackPoint } from '../types';
import { FORMULA_START } from './formulaEscape';

const POINT_HEADERS = [
  'Name',
  'Latitude (WGS 84)',
  'Longitude (WGS 84)',
  'Grid',
  'Grid format',
  'Grid datum',
  'Altitude (m)',
  'Symbol',
  'Precision digits',
  'Note',
];
const LINE_HEADERS = ['Record', 'Line number', 'Line name', 'Segment number', 'Time (UTC)'];

function formatRow(cells: readonly (string | number)[]): string {
  return `${Papa.unparse([cells], { escapeFormulae: FORMULA_START })}\r\n`;
}

function listPointCells(point: FilePoint | FileTrackPoint, requestedOptions: FormatOptions): (string | number)[] {
  const { name = '', symbolCode = '', precisionDigits = 5, note = '' }: Partial<FilePoint> = point;
  const options = limitPrecision(resolveFormatOptions(point.position, requestedOptions), { precisionDigits });
  const datum = getFormatDatum(options);
  return [
    name,
    ...formatLatitudeLongitude(point.position),
    formatPosition(point.position, options),
    options.format === 'local' && options.localGrid ? options.localGrid.name : options.format.toUpperCase(),
    // One datum has several regional transformations, which only the EPSG code tells apart.
    datum.region ? `${datum.name} (${datum.id})` : datum.name,
    formatAltitude(point.altitudeM),
    symbolCode,
    precisionDigits,
    note,
  ];
}

/** The columns of `LINE_HEADERS` are written only when `content` has a route or a track. */
export function* writeCsv({ waypoints, routes, tracks }: FileContent, options: FormatOptions): SlicedTask<string> {
  const lineHeaders = routes.length + tracks.length > 0 ? LINE_HEADERS : [];
  function formatPointRow(point: FilePoint | FileTrackPoint, ...lineCells: (string | number)[]): string {
    return formatRow([...listPointCells(point, options), ...lineHeaders.map((_, index) => lineCells[index] ?? '')]);
  }

  const parts = ['\ufeff', formatRow([...POINT_HEADERS, ...lineHeaders])];
  parts.push(yield* formatPoints(waypoints, (point) => formatPointRow(point, 'waypoint')));
  for (const [index, { name, points }] of routes.entries()) {
    parts.push(yield* formatPoints(points, (point) => formatPointRow(point, 'routePoint', index + 1, name)));
  }
  for (const [index, { name, segments }] of tracks.entries()) {
    const lineNumber = routes.length + index + 1;
    for (const [segmentIndex, segment] of segments.entries()) {
      parts.push(
        yield* formatPoints(segment, (point) =>
          formatPointRow(point, 'trackPoint', lineNumber, name, segmentIndex + 1, formatTime(point.timeMs)),
        ),
      );
    }
  }
  return parts.join('');
}
