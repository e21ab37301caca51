import { insertTrack } from '../../src/db/trackImport';
import { readThinnedTrackOutline, readTrackOutline, readTrackPoints } from '../../src/db/trackPointRepository';
import { deleteTrack, readTracks } from '../../src/db/trackRepository';
import { computeDestination } from '../../src/lib/geodesy';
import type { TrackPoint } from '../../src/lib/tracks/types';
import { createTestDatabase } from '../fakes/database';
import { recordWalk } from '../support/recordWalk';
import { HILL_WALK, NOISE_MODELS, simulateWalk, WALK_START } from '../support/simulatedWalk';

const HEADER = { id: 'track', name: 'Ridge', startedAt: 1000 };
const walk = recordWalk(simulateWalk(HILL_WALK, { noise: NOISE_MODELS['white, 3 m'] }));

async function storeTrack(points: TrackPoint[], database = createTestDatabase()) {
  const track = await database.runTransaction((transaction) => insertTrack(transaction, HEADER, points));
  return { database, track };
}

it('measures stored points as their recording did', async () => {
  const { database, track } = await storeTrack(walk.points);
  expect(track).toMatchObject({ distanceM: walk.track.distanceM, climbM: walk.track.climbM });
  expect(await readTrackOutline(database, track.id)).toEqual(walk.outline);
});

it('reads every point back in pages', async () => {
  const { database, track } = await storeTrack(walk.points);
  const points: TrackPoint[] = [];
  while (points.length < track.pointCount)
    points.push(...(await readTrackPoints(database, track.id, points.length, 700)));
  expect(points).toEqual(walk.points);
});

it('measures a drawn line without times exactly', async () => {
  const corner = computeDestination(WALK_START, 0, 300);
  const positions = [WALK_START, corner, computeDestination(corner, 120, 400)];
  const points = positions.map((position, index) => ({
    position,
    timeMs: null,
    altitudeM: 100 * index,
    accuracyM: null,
    segmentIndex: 0,
  }));
  const { track } = await storeTrack(points);
  expect(track.distanceM).toBeCloseTo(700, 3);
  expect(track).toMatchObject({ climbM: 200, durationMs: 0, startedAt: 1000, endedAt: null });
});

it('replaces a track with the same id', async () => {
  const { database } = await storeTrack(walk.points);
  const { track } = await storeTrack(walk.points.slice(0, 10), database);
  expect(await readTracks(database)).toEqual([track]);
  expect(await readTrackPoints(database, track.id, 0, 100)).toHaveLength(10);
});

it('stores nothing when the progress callback throws', async () => {
  const database = createTestDatabase();
  const cancel = () => {
    throw new Error('Cancelled.');
  };
  await expect(
    database.runTransaction((transaction) => insertTrack(transaction, HEADER, walk.points, cancel)),
  ).rejects.toThrow('Cancelled.');
  expect(await readTracks(database)).toEqual([]);
});

it('keeps both ends in a thinned outline', async () => {
  const { database, track } = await storeTrack(walk.points);
  const outline = await readThinnedTrackOutline(database, track, 20);
  expect(outline.length).toBeLessThanOrEqual(21);
  expect([outline[0], outline.at(-1)]).toEqual([walk.outline[0], walk.outline.at(-1)]);
});

it('deletes the points and vertices with the track', async () => {
  const { database, track } = await storeTrack(walk.points);
  await deleteTrack(database, track.id);
  expect([await readTrackPoints(database, track.id, 0, 1), await readTrackOutline(database, track.id)]).toEqual([
    [],
    [],
  ]);
});
