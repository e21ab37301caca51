import fc from 'fast-check';

import { computeDistanceM } from '../../../src/lib/geodesy';
import { buildTreeRows } from '../../../src/lib/waypoints/listRows';
import { createSearch } from '../../../src/lib/waypoints/search';
import { sortWaypoints } from '../../../src/lib/waypoints/sorting';
import { createTestFolder, createTestWaypoint, getNames } from '../../support/waypoints';

describe('createSearch', () => {
  const search = createSearch(['CP 1', 'Große Scheidegg', 'Łysa Góra', 'Aid post (north)', 'Привал'], (name) => name);

  it.each([
    ['cp1', 'CP 1'],
    ['GROSSE', 'Große Scheidegg'],
    ['lysa gora', 'Łysa Góra'],
    [' north  aid ', 'Aid post (north)'],
    ['(', 'Aid post (north)'],
    ['привал', 'Привал'],
  ])('finds only the match of %j', (query, expectedName) => {
    expect(search(query)).toEqual([expectedName]);
  });

  it('returns every item for an empty query', () => {
    expect(search('')).toHaveLength(5);
  });
});

describe('sortWaypoints', () => {
  it('orders names by their numbers and ignores case and accents', () => {
    const waypoints = ['cp 10', 'Ford', 'CP 2', 'Étang'].map((name) => createTestWaypoint(name));
    expect(getNames(sortWaypoints(waypoints, 'name', null))).toEqual(['CP 2', 'cp 10', 'Étang', 'Ford']);
  });

  it('puts the newest first', () => {
    const waypoints = [createTestWaypoint('Early', { createdAt: 1 }), createTestWaypoint('Late', { createdAt: 2 })];
    expect(getNames(sortWaypoints(waypoints, 'date', null))).toEqual(['Late', 'Early']);
  });

  it('uses the name order for distance without an origin', () => {
    const waypoints = [createTestWaypoint('B'), createTestWaypoint('A')];
    expect(getNames(sortWaypoints(waypoints, 'distance', null))).toEqual(['A', 'B']);
  });

  it('measures distance across the antimeridian', () => {
    const waypoints = [
      createTestWaypoint('Far', { position: { latitude: 0, longitude: 179 } }),
      createTestWaypoint('Near', { position: { latitude: 0, longitude: -179.9 } }),
    ];
    expect(getNames(sortWaypoints(waypoints, 'distance', { latitude: 0, longitude: 179.9 }))).toEqual(['Near', 'Far']);
  });

  it('agrees with the geodesic distance to a centimetre within 100 km', () => {
    const origin = { latitude: 60, longitude: 10 };
    const positionArbitrary = fc.record({
      latitude: fc.integer({ min: 59_500_000, max: 60_500_000 }).map((microdegrees) => microdegrees / 1e6),
      longitude: fc.integer({ min: 9_000_000, max: 11_000_000 }).map((microdegrees) => microdegrees / 1e6),
    });
    const property = fc.property(fc.array(positionArbitrary, { minLength: 100, maxLength: 100 }), (positions) => {
      const waypoints = positions.map((position) => createTestWaypoint('A', { position }));
      const distancesM = sortWaypoints(waypoints, 'distance', origin).map(({ position }) =>
        computeDistanceM(origin, position),
      );
      return distancesM.slice(1).every((distanceM, index) => distanceM >= distancesM[index] - 0.01);
    });
    fc.assert(property, { seed: 4, numRuns: 20 });
  });
});

describe('buildTreeRows', () => {
  const sector = createTestFolder('Sector', { parentId: 'Area' });
  const waypoints = [
    createTestWaypoint('Car'),
    createTestWaypoint('Clue', { folderId: 'Sector' }),
    createTestWaypoint('Control', { folderId: 'Area' }),
  ];

  it('lists a folder, its waypoints, its child folders and then the waypoints without a folder', () => {
    const keys = buildTreeRows(waypoints, [sector, createTestFolder('Area')]).map((row) => row.key);
    expect(keys).toEqual(['Area', 'Control', 'Sector', 'Clue', 'unfiled', 'Car']);
  });

  it('omits the content of a collapsed folder', () => {
    const keys = buildTreeRows(waypoints, [sector, createTestFolder('Area', { isExpanded: false })]).map(
      (row) => row.key,
    );
    expect(keys).toEqual(['Area', 'unfiled', 'Car']);
  });

  it('counts the waypoints of child folders', () => {
    expect(buildTreeRows(waypoints, [sector, createTestFolder('Area')])[0]).toMatchObject({ waypointCount: 2 });
  });

  it('lists a waypoint whose folder is missing', () => {
    expect(buildTreeRows(waypoints, []).map((row) => row.key)).toEqual(['Car', 'Clue', 'Control']);
  });
});
