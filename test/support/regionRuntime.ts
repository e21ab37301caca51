import { getRegionStatus } from '../../src/lib/regions/regionStatus';
import type { RegionDraft } from '../../src/lib/regions/types';
import { createFakeTileSource } from '../fakes/tileSource';
import { startRuntime, type RuntimeOptions } from './startRuntime';

export const DRAFT: RegionDraft = {
  name: 'Search area',
  kind: 'region',
  bounds: { west: -3.49, south: 51.85, east: -3.36, north: 51.92 },
  minZoom: 11,
  maxZoom: 14,
};

/** Starts the app, with `DRAFT` stored unless `services` hold a region already. */
export async function startApp({ services: overrides, settings }: RuntimeOptions = {}) {
  const clock = { getNowMs: () => Date.now(), advanceMs: jest.advanceTimersByTime };
  const { services, stores } = await startRuntime({ services: { clock, ...overrides }, settings });
  const actions = stores.regions.getState();
  const [{ id }] = actions.regions.length > 0 ? actions.regions : await actions.createRegions([DRAFT]);
  const getRegion = () => stores.regions.getState().regions.find((region) => region.id === id)!;
  const { tileSource } = services;
  return {
    ...services,
    stores,
    actions,
    id,
    getRegion,
    getStatus: () => getRegionStatus(getRegion(), stores.regions.getState().queuedIds),
    download: (regionId = id) => runToEnd(actions.downloadRegion(regionId)),
    /** Serves `requestCount` more requests, and answers the rest with `respond`. */
    failAfter(requestCount: number, respond: Parameters<typeof tileSource.setResponder>[0]) {
      const lastServedCount = tileSource.requests.length + requestCount;
      tileSource.setResponder((request) =>
        tileSource.requests.length > lastServedCount ? respond?.(request) : undefined,
      );
    },
    restart: () => startApp({ services: { ...services, tileSource: createFakeTileSource() } }),
  };
}

/** Needs Jest's fake timers. */
export async function runToEnd(operation: Promise<void>): Promise<void> {
  await Promise.all([operation, jest.runAllTimersAsync()]);
}
