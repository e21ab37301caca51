import {
  applyWaypointChanges,
  buildWaypoint,
  findNameError,
  getNextLayerColor,
  getNextWaypointName,
  limitPrecision,
  listRecentSymbolCodes,
  photoSchema,
  selectVisibleWaypoints,
  type Layer,
} from '../../../src/lib/waypoints';
import { createTestWaypoint, getNames } from '../../support/waypoints';

const position = { latitude: 51.5, longitude: -0.12 };
const layers: Layer[] = [
  { id: 'default', name: '', color: 'blue', isVisible: true },
  { id: 'water', name: 'Water', color: 'green', isVisible: false },
];

describe('findNameError', () => {
  it.each([
    ['', 'nameRequired'],
    [' \n ', 'nameRequired'],
    ['x'.repeat(64), null],
    ['x'.repeat(65), 'nameTooLong'],
    ['🏔'.repeat(64), null],
  ])('gives %j the error %s', (name, expectedError) => {
    expect(findNameError(name)).toBe(expectedError);
  });
});

describe('buildWaypoint', () => {
  it('normalises the white space of a pasted name', () => {
    expect(buildWaypoint({ name: ' Aid\n post ', position }, 'id', 0).name).toBe('Aid post');
  });

  it.each([
    [90.1, 0],
    [0, -180.1],
    [NaN, 0],
  ])('rejects latitude %d with longitude %d', (latitude, longitude) => {
    expect(() => buildWaypoint({ name: 'A', position: { latitude, longitude } }, 'id', 0)).toThrow();
  });
});

it('increases updatedAt when the clock was set back', () => {
  expect(applyWaypointChanges(createTestWaypoint('A', { updatedAt: 5000 }), { note: 'x' }, 1000).updatedAt).toBe(5001);
});

it('rejects a photo path outside the photo directory', () => {
  const photo = { id: '1', waypointId: null, filePath: '../romer.db', position: null, headingDeg: null, takenAt: 0 };
  expect(photoSchema.safeParse(photo).success).toBe(false);
});

describe('getNextWaypointName', () => {
  it('starts at 001', () => {
    expect(getNextWaypointName([{ name: 'Camp 7' }], 'WP')).toBe('WP 001');
  });

  it('continues after the highest number', () => {
    expect(getNextWaypointName([{ name: 'WP 012' }, { name: 'WP 3' }, { name: 'WP 99 old' }], 'WP')).toBe('WP 013');
  });
});

describe('limitPrecision', () => {
  it('keeps a six-figure grid at six figures', () => {
    expect(limitPrecision({ precisionDigits: 5 }, { precisionDigits: 3 })).toEqual({ precisionDigits: 3 });
  });

  it('keeps a coarser setting', () => {
    expect(limitPrecision({ precisionDigits: 2 }, { precisionDigits: 3 })).toEqual({ precisionDigits: 2 });
  });
});

it('omits the waypoints of hidden layers', () => {
  const waypoints = [createTestWaypoint('Camp'), createTestWaypoint('Spring', { layerId: 'water' })];
  expect(getNames(selectVisibleWaypoints(waypoints, layers))).toEqual(['Camp']);
});

it('proposes the first unused layer colour', () => {
  expect(getNextLayerColor(layers)).toBe('amber');
});

it('lists each recent symbol once, last used first', () => {
  const waypoints = ['camp', 'clue', 'water', 'camp'].map((symbolCode, updatedAt) =>
    createTestWaypoint('A', { symbolCode, updatedAt }),
  );
  expect(listRecentSymbolCodes(waypoints, 2)).toEqual(['camp', 'water']);
});
