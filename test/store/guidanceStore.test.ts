import { computeDestination } from '../../src/lib/geodesy';
import { createRoutePlan, createWaypointPlan } from '../../src/lib/guidance/plans';
import { getActivePoint } from '../../src/store/guidanceStore';
import { createFix } from '../fakes/location';
import { walkInBackground } from '../support/backgroundWalk';
import { WALK_START } from '../support/simulatedWalk';
import { startRuntime } from '../support/startRuntime';
import { createTestWaypoint } from '../support/waypoints';

const goNorth = (distanceM: number) => computeDestination(WALK_START, 0, distanceM);

async function startRoute() {
  const runtime = await startRuntime();
  const points = [0, 100, 500].map((distanceM) => ({ name: `${distanceM} m`, position: goNorth(distanceM) }));
  await runtime.stores.guidance
    .getState()
    .start(createRoutePlan({ id: 'route', name: 'Route', speedProfile: 'foot', points }));
  await runtime.stores.background.getState().synchronize();
  return runtime;
}

async function startToWaypoint() {
  const runtime = await startRuntime();
  const waypoint = await runtime.stores.waypoints.getState().createWaypoint({ name: 'CP 1', position: goNorth(500) });
  await runtime.stores.guidance.getState().start(createWaypointPlan(waypoint));
  runtime.stores.location.getState().receiveFix(createFix());
  return { ...runtime, waypoint };
}

it('continues on the same leg after a restart', async () => {
  const { services } = await startRoute();
  await walkInBackground(services, [{ bearingDeg: 0, distanceM: 150 }]);
  const { stores } = await startRuntime({ services: { databaseFile: services.databaseFile } });
  expect(getActivePoint(stores.guidance.getState())?.name).toBe('500 m');
});

it('does not return after it was stopped', async () => {
  const { services, stores } = await startRoute();
  await stores.guidance.getState().stop();
  const restarted = await startRuntime({ services: { databaseFile: services.databaseFile } });
  expect(restarted.stores.guidance.getState().plan).toBeNull();
});

it('keeps its target after the waypoint is deleted and the app restarted', async () => {
  const { services, stores, waypoint } = await startToWaypoint();
  await stores.waypoints.getState().deleteWaypoints([waypoint.id]);
  const restarted = await startRuntime({ services: { databaseFile: services.databaseFile } });
  expect(getActivePoint(restarted.stores.guidance.getState())).toMatchObject({ name: 'CP 1', position: goNorth(500) });
});

it('follows a corrected waypoint', async () => {
  const { stores, waypoint } = await startToWaypoint();
  await stores.waypoints.getState().updateWaypoint(waypoint.id, { position: goNorth(900) });
  expect(stores.guidance.getState().reading?.rangeM).toBeCloseTo(900, 3);
});

it('advances while the database refuses writes', async () => {
  const { services, stores } = await startRoute();
  services.databaseFile.setReadOnly(true);
  await walkInBackground(services, [{ bearingDeg: 0, distanceM: 150 }]);
  expect(stores.guidance.getState().progress.pointIndex).toBe(2);
});

it('heads for the point that the user selects', async () => {
  const { services, stores } = await startRoute();
  await walkInBackground(services, []);
  await stores.guidance.getState().selectPoint(2);
  expect(stores.guidance.getState().reading?.rangeM).toBeCloseTo(500, 3);
});

it('does not report leaving the route on the way to a point that the user skipped to', async () => {
  const { services, stores } = await startRoute();
  await walkInBackground(services, []);
  await stores.guidance.getState().selectPoint(2);
  await walkInBackground(services, [{ restS: 60 }]);
  expect(stores.guidance.getState().progress.isOffRoute).toBe(false);
});

describe('along a stored route', () => {
  async function startStoredRoute() {
    const runtime = await startRuntime();
    const points = [100, 500].map((distanceM) =>
      createTestWaypoint(`${distanceM} m`, { position: goNorth(distanceM) }),
    );
    const stops = points.map(({ id }) => ({ waypointId: id, shape: null }));
    const { saveRoute, deleteRoute } = runtime.stores.routes.getState();
    const route = await saveRoute({ name: 'Ridge', stops }, points);
    await runtime.stores.guidance.getState().start(createRoutePlan({ ...route, points }));
    return { ...runtime, route, reversedStops: [...stops].reverse(), saveRoute, deleteRoute };
  }

  it('stops when the route is reordered', async () => {
    const { stores, route, reversedStops, saveRoute } = await startStoredRoute();
    await saveRoute({ ...route, stops: reversedStops });
    expect(stores.guidance.getState().plan).toBeNull();
  });

  it('does not resume the old order after a restart', async () => {
    const { services, stores, route, reversedStops, saveRoute } = await startStoredRoute();
    await saveRoute({ ...route, stops: reversedStops });
    await stores.guidance.getState().waitForWrites();
    const restarted = await startRuntime({ services: { databaseFile: services.databaseFile } });
    expect(restarted.stores.guidance.getState().plan).toBeNull();
  });

  it('continues when the route is renamed', async () => {
    const { stores, route, saveRoute } = await startStoredRoute();
    await saveRoute({ ...route, name: 'Valley' });
    expect(stores.guidance.getState().plan?.sourceId).toBe(route.id);
  });

  it('continues when the route is deleted', async () => {
    const { stores, route, deleteRoute } = await startStoredRoute();
    await deleteRoute(route.id);
    expect(stores.guidance.getState().plan?.sourceId).toBe(route.id);
  });
});
