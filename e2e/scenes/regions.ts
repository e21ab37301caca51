import type { AppDriver } from '../support/appDriver';
import { downloadSampleRegion, SAMPLE_REGION } from '../support/sampleRegion';
import type { Scene } from '../support/scene';

/** Stores a region in each state. After 30 more requests the server stalls, which holds the last one in progress. */
async function seedRegions(app: AppDriver): Promise<void> {
  await downloadSampleRegion(app);
  await app.evaluate(async ({ runtime, services }, sample) => {
    const { createRegions, downloadRegion } = runtime.stores.regions.getState();
    const createDraft = (name: string, eastDeg: number) => ({
      ...sample,
      name,
      bounds: { ...sample.bounds, west: sample.bounds.west + eastDeg, east: sample.bounds.east + eastDeg },
    });
    const [running, failed] = await createRegions([
      createDraft('Winter exercise', 0.2),
      createDraft('Northern approach', -0.06),
      createDraft('Training area 2/4', 0.6),
      { ...sample, name: '', kind: 'view' },
    ]);

    const { fetchTile } = services.tileSource;
    services.tileSource.fetchTile = async () => ({ outcome: 'httpError', status: 403, retryAfter: null });
    await downloadRegion(failed.id);
    await new Promise<void>((onStalled) => {
      let requestCount = 0;
      services.tileSource.fetchTile = (request) =>
        ++requestCount <= 30 ? fetchTile(request) : new Promise(() => onStalled());
      void downloadRegion(running.id);
    });
  }, SAMPLE_REGION);
  await app.navigate('Regions');
}

async function openSampleRegion(app: AppDriver): Promise<void> {
  await app.navigate('RegionDetail', { regionId: await downloadSampleRegion(app) });
}

function openPicker({ navigate }: AppDriver, zoom: number): Promise<void> {
  return navigate('RegionPicker', { camera: { center: { latitude: 51.884, longitude: -3.437 }, zoom } });
}

export const scenes: Scene[] = [
  { name: 'regions-empty', setUp: ({ navigate }) => navigate('Regions') },
  { name: 'regions-list', setUp: seedRegions },
  { name: 'regions-detail', setUp: openSampleRegion },
  {
    name: 'regions-detail-failed',
    simulator: { isOnline: false },
    setUp: openSampleRegion,
  },
  {
    name: 'regions-delete',
    async setUp(app) {
      await openSampleRegion(app);
      await app.tap('Delete');
    },
  },
  {
    name: 'regions-picker',
    async setUp(app) {
      await openPicker(app, 10.5);
      await app.tap('Download tiles in view');
      await app.waitForText('Download tiles in view');
      await app.waitForIdle();
    },
  },
  { name: 'regions-picker-parts', setUp: (app) => openPicker(app, 7) },
  { name: 'regions-picker-too-large', setUp: (app) => openPicker(app, 4) },
  {
    name: 'regions-picker-zoom',
    async setUp(app) {
      await openPicker(app, 10.5);
      await app.tap(/To zoom 14/);
    },
  },
  {
    name: 'regions-picker-name',
    async setUp(app) {
      await openPicker(app, 10.5);
      await app.tap('Download this area');
    },
  },
  {
    name: 'regions-tile-server',
    async setUp({ navigate, fill, tap }) {
      await navigate('TileServer');
      await fill('Map tiles', 'https://maps.unit.example/{z}/{x}/{y}.pbf');
      await fill('Terrain tiles', 'http://maps.unit.example/dem/{z}/{x}/{y}.png');
      await tap('Save');
    },
  },
];
