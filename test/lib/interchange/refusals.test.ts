import { strToU8, zipSync } from 'fflate';

import { MAX_FILE_SIZE_BYTES, MAX_POINT_COUNT, parseImportFile } from '../../../src/lib/interchange';
import { parseText, repeatGpxPoint, wrapGpx, wrapKml } from '../../support/interchange';

const WAYPOINT = '<wpt lat="1" lon="2"/>';

function nestElements(depth: number): string {
  return wrapGpx(WAYPOINT + '<a>'.repeat(depth - 1) + '</a>'.repeat(depth - 1));
}

describe('refused files', () => {
  it.each([
    ['emptyFile', 'a.gpx', ' \n'],
    ['malformedXml', 'a.gpx', wrapGpx(WAYPOINT).slice(0, -6)],
    ['malformedXml', 'a.gpx', wrapGpx('<wpt></trk>')],
    ['malformedXml', 'a.kml', 'Not found'],
    ['entityDeclaration', 'a.gpx', '<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>&a;</gpx>'],
    ['nestingTooDeep', 'a.gpx', nestElements(65)],
    ['noCoordinates', 'a.gpx', wrapGpx('')],
    ['noCoordinates', 'a.csv', 'Name,Lat,Lon\n'],
    ['unsupportedFormat', 'a.gpx', '<html><body/></html>'],
    ['unsupportedFormat', 'a.jpg', '\u0000\u0001JFIF'],
    ['unsupportedFormat', 'a.geojson', '{"type":"FeatureCollection"}'],
  ])('refuses case %# as %s: %s', async (code, fileName, text) => {
    await expect(parseText(text, fileName)).rejects.toMatchObject({ code });
  });

  it('accepts a nesting depth of 64', async () => {
    expect((await parseText(nestElements(64), 'a.gpx')).waypoints).toHaveLength(1);
  });

  it('names the row of an unclosed quote', async () => {
    await expect(parseText('Name,Lat,Lon\nA,1,2\n"B,1,2\nC,1,2', 'a.csv')).rejects.toMatchObject({
      code: 'unclosedQuote',
      details: { rowNumber: 3 },
    });
  });

  it('refuses a file over the size limit', async () => {
    await expect(parseImportFile(new Uint8Array(MAX_FILE_SIZE_BYTES + 1), 'a.gpx')).rejects.toMatchObject({
      code: 'fileTooLarge',
    });
  });

  it('refuses an archive that inflates past the size limit', async () => {
    const archive = zipSync({ 'doc.kml': new Uint8Array(MAX_FILE_SIZE_BYTES + 1) }, { level: 1 });
    await expect(parseImportFile(archive, 'a.kmz')).rejects.toMatchObject({ code: 'fileTooLarge' });
  });

  it('refuses a truncated archive', async () => {
    const archive = zipSync({ 'doc.kml': strToU8(wrapGpx(repeatGpxPoint('wpt', 500))) });
    await expect(parseImportFile(archive.subarray(0, 300), 'a.kmz')).rejects.toMatchObject({
      code: 'malformedArchive',
    });
  });

  it('refuses more points than the limit', async () => {
    const kml = wrapKml(
      `<Placemark><LineString><coordinates>${'1,2 '.repeat(MAX_POINT_COUNT + 1)}</coordinates></LineString></Placemark>`,
    );
    await expect(parseText(kml, 'a.kml')).rejects.toMatchObject({ code: 'tooManyPoints' });
  });
});

describe('a long import', () => {
  const bytes = strToU8(wrapGpx(repeatGpxPoint('wpt', 50_000)));

  it('reports increasing progress up to 1', async () => {
    const fractions: number[] = [];
    await parseImportFile(bytes, 'a.gpx', { onProgress: (fraction) => fractions.push(fraction) });
    expect(fractions.length).toBeGreaterThan(10);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });

  it('yields to the event loop, from which it can be cancelled', async () => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 0);
    await expect(parseImportFile(bytes, 'a.gpx', { signal: controller.signal })).rejects.toMatchObject({
      name: 'AbortError',
    });
  });
});
