import { computeDestination } from '../../src/lib/geodesy';
import { createCoordinatePlan } from '../../src/lib/guidance/plans';
import { createFakeGlance, createFakeSurface } from '../fakes/glance';
import { createFakeLocation, createFix } from '../fakes/location';
import { walkInBackground } from '../support/backgroundWalk';
import { WALK_START } from '../support/simulatedWalk';
import { type RuntimeOptions, startRuntime } from '../support/startRuntime';

const PLAN = createCoordinatePlan({ name: 'CP 1', position: computeDestination(WALK_START, 90, 250) });
const INTERVAL_MS = 10_000;
const LEFT_TO_RIGHT_MARK = '\u200e';

async function startGlance({ services, settings }: RuntimeOptions = {}) {
  const surface = createFakeSurface(INTERVAL_MS);
  const runtime = await startRuntime({
    services: { glance: createFakeGlance({ surfaces: [surface] }), ...services },
    settings: { northReference: 'true', precisionDigits: 5, ...settings },
  });
  const { stores } = runtime;
  await stores.location.getState().refreshAccess();

  async function getShownSnapshot() {
    await stores.glance.getState().publish();
    return surface.snapshots.at(-1)!;
  }
  function receiveFix() {
    stores.location.getState().receiveFix(createFix({ timeMs: runtime.services.clock.getNowMs(), accuracyM: 4 }));
    return getShownSnapshot();
  }
  return { ...runtime, surface, getShownSnapshot, receiveFix };
}

async function startGuidance(options?: RuntimeOptions) {
  const runtime = await startGlance(options);
  await runtime.stores.guidance.getState().start(PLAN);
  await runtime.stores.background.getState().synchronize();
  await walkInBackground(runtime.services, [{ restS: 3 }]);
  return runtime;
}

describe('the grid', () => {
  it('has a message and no figures before the first fix', async () => {
    const { getShownSnapshot } = await startGlance();
    expect((await getShownSnapshot()).grid).toMatchObject({
      reading: null,
      message: expect.stringMatching(/No position/),
    });
  });

  it('has the formatted fix with its accuracy and time, and is stale 30 s later', async () => {
    const { receiveFix, services } = await startGlance();
    const fixTimeMs = services.clock.getNowMs();

    expect((await receiveFix()).grid).toMatchObject({
      title: '30U VC',
      reading: {
        figures: [`${LEFT_TO_RIGHT_MARK}69933`, '48228'],
        caption: '±4 m',
        fixTimeMs,
        staleAtMs: fixTimeMs + 30_000,
      },
    });
  });

  it('names a datum other than WGS 84 in its title and to Siri', async () => {
    const { receiveFix } = await startGlance({ settings: { datumId: 'EPSG:1784' } });
    const { grid, spokenGrid } = await receiveFix();

    expect(grid.title).toBe('30U VC · ED50');
    expect(spokenGrid).toMatch(/ED50\.$/);
  });

  it('shows an approximate fix to 1 km', async () => {
    const { receiveFix } = await startGlance({ services: { location: createFakeLocation({ access: 'approximate' }) } });
    expect((await receiveFix()).grid.reading?.figures).toEqual([`${LEFT_TO_RIGHT_MARK}69`, '48']);
  });

  it('is spoken digit by digit, with a placeholder for its age', async () => {
    const { receiveFix } = await startGlance({ settings: { precisionDigits: 2 } });
    expect((await receiveFix()).spokenGrid).toBe(
      'Your last grid, {age}, was three zero Uniform, Victor Charlie, six nine, four eight.',
    );
  });

  it('keeps the last fix and its time across a restart', async () => {
    const { receiveFix, services } = await startGlance();
    const { fixTimeMs } = (await receiveFix()).grid.reading!;
    services.clock.advanceMs(5.9 * 60_000);
    await startRuntime({ services });

    expect((await services.glance.requestSnapshot()).grid.reading).toMatchObject({
      figures: [`${LEFT_TO_RIGHT_MARK}69933`, '48228'],
      fixTimeMs,
      minimumAgeText: 'Over 5 min old',
    });
  });

  it('starts without a fix when the stored file is damaged', async () => {
    const glance = createFakeGlance();
    await glance.writeStoredJson('{"lastFix":{"position":');
    await startRuntime({ services: { glance } });

    expect((await glance.requestSnapshot()).grid.reading).toBeNull();
  });

  it('forgets the fix when the permission is withdrawn', async () => {
    const { receiveFix, getShownSnapshot, services, stores } = await startGlance();
    await receiveFix();
    services.location.setAccess('denied');
    await stores.location.getState().refreshAccess();

    expect((await getShownSnapshot()).grid.reading).toBeNull();
    expect(await services.glance.readStoredJson()).not.toContain('latitude');
  });
});

describe('the target', () => {
  it('has a message without guidance', async () => {
    const { receiveFix } = await startGlance();
    expect((await receiveFix()).target).toMatchObject({ reading: null, message: 'No target. Choose one in Romer.' });
  });

  it('has range and bearing during guidance', async () => {
    const { getShownSnapshot } = await startGuidance();
    expect((await getShownSnapshot()).target).toMatchObject({
      title: 'CP 1',
      reading: { figures: ['250 m', '090° T'] },
    });
  });

  it("gives the watch a magnetic bearing whatever the user's north", async () => {
    const { getShownSnapshot, stores } = await startGuidance();
    const { targetMagneticBearingDeg } = await getShownSnapshot();
    await stores.settings.getState().update({ northReference: 'magnetic' });

    expect(targetMagneticBearingDeg).not.toBeCloseTo(90, 1);
    expect((await getShownSnapshot()).target.reading?.figures[1]).toBe(`0${Math.round(targetMagneticBearingDeg!)}° M`);
  });
});

describe('the Live Activity', () => {
  it('holds no name or figure until the lock screen is allowed', async () => {
    const { getShownSnapshot } = await startGuidance();
    expect((await getShownSnapshot()).activity).toMatchObject({ title: 'Guidance', reading: null });
  });

  it('has range and bearing once the lock screen is allowed', async () => {
    const { getShownSnapshot } = await startGuidance({ settings: { isLockScreenAllowed: true } });
    expect((await getShownSnapshot()).activity?.reading?.figures).toEqual(['250 m', '090° T']);
  });

  it('has distance and time during a recording', async () => {
    const { services, stores } = await startGlance({ settings: { isLockScreenAllowed: true } });
    await stores.tracks.getState().startRecording('Walk');
    await stores.background.getState().synchronize();
    await walkInBackground(services, [{ bearingDeg: 90, distanceM: 200 }]);

    expect(stores.glance.getState().getSnapshot().activity?.reading?.figures).toEqual([
      expect.stringMatching(/^(19|20)\d m$/),
      expect.stringMatching(/^\d min$/),
    ]);
  });

  it('ends on arrival', async () => {
    const { services, surface } = await startGuidance();
    await walkInBackground(services, [{ bearingDeg: 90, distanceM: 250 }]);

    expect(surface.snapshots.at(-1)).toMatchObject({ activity: null, target: { message: 'Arrived' } });
  });
});

describe('throttling', () => {
  it('publishes once per interval during background guidance', async () => {
    const { services, surface } = await startGuidance();
    services.appState.setInForeground(false);
    await walkInBackground(services, [{ restS: 1 }]);
    surface.snapshots.length = 0;
    await walkInBackground(services, [{ restS: 60 }]);

    expect(surface.snapshots).toHaveLength(60_000 / INTERVAL_MS);
  });

  it('publishes a change of night mode at once', async () => {
    const { getShownSnapshot, stores } = await startGuidance();
    await stores.settings.getState().update({ nightMode: 'red' });

    expect((await getShownSnapshot()).nightMode).toBe('red');
  });

  it('publishes the latest fix when the app leaves the screen', async () => {
    const { getShownSnapshot, receiveFix, services } = await startGlance();
    await receiveFix();
    services.clock.advanceMs(2_000);
    await receiveFix();
    services.appState.setInForeground(false);

    expect((await getShownSnapshot()).grid.reading?.fixTimeMs).toBe(services.clock.getNowMs());
  });

  it('updates the other surfaces when one fails', async () => {
    const failingSurface = {
      ...createFakeSurface(0),
      show: () => Promise.reject(new Error('Live Activities are off.')),
    };
    const surface = createFakeSurface(0);
    const { receiveFix } = await startGlance({
      services: { glance: createFakeGlance({ surfaces: [failingSurface, surface] }) },
    });
    await receiveFix();

    expect(surface.snapshots.at(-1)?.grid.title).toBe('30U VC');
  });
});
