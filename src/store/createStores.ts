import type { StoreDependencies } from './dependencies';
import { createSettingsStore, type SettingsStore } from './settingsStore';

export type Stores = {
  settings: SettingsStore;
};

export function createStores(dependencies: StoreDependencies): Stores {
  const settings = createSettingsStore(dependencies);
  return {
    settings,
  };
}

/** Reads the stored records into the stores, in the order of their dependencies. */
export async function loadStores(stores: Stores): Promise<void> {
  await stores.settings.getState().load();
}
