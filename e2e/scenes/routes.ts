import type { AppDriver } from '../support/appDriver';
import { downloadSampleRegion } from '../support/sampleRegion';
import { seedSampleRoutes } from '../support/sampleRoute';
import type { Scene } from '../support/scene';

const TERRAIN_ZOOMS = { minZoom: 12, maxZoom: 12 };

async function openRidgeSweep(app: AppDriver): Promise<Record<string, string>> {
  const ids = await seedSampleRoutes(app);
  await app.openTab('More');
  await app.navigate('RouteDetail', { routeId: ids['Ridge sweep'] });
  await app.waitForText('Glove found');
  return ids;
}

async function deleteWaypoints(app: AppDriver, waypointIds: string[]): Promise<void> {
  await app.evaluate((romer, ids) => romer.runtime.stores.waypoints.getState().deleteWaypoints(ids), waypointIds);
}

export const scenes: Scene[] = [
  { name: 'routes-empty', setUp: (app) => app.navigate('Routes') },
  {
    name: 'routes-list',
    async setUp(app) {
      const ids = await seedSampleRoutes(app);
      await deleteWaypoints(app, [ids['Aid post'], ids['CP 1']]);
      await app.navigate('Routes');
    },
  },
  {
    name: 'routes-detail',
    async setUp(app) {
      await downloadSampleRegion(app, TERRAIN_ZOOMS);
      await openRidgeSweep(app);
      await app.waitForText('Elevation');
    },
  },
  {
    name: 'routes-detail-map',
    settings: { angleUnit: 'mil', northReference: 'magnetic', unitSystem: 'imperial' },
    async setUp(app) {
      await downloadSampleRegion(app, TERRAIN_ZOOMS);
      await openRidgeSweep(app);
      await app.waitForText('Elevation');
      await app.page.mouse.move(160, 400);
      await app.page.mouse.wheel(0, 2000);
    },
  },
  { name: 'routes-detail-flat', setUp: async (app) => void (await openRidgeSweep(app)) },
  {
    name: 'routes-detail-partly-flat',
    async setUp(app) {
      await downloadSampleRegion(app, TERRAIN_ZOOMS);
      const ids = await openRidgeSweep(app);
      await app.evaluate(async (romer, waypointId) => {
        const position = { latitude: 51.9, longitude: -3.25 };
        await romer.runtime.stores.waypoints.getState().updateWaypoint(waypointId, { position });
      }, ids.Cairn);
      await app.waitForText('Part of this route has no downloaded terrain. That part is treated as flat.');
    },
  },
  {
    name: 'routes-detail-menu',
    async setUp(app) {
      await openRidgeSweep(app);
      await app.tap('More actions');
    },
  },
  {
    name: 'routes-too-short',
    async setUp(app) {
      const ids = await seedSampleRoutes(app);
      await deleteWaypoints(app, [ids['Aid post']]);
      await app.navigate('RouteDetail', { routeId: ids['Casualty evacuation'] });
      await app.tap(/^Leg 1/);
      await app.tap('More actions');
      await app.tap('Delete');
      await app.waitForText('Fewer than two waypoints');
    },
  },
  { name: 'routes-editor-new', setUp: (app) => app.navigate('RouteEditor', {}) },
  {
    name: 'routes-editor',
    async setUp(app) {
      const ids = await seedSampleRoutes(app);
      await app.navigate('RouteEditor', { routeId: ids['Casualty evacuation'] });
    },
  },
  {
    name: 'routes-editor-stop-menu',
    async setUp(app) {
      const ids = await seedSampleRoutes(app);
      await app.navigate('RouteEditor', { routeId: ids['Casualty evacuation'] });
      await app.tap(/CP 1/);
    },
  },
  {
    name: 'routes-editor-waypoint-picker',
    async setUp(app) {
      await seedSampleRoutes(app);
      await app.navigate('RouteEditor', {});
      await app.tap('Add from the list');
      await app.tap(/^Control/);
      await app.tap(/^CP 1/);
    },
  },
  {
    name: 'routes-editor-map-picker',
    async setUp(app) {
      const ids = await seedSampleRoutes(app);
      await app.navigate('RouteEditor', { routeId: ids['Casualty evacuation'] });
      await app.tap('Add from the map');
      await app.waitForIdle();
      await app.page.mouse.click(90, 460);
    },
  },
];
