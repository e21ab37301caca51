import { applyStopEdit, resolveStops, reverseStops, type ResolvedStop, type RouteStop } from '../../../src/lib/routes';
import { createTestWaypoint } from '../../support/waypoints';

type Edit = (stops: ResolvedStop[]) => ResolvedStop[];

/** The waypoints X and Y are deleted. */
const waypointsById = new Map([...'ABC'].map((name) => [name, createTestWaypoint(name)]));
const addedStop = { waypoint: createTestWaypoint('D'), shape: null };

function editStops(storedStops: RouteStop[], edit: Edit): RouteStop[] {
  const initialStops = resolveStops({ stops: storedStops }, waypointsById);
  return applyStopEdit({ storedStops, initialStops, editedStops: edit(initialStops) });
}

it.each<[string, string, Edit, string]>([
  ['a stop is added', 'AXB', (stops) => [...stops, addedStop], 'AXBD'],
  ['another stop is moved', 'AXBC', ([a, b, c]) => [c, a, b], 'CAXB'],
  ['the stop before it is removed', 'ABXC', ([a, , c]) => [a, c], 'AXC'],
  ['it is the start', 'XAB', (stops) => [...stops, addedStop], 'XABD'],
  ['the route is reversed', 'XAYBC', reverseStops, 'CBYAX'],
  ['a loop is reversed', 'AXYBCA', reverseStops, 'ACBYXA'],
])('keeps the stop of a deleted waypoint when %s', (_, storedIds, edit, expectedIds) => {
  const storedStops = [...storedIds].map((waypointId) => ({ waypointId, shape: null }));
  expect(editStops(storedStops, edit).map(({ waypointId }) => waypointId)).toEqual([...expectedIds]);
});

describe('the legs to and from a deleted waypoint', () => {
  const createShape = (fromWaypointId: string, longitudes: number[]) => ({
    fromWaypointId,
    positions: longitudes.map((longitude) => ({ latitude: 0, longitude })),
  });
  const storedStops = [
    { waypointId: 'A', shape: null },
    { waypointId: 'X', shape: createShape('A', [1, 2]) },
    { waypointId: 'B', shape: createShape('X', [4, 5]) },
  ];

  it('keep their shapes', () => {
    expect(editStops(storedStops, (stops) => [...stops, addedStop]).slice(0, 3)).toEqual(storedStops);
  });

  it('are reversed with the route', () => {
    expect(editStops(storedStops, reverseStops).map(({ shape }) => shape)).toEqual([
      null,
      createShape('B', [5, 4]),
      createShape('X', [2, 1]),
    ]);
  });
});
