// GPX 1.1. The schema fixes the order of elements, and allows extras only inside <extensions>.
import type { Position } from '../geodesy';
import {
  formatAltitude,
  formatElement,
  formatLatitudeLongitude,
  formatPoints,
  formatTime,
  XML_DECLARATION,
} from './formatFields';
import type { SlicedTask } from './runTask';
import { getGarminSymbolName } from './symbolNames';
import type { FileContent, FilePoint, FileTrackPoint } from './types';

const ROOT_TAG =
  '<gpx version="1.1" creator="Romer" xmlns="http://www.topografix.com/GPX/1/1" xmlns:romer="urn:romer:gpx:1">\n';

function formatPointElement(name: string, position: Position, children: string[]): string {
  const [latitude, longitude] = formatLatitudeLongitude(position);
  return `<${name} lat="${latitude}" lon="${longitude}">${children.join('')}</${name}>\n`;
}

function listPointChildren(point: FilePoint): string[] {
  if (point.name === '') return [];
  return [
    formatElement('ele', formatAltitude(point.altitudeM)),
    formatElement('name', point.name),
    formatElement('desc', point.note),
    formatElement('sym', getGarminSymbolName(point.symbolCode)),
    '<extensions>',
    formatElement('romer:symbolCode', point.symbolCode),
    formatElement('romer:precisionDigits', String(point.precisionDigits)),
    '</extensions>',
  ];
}

function formatTrackPoint({ position, altitudeM, timeMs }: FileTrackPoint): string {
  const children = [formatElement('ele', formatAltitude(altitudeM)), formatElement('time', formatTime(timeMs))];
  return formatPointElement('trkpt', position, children);
}

export function* writeGpx({ waypoints, routes, tracks }: FileContent, title: string): SlicedTask<string> {
  const parts = [XML_DECLARATION, ROOT_TAG, `<metadata>${formatElement('name', title)}</metadata>\n`];
  parts.push(
    yield* formatPoints(waypoints, (point) => formatPointElement('wpt', point.position, listPointChildren(point))),
  );
  for (const { name, points } of routes) {
    const routePoints = yield* formatPoints(points, (point) =>
      formatPointElement('rtept', point.position, listPointChildren(point)),
    );
    parts.push(`<rte>${formatElement('name', name)}\n`, routePoints, '</rte>\n');
  }
  for (const { name, segments } of tracks) {
    parts.push(`<trk>${formatElement('name', name)}\n`);
    for (const segment of segments)
      parts.push('<trkseg>\n', yield* formatPoints(segment, formatTrackPoint), '</trkseg>\n');
    parts.push('</trk>\n');
  }
  return `${parts.join('')}</gpx>\n`;
}
