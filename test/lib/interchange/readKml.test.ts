import { strToU8, zipSync } from 'fflate';

import { parseImportFile } from '../../../src/lib/interchange';
import { parseText, wrapKml } from '../../support/interchange';

const POINT = '<Point><coordinates>-3.25,51.5,0</coordinates></Point>';

function parsePlacemark(children: string) {
  return parseText(wrapKml(`<Placemark><name>A</name>${children}</Placemark>`), 'test.kml');
}

describe('KML', () => {
  it('reads a point as longitude then latitude, with altitude 0 as unknown', async () => {
    const { waypoints } = await parsePlacemark(POINT);
    expect(waypoints).toMatchObject([{ name: 'A', position: { latitude: 51.5, longitude: -3.25 }, altitudeM: null }]);
  });

  it('does not read a height above the ground as an altitude', async () => {
    const { waypoints } = await parsePlacemark(
      '<Point><altitudeMode>relativeToGround</altitudeMode><coordinates>1,2,50</coordinates></Point>',
    );
    expect(waypoints[0].altitudeM).toBeNull();
  });

  it('converts an HTML description to text', async () => {
    const { waypoints } = await parsePlacemark(
      `<description><![CDATA[<b>Deep</b> &amp; cold<br/>2 < 3]]></description>${POINT}`,
    );
    expect(waypoints[0].note).toBe('Deep & cold\n2 < 3');
  });

  it('imports a gx:Track as a track with its times', async () => {
    const { tracks } = await parsePlacemark(
      '<gx:Track><when>2027-06-14T09:00:00Z</when><when>2027-06-14T09:01:00Z</when><gx:coord>-3 51 100</gx:coord><gx:coord>-3.1 51.1 110</gx:coord></gx:Track>',
    );
    expect(tracks[0].segments[0][1]).toEqual({
      position: { latitude: 51.1, longitude: -3.1 },
      altitudeM: 110,
      timeMs: Date.UTC(2027, 5, 14, 9, 1),
    });
  });

  it('reads tuples that have spaces after their commas', async () => {
    const { tracks } = await parsePlacemark('<LineString><coordinates>1, 2, 0 3, 4, 0</coordinates></LineString>');
    expect(tracks[0].segments[0].map(({ position }) => position.latitude)).toEqual([2, 4]);
  });

  it('imports the outer ring of a polygon as a track', async () => {
    const ring = '<LinearRing><coordinates>0,0 1,0 1,1 0,0</coordinates></LinearRing>';
    const { tracks } = await parsePlacemark(
      `<Polygon><outerBoundaryIs>${ring}</outerBoundaryIs><innerBoundaryIs>${ring}</innerBoundaryIs></Polygon>`,
    );
    expect(tracks[0].segments.map(({ length }) => length)).toEqual([4]);
  });

  it('ignores an integer after the altitude', async () => {
    const { waypoints } = await parsePlacemark('<Point><coordinates>7.25,50.47,0,1812987000</coordinates></Point>');
    expect(waypoints[0].position).toEqual({ latitude: 50.47, longitude: 7.25 });
  });

  it('ignores a name inside extended data', async () => {
    const { waypoints } = await parsePlacemark(`<ExtendedData><x:name>Other</x:name></ExtendedData>${POINT}`);
    expect(waypoints[0].name).toBe('A');
  });

  it('ignores the charset that the HTML of a description declares', async () => {
    const description = '<description><![CDATA[<html><meta charset="iso-8859-1">Süd]]></description>';
    expect((await parsePlacemark(description + POINT)).waypoints[0].note).toBe('Süd');
  });

  it('skips a tuple written with decimal commas', async () => {
    const { waypoints, skippedRows } = await parsePlacemark('<Point><coordinates>7,25,50,47</coordinates></Point>');
    expect([waypoints, skippedRows]).toMatchObject([[], [{ rowNumber: 1, reason: 'invalidCoordinates' }]]);
  });

  it('refuses a file of addresses as having no coordinates', async () => {
    await expect(parsePlacemark('<address>1 High Street</address>')).rejects.toMatchObject({ code: 'noCoordinates' });
  });

  it('refuses a file that only links to online data', async () => {
    const kml = wrapKml('<NetworkLink><Link><href>https://example.invalid/a.kml</href></Link></NetworkLink>');
    await expect(parseText(kml, 'a.kml')).rejects.toMatchObject({ code: 'onlyLinks' });
  });

  it('reads every KML file of a KMZ archive', async () => {
    const kml = strToU8(wrapKml(`<Placemark>${POINT}</Placemark>`));
    const archive = zipSync({ 'doc.kml': kml, 'files/icon.png': new Uint8Array(9), 'files/more.kml': kml });
    expect((await parseImportFile(archive, 'a.kmz')).waypoints).toHaveLength(2);
  });
});
