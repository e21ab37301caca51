import { readTrackPoints } from '../../src/db/trackPointRepository';
import { computeDestination } from '../../src/lib/geodesy';
import { getRuntime } from '../../src/shell/runtime';
import { createFakeServices } from '../fakes';
import { createFakeAppState } from '../fakes/device';
import { createFix } from '../fakes/location';
import { walkInBackground } from '../support/backgroundWalk';
import { WALK_START } from '../support/simulatedWalk';
import { startRuntime } from '../support/startRuntime';

const NORTH_200_M = [{ bearingDeg: 0, distanceM: 200, speedMps: 1 }];

async function startRecording() {
  const runtime = await startRuntime();
  await runtime.stores.tracks.getState().startRecording('Ridge');
  await runtime.stores.background.getState().synchronize();
  const getTracks = runtime.stores.tracks.getState;
  const { id } = getTracks().activeTrack!;
  return { ...runtime, getTracks, readPoints: () => readTrackPoints(runtime.database, id, 0, 1000) };
}

/** The services that outlive the process. */
function keepDeviceState({
  databaseFile,
  clock,
  backgroundLocation,
}: Awaited<ReturnType<typeof startRecording>>['services']) {
  return { databaseFile, clock, backgroundLocation };
}

it('records with the screen off (field report: a straight line while the screen is off)', async () => {
  const { services, getTracks, readPoints } = await startRecording();
  services.appState.setInForeground(false);
  await walkInBackground(services, [...NORTH_200_M, { bearingDeg: 90, distanceM: 200, speedMps: 1 }]);
  expect((await readPoints()).length).toBeGreaterThanOrEqual(81);
  expect(Math.abs((await getTracks().stopRecording())!.distanceM - 400)).toBeLessThan(12);
});

it('has stored a point by the time the task finishes', async () => {
  const { services, readPoints } = await startRecording();
  await services.backgroundLocation.emitFixes([createFix()]);
  expect(await readPoints()).toEqual([
    { position: WALK_START, timeMs: services.clock.getNowMs(), altitudeM: 886, accuracyM: 4, segmentIndex: 0 },
  ]);
});

it('loses no stored point to a kill, resumes and counts the gap (field report: the system ends a recording)', async () => {
  const { services, readPoints } = await startRecording();
  const killedAt = await walkInBackground(services, NORTH_200_M);
  const storedPoints = await readPoints();

  services.clock.advanceMs(599_000);
  const restarted = await startRuntime({ services: keepDeviceState(services) });
  await walkInBackground(restarted.services, NORTH_200_M, computeDestination(killedAt, 0, 500));
  const track = await restarted.stores.tracks.getState().stopRecording();

  expect((await readPoints()).slice(0, storedPoints.length)).toEqual(storedPoints);
  expect(track).toMatchObject({ gapCount: 1, gapDurationMs: 600_000, durationMs: 400_000 });
  expect(track!.distanceM).toBeCloseTo(400, 0);
});

it('continues the segment when the system launches the app for the next fix without a screen', async () => {
  const { services, readPoints } = await startRecording();
  const position = await walkInBackground(services, NORTH_200_M);

  const appState = createFakeAppState({ isInForeground: false });
  const { stores } = getRuntime({ ...createFakeServices(), ...keepDeviceState(services), appState });
  await walkInBackground(services, NORTH_200_M, position);

  expect(stores.tracks.getState().activeTrack?.gapCount).toBe(0);
  expect((await readPoints()).length).toBeGreaterThanOrEqual(81);
});

it('adds neither distance, time nor a gap during a pause', async () => {
  const { services, stores, getTracks } = await startRecording();
  const pausedAt = await walkInBackground(services, NORTH_200_M);
  await getTracks().pauseRecording();
  services.clock.advanceMs(600_000);
  await getTracks().resumeRecording();
  await stores.background.getState().synchronize();
  await walkInBackground(services, NORTH_200_M, computeDestination(pausedAt, 0, 500));

  const track = await getTracks().stopRecording();
  expect(track).toMatchObject({ gapCount: 0, durationMs: 400_000 });
  expect(track!.distanceM).toBeCloseTo(400, 0);
});

it('keeps the fixes that the database refuses and stores them later', async () => {
  const { services, getTracks, readPoints } = await startRecording();
  services.databaseFile.setReadOnly(true);
  await walkInBackground(services, [{ restS: 19 }]);
  expect(getTracks().hasUnsavedFixes).toBe(true);

  services.databaseFile.setReadOnly(false);
  await walkInBackground(services, []);
  expect(await readPoints()).toHaveLength(5);
  expect(getTracks().hasUnsavedFixes).toBe(false);
});

it('does not start from a cached fix', async () => {
  const { services, readPoints } = await startRecording();
  await services.backgroundLocation.emitFixes([createFix({ timeMs: services.clock.getNowMs() - 3_600_000 })]);
  expect(await readPoints()).toEqual([]);
});

it('keeps no track without points', async () => {
  const { getTracks } = await startRecording();
  expect(await getTracks().stopRecording()).toBeNull();
  expect(getTracks()).toMatchObject({ tracks: [], activeTrack: null });
});

it('keeps a name that is given while recording', async () => {
  const { services, getTracks } = await startRecording();
  await getTracks().renameTrack(getTracks().activeTrack!.id, 'Valley');
  await walkInBackground(services, [{ restS: 10 }]);
  expect((await getTracks().stopRecording())?.name).toBe('Valley');
});
