import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { gzipSync } from 'node:zlib';

import { MAX_TILE_BYTES } from '../../src/lib/regions/tileServers';
import type { Tile } from '../../src/lib/regions/types';
import { createTileSource } from '../../src/platform/tileSource';
import { downloadTiles } from '../../src/store/regions/downloadTiles';
import { createTileFetcher } from '../../src/store/regions/tileFetcher';
import { createFakeFiles } from '../fakes/files';
import { VECTOR_TILE } from '../fakes/tileSource';

const TILE: Tile = { kind: 'base', z: 14, x: 8035, y: 5420 };
const SHORT_TIMEOUT_MS = 50;
const LONG_TIMEOUT_MS = 120_000;

let server: Server;

async function startServer(listener: RequestListener): Promise<string> {
  server = createServer(listener);
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/planet/{z}/{x}/{y}.pbf`;
}

function stopServer(): Promise<unknown> {
  server.closeAllConnections();
  return new Promise((resolve) => server.close(resolve));
}

function fetchTile(
  urlTemplate: string,
  { idleTimeoutMs = LONG_TIMEOUT_MS, signal = new AbortController().signal } = {},
) {
  return createTileSource({ appVersion: '1.2.3', idleTimeoutMs }).fetchTile({ tile: TILE, urlTemplate, signal });
}

/** Runs the downloader on the real adapter. */
async function downloadFrom(urlTemplate: string, tiles: Tile[]) {
  const files = createFakeFiles();
  let retryAtMs = 0;
  const fetcher = createTileFetcher({
    tileSource: createTileSource({ appVersion: '1.2.3', idleTimeoutMs: LONG_TIMEOUT_MS }),
    clock: { getNowMs: Date.now },
    urlTemplates: { base: urlTemplate, terrain: urlTemplate },
    getRetryAtMs: () => retryAtMs,
    setRetryAtMs: (_host, timeMs) => void (retryAtMs = timeMs),
    onSlowChange: jest.fn(),
  });
  const { signal } = new AbortController();
  const result = await downloadTiles(tiles, { files, fetchTile: fetcher, signal, onProgress: jest.fn() });
  return { ...result, storedFiles: [...files.contents.values()] };
}

afterEach(stopServer);

describe('a request', () => {
  it('asks for the tile with a User-Agent that names the app', async () => {
    const requests: unknown[] = [];
    const urlTemplate = await startServer(({ url, headers }, response) => {
      requests.push({ url, userAgent: headers['user-agent'] });
      response.end();
    });
    await fetchTile(urlTemplate);
    expect(requests).toEqual([
      { url: '/planet/14/8035/5420.pbf', userAgent: expect.stringMatching(/^Romer\/1\.2\.3 /) },
    ]);
  });

  it('joins a body that arrives in chunks', async () => {
    const urlTemplate = await startServer((_request, response) => {
      response.write(VECTOR_TILE.subarray(0, 4), () => response.end(VECTOR_TILE.subarray(4)));
    });
    expect(await fetchTile(urlTemplate)).toEqual({ outcome: 'received', body: VECTOR_TILE });
  });

  it.each([200, 204])('receives an empty tile from an empty %i response', async (status) => {
    const urlTemplate = await startServer((_request, response) => response.writeHead(status).end());
    expect(await fetchTile(urlTemplate)).toEqual({ outcome: 'received', body: new Uint8Array(0) });
  });

  it('times out when no headers arrive', async () => {
    const urlTemplate = await startServer(() => undefined);
    expect(await fetchTile(urlTemplate, { idleTimeoutMs: SHORT_TIMEOUT_MS })).toEqual({ outcome: 'timeout' });
  });

  it('times out when the body stalls', async () => {
    const urlTemplate = await startServer((_request, response) => response.write(VECTOR_TILE.subarray(0, 4)));
    expect(await fetchTile(urlTemplate, { idleTimeoutMs: SHORT_TIMEOUT_MS })).toEqual({ outcome: 'timeout' });
  });

  it('times out when the body stream ignores the abort, as expo/fetch does after an early drop on iOS', async () => {
    const urlTemplate = await startServer(() => undefined);
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(new Response(new ReadableStream()));
    const response = await fetchTile(urlTemplate, { idleTimeoutMs: SHORT_TIMEOUT_MS });
    fetchSpy.mockRestore();
    expect(response).toEqual({ outcome: 'timeout' });
  });

  it('ends when it is aborted', async () => {
    const controller = new AbortController();
    const urlTemplate = await startServer(() => controller.abort());
    expect(await fetchTile(urlTemplate, { signal: controller.signal })).toEqual({ outcome: 'unreachable' });
  });

  it('reports a refused connection', async () => {
    const urlTemplate = await startServer(() => undefined);
    await stopServer();
    expect(await fetchTile(urlTemplate)).toEqual({ outcome: 'unreachable' });
  });

  it('reports a connection that drops before the headers', async () => {
    const urlTemplate = await startServer((request) => request.socket.destroy());
    expect(await fetchTile(urlTemplate)).toEqual({ outcome: 'unreachable' });
  });

  it('reports a connection that drops inside the body', async () => {
    const urlTemplate = await startServer((request, response) => {
      response.writeHead(200, { 'Content-Length': 2 * VECTOR_TILE.length });
      response.write(VECTOR_TILE, () => request.socket.destroy());
    });
    expect(await fetchTile(urlTemplate)).toEqual({ outcome: 'unreachable' });
  });

  it('reports the status of a refusal', async () => {
    const urlTemplate = await startServer((_request, response) => response.writeHead(403).end('Forbidden'));
    expect(await fetchTile(urlTemplate)).toEqual({ outcome: 'httpError', status: 403, retryAfter: null });
  });

  it('reports the Retry-After header of a rate limit', async () => {
    const urlTemplate = await startServer((_request, response) => response.writeHead(429, { 'Retry-After': 7 }).end());
    expect(await fetchTile(urlTemplate)).toEqual({ outcome: 'httpError', status: 429, retryAfter: '7' });
  });

  it('rejects an HTML page, even an empty one', async () => {
    const urlTemplate = await startServer((_request, response) => {
      response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' }).end();
    });
    expect(await fetchTile(urlTemplate)).toEqual({ outcome: 'invalidTile' });
  });

  it('stops reading a body past the size limit', async () => {
    const urlTemplate = await startServer((_request, response) => response.write(Buffer.alloc(MAX_TILE_BYTES + 1)));
    expect(await fetchTile(urlTemplate)).toEqual({ outcome: 'invalidTile' });
  });
});

describe('a download', () => {
  it.each([
    ['with', { 'Content-Encoding': 'gzip' }],
    ['without', {}],
  ])('stores a gzip tile uncompressed, %s a Content-Encoding header', async (_name, headers) => {
    const urlTemplate = await startServer((_request, response) => {
      response.writeHead(200, headers).end(gzipSync(VECTOR_TILE));
    });
    expect(await downloadFrom(urlTemplate, [TILE])).toMatchObject({ isComplete: true, storedFiles: [VECTOR_TILE] });
  });

  it.each([
    ['an HTML page without a content type', '<!doctype html><title>Sign in</title>'],
    ['a truncated tile', VECTOR_TILE.subarray(0, 6)],
  ])('does not store %s', async (_name, body) => {
    const urlTemplate = await startServer((_request, response) => response.end(body));
    expect(await downloadFrom(urlTemplate, [TILE])).toMatchObject({ failure: 'invalidTile', storedFiles: [] });
  });

  it('completes when each tile first meets a dropped connection and then a rate limit', async () => {
    const requestCounts = new Map<string | undefined, number>();
    const urlTemplate = await startServer((request, response) => {
      const requestCount = (requestCounts.get(request.url) ?? 0) + 1;
      requestCounts.set(request.url, requestCount);
      if (requestCount === 1) request.socket.destroy();
      else if (requestCount === 2) response.writeHead(429, { 'Retry-After': 0 }).end();
      else response.end(VECTOR_TILE);
    });
    const tiles = [0, 1, 2, 3].map((x) => ({ ...TILE, x }));
    expect(await downloadFrom(urlTemplate, tiles)).toMatchObject({ isComplete: true, storedTileCount: 4 });
  });
});
