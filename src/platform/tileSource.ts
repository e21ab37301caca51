import { buildTileUrl, MAX_TILE_BYTES } from '../lib/regions/tileServers';
import type { TileRequest, TileResponse, TileSource } from '../services/tileSource';

type TileSourceOptions = {
  appVersion: string;
  /** The longest wait for the headers or for the next chunk, so that a slow link can still finish a large tile. */
  idleTimeoutMs?: number;
};

/** Returns null as soon as the body passes `MAX_TILE_BYTES`. */
async function readBody(response: Response, onChunk: () => void): Promise<Uint8Array | null> {
  const reader = response.body?.getReader();
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  for (let result = await reader?.read(); result && !result.done; result = await reader?.read()) {
    sizeBytes += result.value.length;
    if (sizeBytes > MAX_TILE_BYTES) return null;
    chunks.push(result.value);
    onChunk();
  }

  const body = new Uint8Array(sizeBytes);
  let offset = 0;
  for (const chunk of chunks) {
    body.set(chunk, offset);
    offset += chunk.length;
  }
  return body;
}

async function readResponse(response: Response, onChunk: () => void): Promise<TileResponse> {
  const { status, headers } = response;
  if (status === 204) return { outcome: 'received', body: new Uint8Array(0) };
  if (status !== 200) return { outcome: 'httpError', status, retryAfter: headers.get('Retry-After') };
  if (headers.get('Content-Type')?.toLowerCase().includes('text/html')) return { outcome: 'invalidTile' };
  const body = await readBody(response, onChunk);
  return body ? { outcome: 'received', body } : { outcome: 'invalidTile' };
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The tile request was aborted.')));
  });
}

/** Expo installs expo/fetch as the global `fetch`, which streams response bodies. */
export function createTileSource({ appVersion, idleTimeoutMs = 15_000 }: TileSourceOptions): TileSource {
  const headers = { 'User-Agent': `Romer/${appVersion} (offline grid navigator)` };

  async function fetchTile({ tile, urlTemplate, signal }: TileRequest): Promise<TileResponse> {
    if (signal.aborted) return { outcome: 'unreachable' };
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const restartTimer = (): void => {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, idleTimeoutMs);
    };

    signal.addEventListener('abort', abortRequest);
    restartTimer();
    try {
      const url = buildTileUrl(urlTemplate, tile);
      const response = await fetch(url, { headers, credentials: 'omit', signal: controller.signal });
      restartTimer();
      // When the connection drops before the first read, expo/fetch on iOS never ends the stream, even on abort.
      const tileResponse = await Promise.race([readResponse(response, restartTimer), rejectOnAbort(controller.signal)]);
      // Stops the transfer of a body that was not read to its end.
      if (tileResponse.outcome !== 'received') abortRequest();
      return tileResponse;
    } catch {
      return { outcome: controller.signal.aborted && !signal.aborted ? 'timeout' : 'unreachable' };
    } finally {
      clearTimeout(timer);
      signal.removeEventListener('abort', abortRequest);
    }
  }

  return { fetchTile };
}
