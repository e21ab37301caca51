import { createStore, type StoreApi } from 'zustand/vanilla';

import { readReckoning, writeLegPaces, writeReckoning } from '../db/reckoningRepository';
import { addPaces, type Reckoning } from '../lib/deadReckoning/reckoning';
import type { StoreDependencies } from './dependencies';
import { createTaskQueue } from '../lib/concurrency/taskQueue';

export type ReckoningState = {
  reckoning: Reckoning | null;
  load: () => Promise<void>;
  /** Null clears the reckoning. */
  replaceReckoning: (reckoning: Reckoning | null) => Promise<void>;
  /** Does nothing if there is no reckoning. */
  updateReckoning: (change: (reckoning: Reckoning) => Reckoning) => Promise<void>;
  /** Changes the tally of the last leg. Does nothing if there is no leg. */
  tallyPaces: (paceChange: number) => Promise<void>;
};

export type ReckoningStore = StoreApi<ReckoningState>;

export function createReckoningStore({ database }: Pick<StoreDependencies, 'database'>): ReckoningStore {
  // Taps can come faster than writes, and each must see the result of the one before it.
  const enqueue = createTaskQueue();

  return createStore<ReckoningState>((set, get) => {
    async function saveReckoning(reckoning: Reckoning | null): Promise<void> {
      await database.runTransaction((transaction) => writeReckoning(transaction, reckoning));
      set({ reckoning });
    }

    return {
      reckoning: null,

      load: () => enqueue(async () => set({ reckoning: await readReckoning(database) })),

      replaceReckoning: (reckoning) => enqueue(() => saveReckoning(reckoning)),

      updateReckoning: (change) =>
        enqueue(async () => {
          const { reckoning } = get();
          if (reckoning) await saveReckoning(change(reckoning));
        }),

      tallyPaces: (paceChange) =>
        enqueue(async () => {
          const current = get().reckoning;
          if (!current?.legs.length) return;
          const reckoning = addPaces(current, paceChange);
          const legIndex = reckoning.legs.length - 1;
          await writeLegPaces(database, legIndex, reckoning.legs[legIndex].paces);
          set({ reckoning });
        }),
    };
  });
}
