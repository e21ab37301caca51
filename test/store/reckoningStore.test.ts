import type { Reckoning } from '../../src/lib/deadReckoning/reckoning';
import { createReckoningStore } from '../../src/store/reckoningStore';
import { startRuntime } from '../support/startRuntime';

const RECKONING: Reckoning = {
  start: { name: "O'Neill's gate", position: { latitude: -33.9, longitude: 18.4 }, precisionDigits: 4 },
  legs: [
    { bearing: 800, north: 'grid', unit: 'mil', trueBearingDeg: 46.4, paces: 120, paceCountPer100m: 65 },
    { bearing: 10.5, north: 'magnetic', unit: 'deg', trueBearingDeg: 344.1, paces: 0, paceCountPer100m: 80 },
  ],
  target: { name: 'RV', position: { latitude: -33.8, longitude: 18.5 }, precisionDigits: 5 },
};

async function startReckoning() {
  const { stores, database, services } = await startRuntime();
  await stores.reckoning.getState().replaceReckoning(RECKONING);
  async function readAfterRestart() {
    const restartedStore = createReckoningStore({ database });
    await restartedStore.getState().load();
    return restartedStore.getState().reckoning;
  }
  return { store: stores.reckoning, services, readAfterRestart };
}

it('keeps the start, the legs and the destination across a restart', async () => {
  const { readAfterRestart } = await startReckoning();
  expect(await readAfterRestart()).toEqual(RECKONING);
});

it('stores every one of many simultaneous taps', async () => {
  const { store, readAfterRestart } = await startReckoning();
  await Promise.all(Array.from({ length: 30 }, () => store.getState().tallyPaces(1)));
  expect((await readAfterRestart())?.legs.map(({ paces }) => paces)).toEqual([120, 30]);
});

it('does not show a tap that could not be stored', async () => {
  const { store, services } = await startReckoning();
  services.databaseFile.setReadOnly(true);
  await expect(store.getState().tallyPaces(1)).rejects.toMatchObject({ message: expect.stringContaining('readonly') });
  expect(store.getState().reckoning).toEqual(RECKONING);
});

it('stays cleared after a restart', async () => {
  const { store, readAfterRestart } = await startReckoning();
  await store.getState().replaceReckoning(null);
  expect(await readAfterRestart()).toBeNull();
});
