import { parseRetryAfterMs } from '../../lib/regions/retryAfter';
import { decodeTileBody } from '../../lib/regions/tileBody';
import { getTileHost, type TileUrlTemplates } from '../../lib/regions/tileServers';
import type { RequestFailure, Tile } from '../../lib/regions/types';
import type { ClockService } from '../../services/clock';
import type { TileRequest, TileResponse, TileSource } from '../../services/tileSource';

export type FetchResult = { bytes: Uint8Array; failure?: never } | { failure: RequestFailure };

export type TileFetcher = (tile: Tile, signal: AbortSignal) => Promise<FetchResult>;

type TileFetcherOptions = {
  tileSource: TileSource;
  clock: ClockService;
  urlTemplates: TileUrlTemplates;
  /** The earliest time at which `host` accepts requests. It is shared by all downloads. */
  getRetryAtMs: (host: string) => number;
  setRetryAtMs: (host: string, retryAtMs: number) => void;
  onSlowChange: (isSlow: boolean) => void;
};

export const SLOW_REQUEST_MS = 3000;

const MAX_ATTEMPT_COUNT = 3;
const FIRST_BACKOFF_MS = 500;
/** For a 429 response without a Retry-After header. */
const DEFAULT_RATE_LIMIT_MS = 10_000;
/** A longer rate limit fails the download instead of holding it. */
const MAX_WAIT_MS = 60_000;

/** Resolves early when `signal` is aborted. */
function waitFor(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) return resolve();
    const finishWait = (): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWait);
      resolve();
    };
    const timer = setTimeout(finishWait, delayMs);
    signal.addEventListener('abort', finishWait);
  });
}

/** Creates a function that fetches and validates one tile, with retries and within the server's rate limit. */
export function createTileFetcher(options: TileFetcherOptions): TileFetcher {
  const { tileSource, clock, urlTemplates, getRetryAtMs, setRetryAtMs, onSlowChange } = options;
  const slowRequests = new Set<TileRequest>();

  async function sendRequest(request: TileRequest): Promise<TileResponse> {
    const timer = setTimeout(() => {
      slowRequests.add(request);
      onSlowChange(true);
    }, SLOW_REQUEST_MS);
    const response = await tileSource.fetchTile(request);
    clearTimeout(timer);
    if (slowRequests.delete(request)) onSlowChange(slowRequests.size > 0);
    return response;
  }

  function interpretResponse(response: TileResponse, tile: Tile, host: string): FetchResult {
    if (response.outcome === 'received') {
      const bytes = decodeTileBody(tile.kind, response.body);
      return bytes ? { bytes } : { failure: 'invalidTile' };
    }
    if (response.outcome !== 'httpError') return { failure: response.outcome };

    const nowMs = clock.getNowMs();
    const delayMs = parseRetryAfterMs(response.retryAfter, nowMs);
    if (response.status === 429 || (response.status === 503 && delayMs !== null)) {
      setRetryAtMs(host, Math.max(getRetryAtMs(host), nowMs + (delayMs ?? DEFAULT_RATE_LIMIT_MS)));
      return { failure: 'rateLimited' };
    }
    return { failure: response.status >= 500 ? 'serverError' : 'refused' };
  }

  /** Returns false when the wait would be too long. Another response can extend the limit during the wait. */
  async function waitForHost(host: string, signal: AbortSignal): Promise<boolean> {
    for (;;) {
      const delayMs = getRetryAtMs(host) - clock.getNowMs();
      if (delayMs <= 0 || signal.aborted) return true;
      if (delayMs > MAX_WAIT_MS) return false;
      await waitFor(delayMs, signal);
    }
  }

  return async (tile, signal) => {
    const urlTemplate = urlTemplates[tile.kind];
    const host = getTileHost(urlTemplate);
    for (let attemptCount = 1; ; attemptCount++) {
      if (!(await waitForHost(host, signal))) return { failure: 'rateLimited' };
      if (signal.aborted) return { failure: 'unreachable' };
      const result = interpretResponse(await sendRequest({ tile, urlTemplate, signal }), tile, host);
      if (!result.failure || result.failure === 'refused' || attemptCount === MAX_ATTEMPT_COUNT) return result;
      await waitFor(FIRST_BACKOFF_MS * 2 ** (attemptCount - 1), signal);
    }
  };
}
