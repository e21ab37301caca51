import { gzipSync } from 'node:zlib';

import { parseRetryAfterMs } from '../../../src/lib/regions/retryAfter';
import { decodeTileBody } from '../../../src/lib/regions/tileBody';
import { DEFAULT_TILE_URLS, MAX_TILE_BYTES, parseTileUrl } from '../../../src/lib/regions/tileServers';
import { TERRAIN_TILE, VECTOR_TILE } from '../../fakes/tileSource';

describe('decodeTileBody', () => {
  const TILES = [
    ['base', VECTOR_TILE],
    ['terrain', TERRAIN_TILE],
  ] as const;

  it.each(TILES)('accepts a whole %s tile', (kind, tile) => {
    expect(decodeTileBody(kind, tile)).toEqual(tile);
  });

  it.each([...TILES, ['base', gzipSync(VECTOR_TILE)] as const])(
    'rejects every truncation of a %s tile',
    (kind, tile) => {
      const results = Array.from({ length: tile.length - 1 }, (_, index) =>
        decodeTileBody(kind, tile.subarray(0, index + 1)),
      );
      expect(new Set(results)).toEqual(new Set([null]));
    },
  );

  it.each(['base', 'terrain'] as const)('rejects an error document as a %s tile', (kind) => {
    const documents = ['<!doctype html><h1>502</h1>', '\n<html></html>', '{"error":"quota"}'];
    expect(documents.map((text) => decodeTileBody(kind, new TextEncoder().encode(text)))).toEqual([null, null, null]);
  });

  it('accepts a layer whose length takes several bytes', () => {
    const tile = Uint8Array.from([0x1a, 0xac, 0x02, ...new Uint8Array(300), ...VECTOR_TILE]);
    expect(decodeTileBody('base', tile)).toEqual(tile);
  });

  it('accepts an empty body only as a base tile', () => {
    const body = new Uint8Array(0);
    expect([decodeTileBody('base', body), decodeTileBody('terrain', body)]).toEqual([body, null]);
  });

  it('rejects gzip that expands past the size limit', () => {
    expect(decodeTileBody('base', gzipSync(Buffer.alloc(MAX_TILE_BYTES + 2, Buffer.from([0x1a, 0]))))).toBeNull();
  });
});

describe('parseRetryAfterMs', () => {
  it.each([
    ['120', 120_000],
    ['Mon, 14 Jun 2027 15:31:00 GMT', 60_000],
    ['Mon, 14 Jun 2027 15:00:00 GMT', 0],
    ['999999999', 86_400_000],
    ['soon', null],
    [null, null],
  ])('reads %s as %s', (header, expectedMs) => {
    expect(parseRetryAfterMs(header, Date.UTC(2027, 5, 14, 15, 30))).toBe(expectedMs);
  });
});

describe('parseTileUrl', () => {
  it.each([
    ...Object.values(DEFAULT_TILE_URLS).map((url) => [url, url]),
    ['  ', null],
    [' HTTPS://maps.example/{Z}/{X}/{Y}.pbf\n', 'https://maps.example/{z}/{x}/{y}.pbf'],
    ['maps.example:8443/{z}/{x}/{y}', 'https://maps.example:8443/{z}/{x}/{y}'],
    ['https://maps.example/%7Bz%7D/%7Bx%7D/%7By%7D?key=Ab', 'https://maps.example/{z}/{x}/{y}?key=Ab'],
  ])('reads %j', (text, urlTemplate) => {
    expect(parseTileUrl(text as string)).toEqual({ urlTemplate });
  });

  it.each([
    ['http://maps.example/{z}/{x}/{y}.pbf', 'notHttps'],
    ['file:///tiles/{z}/{x}/{y}.pbf', 'notHttps'],
    ['https://maps.example/tiles.json', 'placeholders'],
    ['https://{s}.maps.example/{z}/{x}/{y}.pbf', 'placeholders'],
    ['https://maps example/{z}/{x}/{y}.pbf', 'malformed'],
    ['https://user:secret@maps.example/{z}/{x}/{y}.pbf', 'malformed'],
    ['https://maps.example:99999/{z}/{x}/{y}.pbf', 'malformed'],
    ['https://vector.openstreetmap.org/{z}/{x}/{y}.mvt', 'forbiddenHost'],
  ])('refuses %s as %s', (text, error) => {
    expect(parseTileUrl(text)).toEqual({ error });
  });

  it('refuses text past the length limit', () => {
    expect(parseTileUrl('a'.repeat(1001))).toEqual({ error: 'tooLong' });
  });
});
