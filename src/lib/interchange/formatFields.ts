// Formatters of the fields that all writers share. None depends on the locale.
import type { Position } from '../geodesy';
import { POINTS_PER_STEP, type SlicedTask } from './runTask';

/** Control characters, non-characters and unpaired surrogates, which XML 1.0 cannot hold even when escaped. */
const INVALID_XML_CHARACTER = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;
const XML_ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '\r': '&#13;' };

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

export function escapeXml(text: string): string {
  return text.replace(INVALID_XML_CHARACTER, '').replace(/[&<>\r]/g, (character) => XML_ESCAPES[character]);
}

/** Returns an empty string for empty `text`. */
export function formatElement(name: string, text: string): string {
  return text === '' ? '' : `<${name}>${escapeXml(text)}</${name}>`;
}

/** Writes every digit, because rounding can move a point on a grid line into the next cell. xsd:decimal has no exponent. */
function formatDegrees(degrees: number): string {
  return Math.abs(degrees) < 1e-6 && degrees !== 0 ? degrees.toFixed(15) : String(degrees);
}

/** The GPX schema excludes longitude 180, so that meridian is written as -180. */
export function formatLatitudeLongitude({ latitude, longitude }: Position): [latitude: string, longitude: string] {
  return [formatDegrees(latitude), formatDegrees(longitude === 180 ? -180 : longitude)];
}

export function formatAltitude(altitudeM: number | null): string {
  return altitudeM === null ? '' : String(Number(altitudeM.toFixed(2)));
}

export function formatTime(timeMs: number | null): string {
  return timeMs === null ? '' : new Date(timeMs).toISOString();
}

/** Concatenates the formatted `points` in slices. */
export function* formatPoints<Point>(
  points: readonly Point[],
  formatPoint: (point: Point) => string,
): SlicedTask<string> {
  const parts: string[] = [];
  for (let start = 0; start < points.length; start += POINTS_PER_STEP) {
    parts.push(
      points
        .slice(start, start + POINTS_PER_STEP)
        .map(formatPoint)
        .join(''),
    );
    yield;
  }
  return parts.join('');
}
