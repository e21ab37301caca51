import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ScannedCoordinate } from '../lib/scanReview/scannedCoordinate';

export type ScanRequestStore = StoreApi<{
  /** Resolves at the next `settleRequest`. An earlier request that is still open resolves with no coordinates. */
  openRequest: () => Promise<ScannedCoordinate[]>;
  /** Does nothing when no request is open. */
  settleRequest: (coordinates: ScannedCoordinate[]) => void;
}>;

/** Carries the scanner's result to the screen that opened it, since route parameters cannot hold a callback. */
export function createScanRequestStore(): ScanRequestStore {
  let resolveRequest: ((coordinates: ScannedCoordinate[]) => void) | undefined;
  return createStore((_set, get) => ({
    openRequest() {
      get().settleRequest([]);
      return new Promise((resolve) => (resolveRequest = resolve));
    },
    settleRequest(coordinates) {
      resolveRequest?.(coordinates);
      resolveRequest = undefined;
    },
  }));
}
