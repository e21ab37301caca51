import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';

import { computeDistanceM, getBuiltInDatum, type Position } from '../../../src/lib/geodesy';
import { parseImportFile, type CsvOptions } from '../../../src/lib/interchange';
import { createFilePoint, parseText } from '../../support/interchange';

const CLEAN_CSV = 'Name,Latitude,Longitude\nCafé Süd,51.5,-3.25\nCP 2,-33.75,151.2\n';
const EXPECTED_WAYPOINTS = [createFilePoint('Café Süd', 51.5, -3.25), createFilePoint('CP 2', -33.75, 151.2)];
/** 18S UJ 23487 06483, or UTM 18 north 323487 4306483. */
const MONUMENT = { latitude: 38.8895, longitude: -77.0352 };

function parseCsv(text: string, options?: CsvOptions) {
  return parseText(text, 'test.csv', options);
}

async function expectPositionNear(text: string, expected: Position, options?: CsvOptions) {
  const { waypoints } = await parseCsv(text, options);
  expect(computeDistanceM(waypoints[0].position, expected)).toBeLessThan(10);
}

describe('CSV as spreadsheets save it', () => {
  it.each([
    ['a clean file', CLEAN_CSV],
    ['semicolons and decimal commas', 'Name;Latitude;Longitude\r\nCafé Süd;51,5;-3,25\r\nCP 2;-33,75;151,2'],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    ['another header case and order', 'LON,name ,Lat (deg)\n-3.25,Café Süd,51.5\n151.2,CP 2,-33.75'],
    ['a title above the header', `Search points; June, 2027\n,,\n${CLEAN_CSV}`],
    ['empty rows', CLEAN_CSV.replaceAll('\n', '\n\n,,\n')],
    ['a byte-order mark', `\ufeff${CLEAN_CSV}`],
    ['well-known text', 'WKT,name\n"POINT (-3.25 51.5)",Café Süd\n"POINT Z (151.2 -33.75 0)",CP 2'],
    ['Korean headers', CLEAN_CSV.replace('Name,Latitude,Longitude', '이름,위도,경도')],
    ['X and Y columns', 'X,Y,Name\n-3.25,51.5,Café Süd\n151.2,-33.75,CP 2'],
  ])('reads %s', async (_title, text) => {
    expect(await parseCsv(text)).toMatchObject({ waypoints: EXPECTED_WAYPOINTS, skippedRows: [] });
  });

  it.each([
    ['UTF-16LE', Buffer.from(`\ufeff${CLEAN_CSV}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${CLEAN_CSV}`, 'utf16le').swap16()],
    ['Windows-1252', Buffer.from(CLEAN_CSV, 'latin1')],
  ])('reads %s', async (_encoding, bytes) => {
    const { waypoints } = await parseImportFile(new Uint8Array(bytes), 'test.csv');
    expect(waypoints).toEqual(EXPECTED_WAYPOINTS);
  });

  it('reads English text with one accent as UTF-8', async () => {
    const note =
      'The gate at the end of the road is the one that leads to the station and to the other side of the river';
    const { waypoints } = await parseCsv(`Name,Lat,Lon,Note\nCafé,1,2,${`${note}. `.repeat(5)}`);
    expect(waypoints[0].name).toBe('Café');
  });

  it('reads quoted line breaks and accents in a file that spans many chunks', async () => {
    const rows = Array.from({ length: 20_000 }, (_, index) => `"Žlab ""${index}""",1,2,"é\r\nü"\r\n`);
    const { waypoints } = await parseCsv(`Name,Lat,Lon,Note\r\n${rows.join('')}`);
    expect(waypoints.map(({ name, note }) => name + note)).toEqual(rows.map((_, index) => `Žlab "${index}"é\nü`));
  });

  it('names the row of an unclosed quote beyond the first chunk', async () => {
    await expect(parseCsv(`Name,Lat,Lon\n${'A,1,2\n'.repeat(20_000)}"B,1,2\nC,1,2`)).rejects.toMatchObject({
      details: { rowNumber: 20_002 },
    });
  });

  it('skips a row of totals', async () => {
    expect(await parseCsv(`${CLEAN_CSV}Total,17.75,147.95`)).toMatchObject({
      waypoints: EXPECTED_WAYPOINTS,
      skippedRows: [{ rowNumber: 4, reason: 'totalRow' }],
    });
  });

  it('keeps a waypoint that is named Total', async () => {
    expect((await parseCsv(`${CLEAN_CSV}Total,48.1,2.3`)).waypoints).toHaveLength(3);
  });

  it('uses the encoding that the user chooses', async () => {
    const bytes = createSinglebyteEncoder('windows-1250')('Name,Lat,Lon\nŹródło,50,20');
    expect((await parseImportFile(bytes, 'test.csv', { encoding: 'Windows-1250' })).waypoints[0].name).toBe('Źródło');
  });

  it('converts an altitude in feet', async () => {
    expect((await parseCsv('Name,Lat,Lon,Elevation (ft)\nA,1,2,1000')).waypoints[0].altitudeM).toBeCloseTo(304.8);
  });

  it('moves an ambiguous altitude to the note', async () => {
    const { waypoints } = await parseCsv('Name,Lat,Lon,Alt\nA,1.5,2.5,"1,234"');
    expect(waypoints[0]).toMatchObject({ altitudeM: null, note: 'Alt 1,234' });
  });
});

describe('CSV coordinates', () => {
  it.each([
    ['degrees, minutes and seconds', `Name;Lat;Lon\nA;N38 53'22.2;W77 02'06.7`],
    ['an MGRS column', 'Name,MGRS\nA,18SUJ2348706483'],
    ['MGRS columns without a leading zero', 'Name,Square,Easting,Northing\nA,18S UJ,23487,6483'],
    ['UTM columns with a band', 'Name,Zone,Band,Easting,Northing\nA,18,S,323487,4306483'],
    ['UTM columns with a hemisphere', 'Name,Zone,Hemisphere,Easting,Northing\nA,18,N,"323,487","4,306,483"'],
  ])('reads %s', (_title, text) => expectPositionNear(text, MONUMENT));

  it('reads British grid columns', () =>
    expectPositionNear('Name,BNG-Zone,BNG-East,BNG-North\nA,TQ,38883,77320', {
      latitude: 51.47781,
      longitude: -0.00148,
    }));

  it('keeps the precision of a six-figure grid', async () => {
    expect((await parseCsv('Name,Grid\nA,18S UJ 234 064')).waypoints[0].precisionDigits).toBe(3);
  });

  it('reads S in a hemisphere column as south of the equator', async () => {
    const { waypoints } = await parseCsv('Name,Zone,Hemisphere,Easting,Northing\nA,18,S,323487,4306483');
    expect(waypoints[0].position.latitude).toBeLessThan(0);
  });

  it('reads an ambiguous zone letter in the chosen hemisphere', () =>
    expectPositionNear('Name,Zone,Easting,Northing\nA,18S,323487,4306483', MONUMENT, { hemisphere: 'N' }));

  it('shifts positions from the chosen datum', () =>
    // The Airy transit circle at Greenwich, on OSGB36 and on WGS 84.
    expectPositionNear(
      'Name,Lat,Lon\nA,51.4773,0.0001',
      { latitude: 51.47781, longitude: -0.00148 },
      { datum: getBuiltInDatum('EPSG:1314') },
    ));

  it.each([
    ['missingName', 'Name,Lat,Lon\n,1,2'],
    ['missingCoordinates', 'Name,Lat,Lon\nA,,2'],
    ['invalidCoordinates', 'Name,Lat,Lon\nA,151.2,33.8'],
    ['ambiguousCoordinates', 'Name,Lat,Lon\nA,33.8-,5.2'],
    ['ambiguousCoordinates', 'Name,Lat,Lon\nA,33.8,5.2-'],
    ['ambiguousCoordinates', 'Name,Square,Easting,Northing\nA,18S UJ,234,640'],
    ['invalidCoordinates', 'Name,WKT\nA,"LINESTRING (1.5 2.5, 3.5 4.5)"'],
    ['ambiguousHemisphere', 'Name,Grid\nA,18S 323487 4306483'],
    ['incompleteGrid', 'Name,Grid\nA,234 064'],
    ['otherDatum', 'Name,Lat,Lon,Datum\nA,38,-77,NAD27'],
    ['otherDatum', 'Name,Lat (ED50),Lon (ED50)\nA,48,2'],
    ['extraCells', 'Name,Lat,Lon,Alt,Note\nA,51,5,3,25,,'],
  ])('skips a row as %s: %j', async (reason, text) => {
    expect(await parseCsv(text)).toMatchObject({ waypoints: [], skippedRows: [{ rowNumber: 2, reason }] });
  });

  it('numbers a skipped row as a spreadsheet does', async () => {
    const { skippedRows } = await parseCsv('Title\n\nName,Lat,Lon,Note\nA,1,2,"two\nlines"\nB,x,2,');
    expect(skippedRows[0].rowNumber).toBe(5);
  });
});

describe('CSV column mapping', () => {
  it('offers the columns of a file without a header', async () => {
    await expect(parseCsv('A,51.5,-3.25\nB,52,-3')).rejects.toMatchObject({
      code: 'missingColumns',
      details: { csvLayout: { sampleRow: ['A', '51.5', '-3.25'] } },
    });
  });

  it('applies the mapping that the user chooses', async () => {
    const { waypoints } = await parseCsv('A,-3.25,51.5\nB,-3,52', {
      mapping: { source: 'latitudeLongitude', columns: { name: 0, latitude: 2, longitude: 1 } },
    });
    expect(waypoints).toEqual([createFilePoint('A', 51.5, -3.25), createFilePoint('B', 52, -3)]);
  });
});
