import { DOMParser } from '@xmldom/xmldom';
import fc from 'fast-check';
import { spawnSync } from 'node:child_process';
import Papa from 'papaparse';

import type { FormatOptions } from '../../../src/lib/coordinates';
import { toFileName } from '../../../src/lib/files/fileName';
import { computeDistanceM, getBuiltInDatum } from '../../../src/lib/geodesy';
import {
  EXPORT_FORMATS,
  getFileNameFromUri,
  writeExportFile,
  type ExportFormat,
  type FileContent,
  type FilePoint,
} from '../../../src/lib/interchange';
import { SYMBOLS } from '../../../src/lib/symbols/catalog';
import { normalizeName } from '../../../src/lib/waypoints';
import { createFilePoint, parseText, SAMPLE_CONTENT } from '../../support/interchange';

const MGRS: FormatOptions = { format: 'mgrs', precisionDigits: 5 };

function exportContent(content: FileContent, format: ExportFormat, formatOptions = MGRS) {
  return writeExportFile(content, { format, title: 'Test', formatOptions });
}

function exportWaypoints(waypoints: FilePoint[], format: ExportFormat, formatOptions?: FormatOptions) {
  return exportContent({ waypoints, routes: [], tracks: [] }, format, formatOptions);
}

async function exportCsvRow(waypoint: FilePoint, formatOptions?: FormatOptions) {
  return Papa.parse<Record<string, string>>(await exportWaypoints([waypoint], 'csv', formatOptions), { header: true })
    .data[0];
}

const textUnit = fc.oneof(
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }).filter((text) => Array.from(text).length === 1),
  fc.constantFrom(...`<>&"',;=+-@ \n\t1`, '&amp;', ']]>', '<br>'),
);
const waypointArbitrary = fc.record<FilePoint>({
  name: fc.string({ unit: textUnit, maxLength: 12 }).map(normalizeName).filter(Boolean),
  position: fc.record({
    latitude: fc.double({ min: -90, max: 90, noNaN: true }),
    longitude: fc.double({ min: -180, max: 180, noNaN: true }),
  }),
  altitudeM: fc.option(fc.integer({ min: 1, max: 900_000 }).map((centimetres) => centimetres / 100)),
  precisionDigits: fc.constantFrom(1, 2, 3, 4, 5),
  symbolCode: fc.constantFrom(...SYMBOLS.map(({ code }) => code)),
  note: fc.string({ unit: textUnit, maxLength: 40 }).map((note) => note.trim()),
});

describe.each(EXPORT_FORMATS)('export to %s, then import', (format) => {
  it('restores names, symbols, notes and positions', async () => {
    const property = fc.asyncProperty(
      fc.array(waypointArbitrary, { minLength: 1, maxLength: 5 }),
      async (waypoints) => {
        const result = await parseText(await exportWaypoints(waypoints, format), `a.${format}`);
        expect(result.waypoints).toEqual(waypoints.map((waypoint) => ({ ...waypoint, position: expect.anything() })));
        result.waypoints.forEach(({ position }, index) =>
          expect(computeDistanceM(position, waypoints[index].position)).toBeLessThan(1e-6),
        );
      },
    );
    await fc.assert(property, { seed: 2027, numRuns: 200 });
  });

  it('restores a track with its segments and times', async () => {
    const { tracks } = await parseText(await exportContent(SAMPLE_CONTENT, format), `a.${format}`);
    expect(tracks).toEqual(SAMPLE_CONTENT.tracks);
  });

  it('restores a route with its shape', async () => {
    const { routes } = await parseText(await exportContent(SAMPLE_CONTENT, format), `a.${format}`);
    expect(routes).toMatchObject([
      { name: 'Ridge', points: SAMPLE_CONTENT.routes[0].points.map(({ position }) => ({ position })) },
    ]);
  });
});

describe('GPX export', () => {
  it('writes only GPX 1.1 elements in schema order, with extras inside <extensions>', async () => {
    const document = new DOMParser().parseFromString(await exportContent(SAMPLE_CONTENT, 'gpx'), 'text/xml');
    const listChildren = (tagName: string) =>
      Array.from(document.getElementsByTagName(tagName)[0].children, (child) => child.tagName);
    expect(['gpx', 'wpt', 'extensions', 'trkpt'].map(listChildren)).toEqual([
      ['metadata', 'wpt', 'wpt', 'wpt', 'rte', 'trk'],
      ['ele', 'name', 'desc', 'sym', 'extensions'],
      ['romer:symbolCode', 'romer:precisionDigits'],
      ['ele', 'time'],
    ]);
  });

  it('writes degrees with a decimal point, without an exponent and below longitude 180', async () => {
    const gpx = await exportWaypoints([createFilePoint('A', 50.4711, 180), createFilePoint('B', 5e-7, 0)], 'gpx');
    expect(gpx.match(/lat=.*?>/g)).toEqual(['lat="50.4711" lon="-180">', 'lat="0.000000500000000" lon="0">']);
  });

  it('omits characters that XML cannot hold', async () => {
    expect(await exportWaypoints([createFilePoint('A\u0001\ud800B', 1, 2)], 'gpx')).toContain('<name>AB</name>');
  });
});

describe('KML export', () => {
  it('escapes a note so that a viewer shows its markup as text', async () => {
    expect(await exportWaypoints([createFilePoint('A', 1, 2, { note: '<img>' })], 'kml')).toContain(
      '<description>&amp;lt;img&amp;gt;</description>',
    );
  });
});

describe('CSV export', () => {
  it('writes the grid at the precision that the waypoint was entered at', async () => {
    const row = await exportCsvRow(createFilePoint('A', 38.8895, -77.0352, { precisionDigits: 3 }));
    expect(row).toMatchObject({
      'Latitude (WGS 84)': '38.8895',
      'Longitude (WGS 84)': '-77.0352',
      Grid: '18S UJ 234 064',
    });
  });

  it('names the datum of the grid and keeps latitude on WGS 84', async () => {
    const row = await exportCsvRow(createFilePoint('A', 51.5, -1), { ...MGRS, datum: getBuiltInDatum('EPSG:1314') });
    expect(row).toMatchObject({ 'Latitude (WGS 84)': '51.5', 'Grid datum': 'OSGB36 (EPSG:1314)' });
  });

  it('imports by latitude and longitude whatever the datum of the grid', async () => {
    const waypoints = [createFilePoint('A', 51.5, -1)];
    const csv = await exportWaypoints(waypoints, 'csv', { ...MGRS, datum: getBuiltInDatum('EPSG:1314') });
    expect((await parseText(csv, 'a.csv')).waypoints).toEqual(waypoints);
  });

  it.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)'])('keeps %s as text in a spreadsheet', async (text) => {
    expect(await exportCsvRow(createFilePoint(text, 1, 2, { note: `${text}\nmore` }))).toMatchObject({
      Name: `'${text}`,
      Note: `'${text}\nmore`,
    });
  });
});

const hasGpsBabel = spawnSync('gpsbabel', ['-V']).status === 0;
const describeWithGpsBabel = hasGpsBabel || process.env.CI ? describe : describe.skip;

describeWithGpsBabel('GPSBabel (skipped outside CI when gpsbabel is not installed)', () => {
  function countWithGpsBabel(input: string, inputFormat: string) {
    const { stdout } = spawnSync('gpsbabel', ['-i', inputFormat, '-f', '-', '-o', 'gpx', '-F', '-'], {
      input,
      encoding: 'utf8',
    });
    return ['wpt', 'rtept', 'trkpt'].map((element) => stdout.split(`<${element} `).length - 1);
  }

  it('reads the waypoints, route points and track points of a GPX export', async () => {
    expect(countWithGpsBabel(await exportContent(SAMPLE_CONTENT, 'gpx'), 'gpx')).toEqual([3, 3, 4]);
  });

  it('reads a KML export, with the route as a track', async () => {
    expect(countWithGpsBabel(await exportContent(SAMPLE_CONTENT, 'kml'), 'kml')).toEqual([3, 0, 7]);
  });

  it('reads the waypoints of a CSV export', async () => {
    // GPSBabel does not support the line breaks that RFC 4180 allows in a quoted field.
    const waypoints = SAMPLE_CONTENT.waypoints.map((waypoint) => ({ ...waypoint, note: 'One line, quoted' }));
    expect(countWithGpsBabel(await exportWaypoints(waypoints, 'csv'), 'unicsv')).toEqual([3, 0, 0]);
  });
});

describe('file names', () => {
  it('removes path separators and URI delimiters from a title', () => {
    expect(toFileName('../Área 5/б #1?', 'gpx')).toBe('Área 5 б 1.gpx');
  });

  it.each([
    ['file:///Inbox/Ridge%20walk.gpx', 'Ridge walk.gpx'],
    ['content://storage/document/primary%3ADownload%2Fa.kml', 'a.kml'],
    ['content://com.android.providers.downloads/document/42', ''],
  ])('takes the name of %s', (uri, expected) => {
    expect(getFileNameFromUri(uri)).toBe(expected);
  });
});
