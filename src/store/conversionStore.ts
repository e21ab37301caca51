import { createStore, type StoreApi } from 'zustand/vanilla';

import { deleteRecentConversions, readRecentConversions, writeRecentConversion } from '../db/conversionRepository';
import type { RecentConversion } from '../lib/conversion/recentConversion';
import type { StoreDependencies } from './dependencies';

export type ConversionState = {
  /** Newest first. */
  recentConversions: RecentConversion[];
  load: () => Promise<void>;
  addConversion: (conversion: RecentConversion) => Promise<void>;
  clearConversions: () => Promise<void>;
};

export type ConversionStore = StoreApi<ConversionState>;

export function createConversionStore({ database }: Pick<StoreDependencies, 'database'>): ConversionStore {
  return createStore<ConversionState>((set, get) => ({
    recentConversions: [],
    load: async () => set({ recentConversions: await readRecentConversions(database) }),
    addConversion: async (conversion) => {
      await database.runTransaction((transaction) => writeRecentConversion(transaction, conversion));
      await get().load();
    },
    clearConversions: async () => {
      await deleteRecentConversions(database);
      set({ recentConversions: [] });
    },
  }));
}
