import fc from 'fast-check';

import { PRECISION_DIGITS } from '../../../src/lib/coordinates/types';
import { fitQrPayload, MAX_QR_PAYLOAD_BYTES } from '../../../src/lib/qr/fitPayload';
import { readScannedCode } from '../../../src/lib/qr/scannedCode';
import type { QrWaypoint } from '../../../src/lib/qr/waypointPayload';
import { SYMBOLS } from '../../../src/lib/symbols/catalog';
import { findNameError } from '../../../src/lib/waypoints';
import { normalizeName } from '../../../src/lib/waypoints/validation';
import { readSharingFixture } from '../../support/sharing';
import { createTestWaypoint } from '../../support/waypoints';

const POSITION = { latitude: 51.884016512345674, longitude: -3.4368374123456785 };

function createSeries(getName: (index: number) => string, fields: Partial<QrWaypoint> = {}): QrWaypoint[] {
  return Array.from({ length: 20 }, (_, index) =>
    createTestWaypoint(getName(index), { position: POSITION, ...fields }),
  );
}

function scanWaypoints(text: string): QrWaypoint[] {
  const code = readScannedCode(text);
  if (code.kind !== 'waypoints') throw new Error(`Expected waypoints; received ${JSON.stringify(code)}.`);
  return code.waypoints;
}

/** JSON has no negative zero. */
const createAngle = (limit: number) => fc.double({ min: -limit, max: limit, noNaN: true }).map((angle) => angle + 0);

const waypointArbitrary = fc.record({
  name: fc
    .string({ unit: 'binary', minLength: 1, maxLength: 64, size: 'max' })
    .map(normalizeName)
    .filter((name) => findNameError(name) === null),
  position: fc.record({ latitude: createAngle(90), longitude: createAngle(180) }),
  precisionDigits: fc.constantFrom(...PRECISION_DIGITS),
  symbolCode: fc.constantFrom(...SYMBOLS.map(({ code }) => code)),
  altitudeM: fc.option(fc.integer({ min: -400, max: 9000 })),
  note: fc.string(),
});

describe('fitQrPayload', () => {
  it('hands over identical positions within the size limit for any 1 to 20 waypoints', () => {
    const property = fc.property(fc.array(waypointArbitrary, { minLength: 1, maxLength: 20, size: 'max' }), (sent) => {
      const { text, waypoints } = fitQrPayload(sent);
      const received = scanWaypoints(text);
      expect(Buffer.byteLength(text)).toBeLessThanOrEqual(MAX_QR_PAYLOAD_BYTES);
      expect(received.map(({ position }) => position)).toEqual(sent.map(({ position }) => position));
      expect(received).toEqual(waypoints);
    });
    fc.assert(property, { seed: 11, numRuns: 200 });
  });

  it('fits 20 waypoints with the longest numbers and names', () => {
    const position = { latitude: -0.0000012345678901234567, longitude: -0.0000012345678901234567 };
    const { text } = fitQrPayload(createSeries(() => '🏔'.repeat(64), { position }));
    expect(Buffer.byteLength(text)).toBeLessThanOrEqual(MAX_QR_PAYLOAD_BYTES);
  });

  it('omits nothing from 20 waypoints with short names and a symbol', () => {
    const waypoints = createSeries((index) => `CP ${index}`, { symbolCode: 'camp', altitudeM: 612.5 });
    expect(fitQrPayload(waypoints).omissions).toEqual([]);
  });

  it('omits notes before anything else', () => {
    const waypoints = createSeries((index) => `CP ${index}`, { altitudeM: 612, note: 'x'.repeat(100) });
    expect(fitQrPayload(waypoints).omissions).toEqual(['notes']);
  });

  it('reports shortened names, and no field that was empty', () => {
    expect(fitQrPayload(createSeries(() => '北'.repeat(64))).omissions).toEqual(['names']);
  });

  it('keeps the shortened names of a numbered series distinct', () => {
    const { waypoints } = fitQrPayload(createSeries((index) => `Контрольный пункт на северном хребте ${index}`));
    expect(new Set(waypoints.map(({ name }) => name)).size).toBe(20);
  });

  it('refuses 21 waypoints', () => {
    expect(() => fitQrPayload([...createSeries(() => 'CP'), createTestWaypoint('Extra')])).toThrow(RangeError);
  });
});

describe('readScannedCode', () => {
  it('opens a version 1 payload', () => {
    expect(scanWaypoints(readSharingFixture('qr-v1'))).toEqual([
      {
        name: 'Bivouac',
        position: { latitude: 51.8840165, longitude: -3.4368374 },
        precisionDigits: 3,
        symbolCode: 'camp',
        altitudeM: 612.5,
        note: 'Water 50 m east',
      },
      {
        name: '山頂',
        position: { latitude: -33.5, longitude: 151.25 },
        precisionDigits: 5,
        symbolCode: 'waypoint',
        altitudeM: null,
        note: '',
      },
    ]);
  });

  it('replaces an unknown symbol with the generic one', () => {
    expect(scanWaypoints('{"romer":1,"s":["dragon"],"w":[["A",1,2,5,0]]}')[0].symbolCode).toBe('waypoint');
  });

  it.each([
    ['a truncated payload', '{"romer":1,"w":[["A",51.8840,-3.43', 'damaged'],
    ['a latitude past the pole', '{"romer":1,"w":[["A",91,2,5]]}', 'damaged'],
    ['a symbol index past the table', '{"romer":1,"w":[["A",1,2,5,0]]}', 'damaged'],
    ['an empty list', '{"romer":1,"w":[]}', 'damaged'],
    ['a newer version', '{"romer":2,"points":[]}', 'newerVersion'],
    ['21 waypoints', JSON.stringify({ romer: 1, w: Array(21).fill(['A', 1, 2, 5]) }), 'tooManyWaypoints'],
    ['the JSON of another app', '{"point":[-3.4368, 51.8840]}', 'noPosition'],
    ['a web address', 'https://example.org/menu', 'noPosition'],
  ])('refuses %s', (_, text, error) => {
    expect(readScannedCode(text)).toEqual({ kind: 'refused', error });
  });

  it.each(['geo:51.884,-3.4368', '30U VC 69933 48228', '51.884, -3.4368'])('accepts the coordinate %s', (text) => {
    expect(readScannedCode(text)).toEqual({ kind: 'coordinate', text });
  });

  it('takes the name from the label of a geo link', () => {
    expect(readScannedCode('geo:0,0?q=51.884,-3.4368(Pen+y%20Fan)')).toMatchObject({ name: 'Pen y Fan' });
  });

  it('gives the reason for an invalid coordinate', () => {
    expect(readScannedCode('30U VC 6993 48228').kind).toBe('invalidCoordinate');
  });

  it('recognises an invitation', () => {
    expect(readScannedCode(readSharingFixture('invitation-v1')).kind).toBe('invitation');
  });
});
