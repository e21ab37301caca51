import { computeDestination } from '../../src/lib/geodesy';
import { getLocationStatus } from '../../src/lib/location/locationStatus';
import { createLocationStore } from '../../src/store/locationStore';
import { createFakeAppState, createFakeClock } from '../fakes/device';
import { createFakeLocation, createFix, FAKE_POSITION } from '../fakes/location';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const moveNorth = (distanceM: number) => computeDestination(FAKE_POSITION, 0, distanceM);

async function startWatchedStore(options: Parameters<typeof createFakeLocation>[0] = {}) {
  const clock = createFakeClock();
  const appState = createFakeAppState();
  const location = createFakeLocation({ clock, ...options });
  const store = createLocationStore({ location, appState, clock });
  const stopWatching = store.getState().startWatching();
  await flushPromises();
  const getStatus = () => getLocationStatus(store.getState(), clock.getNowMs());
  return { clock, appState, location, store, stopWatching, getStatus };
}

describe('watching', () => {
  it('runs one receiver until the last user has stopped', async () => {
    const { store, location, stopWatching } = await startWatchedStore();
    const stopSecond = store.getState().startWatching();
    stopWatching();
    await flushPromises();
    expect(location.getWatchCount()).toBe(1);
    stopSecond();
    await flushPromises();
    expect(location.getWatchCount()).toBe(0);
  });

  it('stops the receiver in the background and restarts it in the foreground', async () => {
    const { appState, location } = await startWatchedStore();
    appState.setInForeground(false);
    expect(location.getWatchCount()).toBe(0);
    appState.setInForeground(true);
    await flushPromises();
    expect(location.getWatchCount()).toBe(1);
  });

  it('never asks for permission by itself', async () => {
    const { location } = await startWatchedStore({ access: 'notAsked' });
    expect(location.requestAccess).not.toHaveBeenCalled();
  });

  it('starts the receiver once permission is granted', async () => {
    const { store, getStatus } = await startWatchedStore({ access: 'notAsked' });
    await store.getState().requestAccess();
    expect(getStatus()).toBe('fresh');
  });

  it('notices when location is switched on while the app stays in the foreground', async () => {
    const { location, getStatus } = await startWatchedStore({ access: 'servicesOff' });
    location.setAccess('precise');
    await jest.advanceTimersByTimeAsync(3_000);
    expect(getStatus()).toBe('fresh');
  });

  it('restarts the receiver after an error', async () => {
    const { location } = await startWatchedStore();
    location.emitError();
    expect(location.getWatchCount()).toBe(0);
    await jest.advanceTimersByTimeAsync(3_000);
    expect(location.getWatchCount()).toBe(1);
  });

  it('does not present an approximate fix as precise after the permission changes', async () => {
    const { store, location, getStatus } = await startWatchedStore({ access: 'approximate', fix: null });
    store.getState().receiveFix(createFix({ accuracyM: 3_000 }));
    location.setAccess('precise');
    await store.getState().refreshAccess();
    expect(getStatus()).toBe('searching');
  });
});

describe('fixes', () => {
  it('takes a fix from a background task while the receiver is off', async () => {
    const { store, appState, clock } = await startWatchedStore();
    appState.setInForeground(false);
    clock.advanceMs(1_000);
    store.getState().receiveFix(createFix({ timeMs: clock.getNowMs(), accuracyM: 9 }));
    expect(store.getState().fix?.accuracyM).toBe(9);
  });

  it.each([
    ['a repeated', 0],
    ['an older', -1_000],
  ])('ignores %s fix', async (_name, offsetMs) => {
    const { store, clock } = await startWatchedStore();
    const { fix } = store.getState();
    store.getState().receiveFix(createFix({ timeMs: clock.getNowMs() + offsetMs }));
    expect(store.getState().fix).toBe(fix);
  });

  it('keeps following fixes after the clock is set back', async () => {
    const { store, location, clock } = await startWatchedStore();
    clock.advanceMs(-3_600_000);
    location.emitFix({ accuracyM: 9 });
    expect(store.getState().fix?.accuracyM).toBe(9);
  });

  it('treats a cached fix as stale', async () => {
    const { getStatus } = await startWatchedStore({ fix: { timeMs: createFakeClock().getNowMs() - 60_000 } });
    expect(getStatus()).toBe('stale');
  });

  it('treats live fixes as fresh when the device clock runs ahead of satellite time', async () => {
    const { location, clock, getStatus } = await startWatchedStore({ fix: null });
    location.emitFix({ timeMs: clock.getNowMs() - 60_000 });
    clock.advanceMs(1_000);
    location.emitFix({ timeMs: clock.getNowMs() - 60_000 });
    expect(getStatus()).toBe('fresh');
  });

  it('lets a fix go stale when the device clock runs behind satellite time', async () => {
    const { clock, getStatus } = await startWatchedStore({ fix: { timeMs: createFakeClock().getNowMs() + 60_000 } });
    clock.advanceMs(11_000);
    expect(getStatus()).toBe('stale');
  });

  it.each([
    [6, 60_000, false],
    [12, 1_000, false],
    [12, 5_000, true],
    [500, 1_000, true],
  ])('after %d m and %d ms, moves the reference position: %s', async (distanceM, elapsedMs, expected) => {
    const { store, location, clock } = await startWatchedStore();
    clock.advanceMs(elapsedMs);
    location.emitFix({ position: moveNorth(distanceM) });
    expect(store.getState().referencePosition !== FAKE_POSITION).toBe(expected);
  });
});
