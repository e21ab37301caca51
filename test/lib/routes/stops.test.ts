import {
  buildStops,
  findBrokenRoutes,
  listLegs,
  listVertices,
  resolveStops,
  reverseStops,
  toRouteStops,
  type ResolvedStop,
  type Route,
} from '../../../src/lib/routes';
import { createTestWaypoint } from '../../support/waypoints';

const createPosition = (longitude: number) => ({ latitude: 0, longitude });
const waypointsById = new Map(
  Object.entries({ A: 0, B: 3, C: 6 }).map(([name, longitude]) => [
    name,
    createTestWaypoint(name, { position: createPosition(longitude) }),
  ]),
);
const route: Route = {
  id: 'route',
  name: 'Route',
  speedProfile: 'foot',
  createdAt: 0,
  stops: buildStops(
    ['A', undefined, undefined, 'B', undefined, undefined, 'C'].map((waypointId, index) => ({
      position: createPosition(index),
      waypointId,
    })),
  ),
};
const stops = resolveStops(route, waypointsById);

const listLongitudes = (listedStops: ResolvedStop[]) =>
  listVertices(listedStops).map(({ position }) => position.longitude);
const omitWaypoints = (...ids: string[]) => new Map([...waypointsById].filter(([id]) => !ids.includes(id)));

it('makes a stop only for a point with a waypoint', () => {
  expect(route.stops.map((stop) => stop.waypointId)).toEqual(['A', 'B', 'C']);
});

it('keeps every point of the line in order', () => {
  expect(listLongitudes(stops)).toEqual([0, 1, 2, 3, 4, 5, 6]);
});

it('refuses a line whose end has no waypoint', () => {
  const points = [{ position: createPosition(0), waypointId: 'A' }, { position: createPosition(1) }];
  expect(() => buildStops(points)).toThrow(RangeError);
});

it('runs the path of a leg from waypoint to waypoint', () => {
  expect(listLegs(stops)[1].path.map((position) => position.longitude)).toEqual([3, 4, 5, 6]);
});

it('reverses the shapes with the stops', () => {
  expect(listLongitudes(reverseStops(stops))).toEqual([6, 5, 4, 3, 2, 1, 0]);
});

it('reverses the shape of a loop that has one waypoint', () => {
  const points = ['A', undefined, undefined, 'A'].map((waypointId, index) => ({
    position: createPosition(index),
    waypointId,
  }));
  expect(listLongitudes(reverseStops(resolveStops({ stops: buildStops(points) }, waypointsById)))).toEqual([
    0, 2, 1, 0,
  ]);
});

it('joins the neighbours of a deleted waypoint with a straight leg', () => {
  expect(listLongitudes(resolveStops(route, omitWaypoints('B')))).toEqual([0, 6]);
});

it('stores no shape for a leg whose start has changed', () => {
  const [first, second, third] = stops;
  expect(toRouteStops([second, third, first]).map((stop) => stop.shape !== null)).toEqual([false, true, false]);
});

describe('findBrokenRoutes', () => {
  it('finds a route that is left with one stop', () => {
    expect(findBrokenRoutes([route], new Set(['A', 'B']), omitWaypoints('A', 'B'))).toEqual([route]);
  });

  it('ignores a route that keeps two stops', () => {
    expect(findBrokenRoutes([route], new Set(['A']), omitWaypoints('A'))).toEqual([]);
  });

  it('ignores a route that an earlier deletion broke', () => {
    expect(findBrokenRoutes([route], new Set(['D']), omitWaypoints('A', 'B'))).toEqual([]);
  });
});
