import { computeDestination } from '../../src/lib/geodesy';
import { createCoordinatePlan, createRoutePlan } from '../../src/lib/guidance/plans';
import { createFakeBackgroundLocation } from '../fakes/backgroundLocation';
import { createFakeLocation } from '../fakes/location';
import { walkInBackground } from '../support/backgroundWalk';
import { WALK_START } from '../support/simulatedWalk';
import { type RuntimeOptions, startRuntime } from '../support/startRuntime';

const PLAN = createCoordinatePlan({
  name: 'CP 1',
  position: computeDestination(WALK_START, 90, 250),
  precisionDigits: 3,
});
const WALK_TO_TARGET = [{ bearingDeg: 90, distanceM: 250 }];

async function startIdle({ services, settings }: RuntimeOptions = {}) {
  const runtime = await startRuntime({ services, settings: { northReference: 'true', ...settings } });
  const { synchronize } = runtime.stores.background.getState();
  await synchronize();
  return { ...runtime, synchronize };
}

async function startGuidance(options?: RuntimeOptions) {
  const runtime = await startIdle(options);
  await runtime.stores.guidance.getState().start(PLAN);
  await runtime.synchronize();
  await walkInBackground(runtime.services, [{ restS: 3 }]);
  return runtime;
}

describe('the background task', () => {
  it('is stopped at launch when an earlier process left it running', async () => {
    const { services } = await startIdle({
      services: { backgroundLocation: createFakeBackgroundLocation({ isRunning: true }) },
    });
    expect(services.backgroundLocation.isRunning()).toBe(false);
  });

  it('runs during guidance and stops on arrival', async () => {
    const { services } = await startGuidance();
    expect(services.backgroundLocation.isRunning()).toBe(true);
    await walkInBackground(services, WALK_TO_TARGET);
    expect(services.backgroundLocation.isRunning()).toBe(false);
  });

  it('stops while a recording is paused', async () => {
    const { services, stores, synchronize } = await startIdle();
    await stores.tracks.getState().startRecording('Ridge');
    await stores.tracks.getState().pauseRecording();
    await synchronize();
    expect(services.backgroundLocation.isRunning()).toBe(false);
  });

  it('goes on for a recording after guidance stops', async () => {
    const { services, stores } = await startGuidance();
    await stores.tracks.getState().startRecording('Ridge');
    await services.notifications.pressAction('stopGuidance');
    expect(services.backgroundLocation.isRunning()).toBe(true);
  });

  it('keeps running while location is switched off', async () => {
    const { services, stores, synchronize } = await startGuidance();
    services.location.setAccess('servicesOff');
    await stores.location.getState().refreshAccess();
    await synchronize();
    expect(services.backgroundLocation.isRunning()).toBe(true);
  });

  it('is not started without location permission', async () => {
    const { services } = await startGuidance({ services: { location: createFakeLocation({ access: 'denied' }) } });
    expect(services.backgroundLocation.start).not.toHaveBeenCalled();
  });

  it('falls back to the foreground receiver when the system refuses it', async () => {
    const backgroundLocation = createFakeBackgroundLocation({ canStart: false });
    const { services, stores, synchronize } = await startGuidance({ services: { backgroundLocation } });
    await synchronize();
    expect([stores.background.getState().status, services.location.getWatchCount()]).toEqual(['failed', 1]);
    await services.notifications.pressAction('stopGuidance');
    expect(services.location.getWatchCount()).toBe(0);
  });
});

describe('the ongoing notification', () => {
  it('shows the range, bearing and time', async () => {
    const { services } = await startGuidance();
    expect(services.notifications.getOngoing()).toMatchObject({ title: 'CP 1', body: '250 m · 090° T · 3 min' });
  });

  it('says how far the bearing holds on a shaped leg', async () => {
    const { services, stores, synchronize } = await startIdle();
    const bend = computeDestination(WALK_START, 0, 200);
    const points = [
      { name: 'Start', position: WALK_START },
      { name: 'CP 1', position: computeDestination(bend, 90, 300), shape: [bend] },
    ];
    await stores.guidance
      .getState()
      .start(createRoutePlan({ id: 'route', name: 'Path', speedProfile: 'foot', points }));
    await synchronize();
    await walkInBackground(services, [{ restS: 3 }]);
    expect(services.notifications.getOngoing()?.body).toBe('500 m · 000° T · Next bend in 200 m · 6 min');
  });

  it('shows the distance and time of a recording', async () => {
    const { services, stores, synchronize } = await startIdle();
    await stores.tracks.getState().startRecording('Ridge');
    await synchronize();
    await walkInBackground(services, [{ bearingDeg: 0, distanceM: 300, speedMps: 1 }]);
    expect(services.notifications.getOngoing()).toMatchObject({
      title: 'Recording',
      body: expect.stringMatching(/^2[89]\d m · 5 min$/),
    });
  });

  it('shows no range from a stale fix', async () => {
    const { services, synchronize } = await startGuidance();
    services.clock.advanceMs(11_000);
    await synchronize();
    expect(services.notifications.getOngoing()?.body).toBe('Waiting for GPS');
  });

  it('stays off the lock screen until the user allows it', async () => {
    const { services, stores, synchronize } = await startGuidance();
    expect(services.notifications.getOngoing()?.isVisibleOnLockScreen).toBe(false);
    await stores.settings.getState().update({ isLockScreenAllowed: true });
    await synchronize();
    expect(services.notifications.getOngoing()?.isVisibleOnLockScreen).toBe(true);
  });

  it('saves a waypoint on Mark', async () => {
    const { services, stores } = await startGuidance();
    await services.notifications.pressAction('mark');
    expect(stores.waypoints.getState().waypoints).toMatchObject([{ name: 'WP 001', position: WALK_START }]);
    expect(services.notifications.alerts).toMatchObject([{ title: 'WP 001 saved' }]);
  });

  it('refuses to mark a stale position', async () => {
    const { services, stores } = await startGuidance();
    services.clock.advanceMs(11_000);
    await services.notifications.pressAction('mark');
    expect(stores.waypoints.getState().waypoints).toEqual([]);
    expect(services.notifications.alerts).toMatchObject([{ title: 'Not marked: no current position' }]);
  });

  it('saves the track and disappears on Stop', async () => {
    const { services, stores, synchronize } = await startIdle();
    await stores.tracks.getState().startRecording('Ridge');
    await synchronize();
    await walkInBackground(services, [{ restS: 10 }]);
    await services.notifications.pressAction('stopRecording');
    expect(stores.tracks.getState().tracks).toMatchObject([{ name: 'Ridge' }]);
    expect(services.notifications.getOngoing()).toBeNull();
  });
});

describe('announcements', () => {
  it('alerts by touch in the foreground', async () => {
    const { services } = await startGuidance();
    await walkInBackground(services, WALK_TO_TARGET);
    expect(services.haptics.playAlert).toHaveBeenCalledTimes(1);
  });

  it('alerts by a notification without position or range in the background', async () => {
    const { services } = await startGuidance();
    services.appState.setInForeground(false);
    await walkInBackground(services, WALK_TO_TARGET);
    expect(services.notifications.alerts).toMatchObject([{ title: 'Arrived at CP 1', body: '' }]);
  });

  it('is silent by default', async () => {
    const { services } = await startGuidance();
    await walkInBackground(services, WALK_TO_TARGET);
    expect(services.speech.spokenTexts).toEqual([]);
  });

  it('speaks the target at its own precision, the milestones and the arrival', async () => {
    const { services } = await startGuidance({ settings: { isVoiceEnabled: true } });
    await walkInBackground(services, WALK_TO_TARGET);
    expect(services.speech.spokenTexts).toEqual([
      'Heading for CP 1. Grid three zero Uniform, Victor Charlie, seven zero one, four eight two. 250 metres, bearing zero nine zero degrees true.',
      expect.stringMatching(/^(199|200) metres, bearing zero nine zero degrees true\.$/),
      expect.stringMatching(/^(99|100) metres/),
      expect.stringMatching(/^(49|50) metres/),
      'Arrived at CP 1.',
    ]);
  });
});
