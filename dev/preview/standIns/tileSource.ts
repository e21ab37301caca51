import type { TileSource } from '../../../src/services/tileSource';
import { generateTile } from '../../sampleTiles/generateTile';
import { simulator } from '../simulator/simulator';

const LATENCY_MS = 20;

/** Serves generated sample tiles while the simulated phone is online. It makes no network request. */
export function createSampleTileSource(): TileSource {
  return {
    async fetchTile({ tile, signal }) {
      await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
      if (signal.aborted || !simulator.getState().isOnline) return { outcome: 'unreachable' };
      return { outcome: 'received', body: generateTile(tile) };
    },
  };
}
