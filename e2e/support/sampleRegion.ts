import type { RegionDraft } from '../../src/lib/regions/types';
import type { AppDriver } from './appDriver';

/** About 9 km by 8 km around the start position. */
export const SAMPLE_REGION: RegionDraft = {
  name: 'Search area B',
  kind: 'region',
  bounds: { west: -3.49, south: 51.85, east: -3.36, north: 51.92 },
  minZoom: 9,
  maxZoom: 14,
};

/** Downloads a region of sample tiles, so that the maps of a scene show terrain. Returns its id. */
export function downloadSampleRegion(
  { evaluate }: Pick<AppDriver, 'evaluate'>,
  changes: Partial<RegionDraft> = {},
): Promise<string> {
  return evaluate(
    async ({ runtime }, draft) => {
      const { createRegions, downloadRegion } = runtime.stores.regions.getState();
      const [{ id }] = await createRegions([draft]);
      await downloadRegion(id);
      return id;
    },
    { ...SAMPLE_REGION, ...changes },
  );
}
