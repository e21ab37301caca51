import { parseImportFile, type CsvOptions, type FileContent, type FilePoint } from '../../src/lib/interchange';

export function parseText(text: string, fileName: string, options?: CsvOptions) {
  return parseImportFile(new TextEncoder().encode(text), fileName, options);
}

export function wrapGpx(body: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${body}</gpx>`;
}

export function wrapKml(body: string): string {
  return `<kml xmlns="http://www.opengis.net/kml/2.2" xmlns:gx="http://www.google.com/kml/ext/2.2"><Document>${body}</Document></kml>`;
}

/** `count` elements, about 11 m apart on a line due north. */
export function repeatGpxPoint(element: string, count: number, getChildren = (_index: number) => ''): string {
  return Array.from(
    { length: count },
    (_, index) => `<${element} lat="${(50 + index / 1e4).toFixed(4)}" lon="4">${getChildren(index)}</${element}>`,
  ).join('\n');
}

export function createFilePoint(
  name: string,
  latitude: number,
  longitude: number,
  fields: Partial<FilePoint> = {},
): FilePoint {
  return {
    name,
    position: { latitude, longitude },
    altitudeM: null,
    precisionDigits: 5,
    symbolCode: 'waypoint',
    note: '',
    ...fields,
  };
}

const START_MS = Date.UTC(2027, 5, 14, 9);
const summit = createFilePoint('Summit <1> & "top"', 51.884, -3.4365, {
  altitudeM: 886,
  symbolCode: 'summit',
  note: 'Line 1\nLine 2',
});
const camp = createFilePoint('Café', 51.87, -3.45, { symbolCode: 'camp', precisionDigits: 3 });

/** Three waypoints, a route of three points and a track of two segments with two points each. */
export const SAMPLE_CONTENT: FileContent = {
  waypoints: [summit, camp, createFilePoint('Date line', 0.0000005, -180)],
  routes: [{ name: 'Ridge', points: [camp, createFilePoint('', 51.88, -3.44), summit] }],
  tracks: [
    {
      name: 'Morning',
      segments: [0, 2].map((firstIndex) =>
        [firstIndex, firstIndex + 1].map((index) => ({
          position: { latitude: 51 + index / 64, longitude: -3 },
          timeMs: START_MS + index * 60_000,
          altitudeM: 100 + index,
        })),
      ),
    },
  ],
};
