import { computeDestination } from '../../src/lib/geodesy';
import type { AppDriver } from '../support/appDriver';
import { downloadSampleRegion } from '../support/sampleRegion';
import { seedSampleRoutes } from '../support/sampleRoute';
import { recordSampleTrack } from '../support/sampleTracks';
import { seedSampleWaypoints } from '../support/sampleWaypoints';
import type { Scene } from '../support/scene';

async function navigateToCheckpoint(app: AppDriver): Promise<void> {
  const waypointIds = await seedSampleWaypoints(app);
  await app.navigate('WaypointDetail', { waypointId: waypointIds['CP 1'] });
  await app.tap('Navigate to');
}

async function startRoute(app: AppDriver): Promise<void> {
  const ids = await seedSampleRoutes(app);
  await app.navigate('RouteDetail', { routeId: ids['Ridge sweep'] });
  await app.tap('Start route');
}

async function startBacktrack(app: AppDriver): Promise<void> {
  await app.navigate('TrackDetail', { trackId: await recordSampleTrack(app, 'Ridge walk') });
  await app.tap('Backtrack');
}

export const scenes: Scene[] = [
  { name: 'guidance-compass', simulator: { headingDeg: 78 }, setUp: navigateToCheckpoint },
  {
    name: 'guidance-map',
    async setUp(app) {
      await downloadSampleRegion(app);
      await navigateToCheckpoint(app);
      await app.openTab('Map');
    },
  },
  { name: 'guidance-route-compass', settings: { angleUnit: 'mil' }, setUp: startRoute },
  {
    name: 'guidance-route-map',
    async setUp(app) {
      await downloadSampleRegion(app);
      await startRoute(app);
      await app.openTab('Map');
    },
  },
  {
    name: 'guidance-options',
    async setUp(app) {
      await startRoute(app);
      await app.tap('Guidance options');
    },
  },
  { name: 'guidance-backtrack', setUp: startBacktrack },
  {
    name: 'guidance-off-route',
    async setUp(app) {
      await startBacktrack(app);
      await app.waitForText('On line');
      const { position, clockOffsetMs } = await app.evaluate(({ simulator }) => simulator.getState());
      await app.simulate({ position: computeDestination(position, 250, 140) });
      await app.waitForText(/of line/);
      await app.simulate({ clockOffsetMs: clockOffsetMs + 20_000 });
      await app.waitForText(/Off route ·/);
    },
  },
  {
    name: 'guidance-arrived',
    async setUp(app) {
      await navigateToCheckpoint(app);
      await app.evaluate(({ runtime, simulator }) =>
        simulator.setState({ position: runtime.stores.guidance.getState().plan!.points[0].position }),
      );
      await app.waitForText('Arrived');
    },
  },
  { name: 'guidance-searching', simulator: { gps: 'searching' }, setUp: navigateToCheckpoint },
];
