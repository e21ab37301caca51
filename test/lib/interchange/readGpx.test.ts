import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';

import { parseImportFile } from '../../../src/lib/interchange';
import { parseText, repeatGpxPoint, wrapGpx } from '../../support/interchange';

function parseGpx(body: string) {
  return parseText(wrapGpx(body), 'test.gpx');
}

async function parseWaypoint(children: string) {
  return (await parseGpx(`<wpt lat="51.5" lon="-3.25">${children}</wpt>`)).waypoints[0];
}

describe('GPX waypoints', () => {
  it('reads the name, position, altitude, symbol and note', async () => {
    expect(await parseWaypoint('<ele>12.5</ele><name>007</name><desc>Steep</desc><sym>Campground</sym>')).toEqual({
      name: '007',
      position: { latitude: 51.5, longitude: -3.25 },
      altitudeM: 12.5,
      precisionDigits: 5,
      symbolCode: 'camp',
      note: 'Steep',
    });
  });

  it('reads an empty elevation as unknown', async () => {
    expect((await parseWaypoint('<ele></ele>')).altitudeM).toBeNull();
  });

  it('maps an unknown symbol to the generic one', async () => {
    expect((await parseWaypoint('<sym>Truck Stop</sym>')).symbolCode).toBe('waypoint');
  });

  it('keeps a name over 64 characters whole in the note', async () => {
    const name = '🏔'.repeat(65);
    expect(await parseWaypoint(`<name>${name}</name><desc>Steep</desc>`)).toMatchObject({
      name: `${'🏔'.repeat(63)}…`,
      note: `${name}\nSteep`,
    });
  });

  it('decodes character references and CDATA', async () => {
    expect((await parseWaypoint('<name>A &amp; &#x1F3D4; <![CDATA[<b>&amp;]]></name>')).name).toBe('A & 🏔 <b>&amp;');
  });

  it('ignores a name inside an extension', async () => {
    expect(
      (await parseWaypoint('<name>Own</name><extensions><x:cache><x:name>Other</x:name></x:cache></extensions>')).name,
    ).toBe('Own');
  });

  it('reads decimal commas in attributes', async () => {
    const { waypoints } = await parseGpx('<wpt lat="50,4711" lon="7,25"/>');
    expect(waypoints[0].position).toEqual({ latitude: 50.4711, longitude: 7.25 });
  });

  it('reads attributes with spaces around the equals sign', async () => {
    const { waypoints } = await parseGpx(`<wpt lat = "1.5"\n lon=\n'2'/>`);
    expect(waypoints[0].position).toEqual({ latitude: 1.5, longitude: 2 });
  });

  it('ignores elements whose names are not ASCII', async () => {
    const waypoint = await parseWaypoint('<name>Süd</name><extensions><x:Höhe>1</x:Höhe><тип a="б"/></extensions>');
    expect(waypoint.name).toBe('Süd');
  });

  it('keeps text that looks like a tag in a CDATA section longer than a chunk', async () => {
    const { note } = await parseWaypoint(`<desc><![CDATA[${' '.repeat(40_000)}<b><Höhe a = "1">]]></desc>`);
    expect(note).toBe('<b><Höhe a = "1">');
  });

  it('reports each point without a valid position', async () => {
    const { skippedRows } = await parseGpx(
      '<wpt lat="1" lon="1"/><wpt lat="91" lon="1"/><wpt lat="" lon="1"><name>B</name></wpt>',
    );
    expect(skippedRows).toMatchObject([
      { rowNumber: 2, reason: 'invalidCoordinates' },
      { rowNumber: 3, reason: 'missingCoordinates', name: 'B' },
    ]);
  });

  it('follows the encoding of the XML declaration', async () => {
    const xml =
      '<?xml version="1.0" encoding="windows-1251"?><gpx version="1.0"><wpt lat="1" lon="2"><name>Родник</name></wpt></gpx>';
    expect((await parseImportFile(createSinglebyteEncoder('windows-1251')(xml), 'a.gpx')).waypoints[0].name).toBe(
      'Родник',
    );
  });
});

describe('GPX routes and tracks', () => {
  it('keeps track segments and omits a track without points', async () => {
    const segment = `<trkseg>${repeatGpxPoint('trkpt', 2)}</trkseg>`;
    const { tracks } = await parseGpx(
      `<trk><name>Empty</name><trkseg/></trk><trk><name>Walk</name>${segment}${segment}</trk>`,
    );
    expect(tracks.map(({ name, segments }) => [name, segments.map(({ length }) => length)])).toEqual([
      ['Walk', [2, 2]],
    ]);
  });

  it('reads a time without a zone as UTC', async () => {
    const { tracks } = await parseGpx(
      `<trk><trkseg>${repeatGpxPoint('trkpt', 1, () => '<time>2027-06-14T09:00:00</time>')}</trkseg></trk>`,
    );
    expect(tracks[0].segments[0][0].timeMs).toBe(Date.UTC(2027, 5, 14, 9));
  });

  it("reads the shape in Garmin's route extension", async () => {
    const shape =
      '<extensions><gpxx:RoutePointExtension><gpxx:rpt lat="1.5" lon="2"/></gpxx:RoutePointExtension></extensions>';
    const { routes } = await parseGpx(`<rte><rtept lat="1" lon="1">${shape}</rtept><rtept lat="2" lon="2"/></rte>`);
    expect(routes[0].points[0].shapeAfter).toEqual([{ latitude: 1.5, longitude: 2 }]);
  });

  it('reads a file that spans many chunks', async () => {
    const { waypoints } = await parseGpx(repeatGpxPoint('wpt', 5000, (index) => `<name><![CDATA[<${index}>]]></name>`));
    expect(waypoints.map(({ name }) => name)).toEqual(Array.from({ length: 5000 }, (_, index) => `<${index}>`));
  });
});
