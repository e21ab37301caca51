import type { TileRequest, TileResponse, TileSource } from '../../src/services/tileSource';
import { encodeTerrainTile } from '../support/terrainTiles';

type Responder = (request: TileRequest) => TileResponse | undefined | Promise<TileResponse | undefined>;

/** One empty layer named "water". */
export const VECTOR_TILE = Uint8Array.from([0x1a, 0x09, 0x78, 0x02, 0x0a, 0x05, ...new TextEncoder().encode('water')]);
export const TERRAIN_ELEVATION_M = 886;
export const TERRAIN_TILE = encodeTerrainTile(() => TERRAIN_ELEVATION_M, { sizePx: 4 });

/** A responder that never answers, as a stalled connection. */
export function stallRequest({ signal }: TileRequest): Promise<TileResponse> {
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve({ outcome: 'unreachable' })));
}

/** Serves a valid tile unless the responder returns another response. */
export function createFakeTileSource() {
  const requests: TileRequest[] = [];
  let responder: Responder | undefined;

  const service: TileSource = {
    fetchTile: async (request) => {
      requests.push(request);
      const body = request.tile.kind === 'base' ? VECTOR_TILE : TERRAIN_TILE;
      return (await responder?.(request)) ?? { outcome: 'received', body };
    },
  };
  return { ...service, requests, setResponder: (nextResponder?: Responder) => void (responder = nextResponder) };
}
