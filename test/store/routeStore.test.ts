import { buildStops, resolveStops } from '../../src/lib/routes';
import { startRuntime } from '../support/startRuntime';
import { createTestWaypoint, getNames } from '../support/waypoints';

const WAYPOINTS = ['A', 'B', 'C'].map((name) => createTestWaypoint(name));
const STOPS = WAYPOINTS.map(({ id }) => ({ waypointId: id, shape: null }));

async function startWithRoute() {
  const runtime = await startRuntime();
  const route = await runtime.stores.routes.getState().saveRoute({ name: 'Ridge', stops: STOPS }, WAYPOINTS);
  return { ...runtime, route };
}

function getStopNames({ routes, waypoints }: Awaited<ReturnType<typeof startRuntime>>['stores']) {
  const stops = resolveStops(routes.getState().routes[0], waypoints.getState().waypointsById);
  return getNames(stops.map((stop) => stop.waypoint));
}

it('reads a route back after a restart', async () => {
  const { services, route } = await startWithRoute();
  const { stores } = await startRuntime({ services });
  expect(stores.routes.getState().routes).toEqual([route]);
});

it('keeps 805 points exactly, as one leg between two waypoints', async () => {
  const { stores, route } = await startWithRoute();
  const points = Array.from({ length: 805 }, (_, index) => ({
    position: { latitude: 51 + index / 7000, longitude: -3 - index / 3000 },
    waypointId: { 0: 'A', 804: 'B' }[index],
  }));
  await stores.routes.getState().saveRoute({ ...route, stops: buildStops(points) });
  await stores.routes.getState().load();
  expect(stores.routes.getState().routes[0].stops.map((stop) => stop.shape?.positions)).toEqual([
    undefined,
    points.slice(1, -1).map((point) => point.position),
  ]);
});

it('stores no new waypoint when the route is refused', async () => {
  const { stores } = await startRuntime();
  await expect(
    stores.routes.getState().saveRoute({ name: 'Ridge', stops: STOPS }, [WAYPOINTS[0]]),
  ).rejects.toBeDefined();
  await stores.waypoints.getState().reload();
  expect(stores.waypoints.getState().waypoints).toEqual([]);
});

it('stores the speed profile', async () => {
  const { stores, route } = await startWithRoute();
  await stores.routes.getState().setSpeedProfile(route.id, 'vehicle');
  await stores.routes.getState().load();
  expect(stores.routes.getState().routes[0].speedProfile).toBe('vehicle');
});

it('removes a deleted waypoint from the stored route at the next launch', async () => {
  const { services, stores } = await startWithRoute();
  await stores.waypoints.getState().deleteWaypoints(['B']);
  const restarted = await startRuntime({ services });
  expect(restarted.stores.routes.getState().routes[0].stops.map((stop) => stop.waypointId)).toEqual(['A', 'C']);
});

it('returns a restored waypoint to its index', async () => {
  const { stores } = await startWithRoute();
  await stores.waypoints.getState().deleteWaypoints(['B']);
  await stores.waypoints.getState().restoreWaypoints(['B']);
  expect(getStopNames(stores)).toEqual(['A', 'B', 'C']);
});

it('keeps the waypoints of a deleted route', async () => {
  const { services, stores, route } = await startWithRoute();
  await stores.routes.getState().deleteRoute(route.id);
  const restarted = await startRuntime({ services });
  expect(restarted.stores.routes.getState().routes).toEqual([]);
  expect(getNames(restarted.stores.waypoints.getState().waypoints)).toEqual(['A', 'B', 'C']);
});
