import { createStore, type StoreApi } from 'zustand/vanilla';

import { readSettings, writeSettings } from '../db/settingsRepository';
import { DEFAULT_SETTINGS, type Settings } from '../lib/settings';
import type { StoreDependencies } from './dependencies';

export type SettingsState = {
  settings: Settings;
  load: () => Promise<void>;
  update: (changes: Partial<Settings>) => Promise<void>;
};

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore({ database }: Pick<StoreDependencies, 'database'>): SettingsStore {
  return createStore<SettingsState>((set) => ({
    settings: DEFAULT_SETTINGS,
    load: async () => set({ settings: await readSettings(database) }),
    update: async (changes) => {
      await database.runTransaction((transaction) => writeSettings(transaction, changes));
      set(({ settings }) => ({ settings: { ...settings, ...changes } }));
    },
  }));
}
