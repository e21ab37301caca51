import type { Tile } from '../lib/regions/types';

export type TileRequest = {
  tile: Tile;
  /** Contains {z}, {x} and {y}. */
  urlTemplate: string;
  signal: AbortSignal;
};

export type TileResponse =
  /** The body is not validated. It is at most `MAX_TILE_BYTES` long. */
  | { outcome: 'received'; body: Uint8Array }
  /** `retryAfter` is the value of the Retry-After header. */
  | { outcome: 'httpError'; status: number; retryAfter: string | null }
  /** `unreachable` includes a dropped connection and an aborted request. `invalidTile`: HTML or an oversized body. */
  | { outcome: 'unreachable' | 'timeout' | 'invalidTile' };

/** The app's only use of the network. */
export type TileSource = {
  /** Makes one request. Never rejects. */
  fetchTile: (request: TileRequest) => Promise<TileResponse>;
};
