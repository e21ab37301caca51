import type { i18n } from 'i18next';

import { createDatabase, type Database } from '../db/database';
import { createI18n } from '../i18n/createI18n';
import { resolveLanguage } from '../lib/settings';
import type { Services } from '../services';
import { createStores, loadStores, type Stores } from '../store/createStores';
import { connectBackgroundEvents } from './backgroundEvents';

/** The part of the app that runs without React, shared by the screens and the background tasks. */
export type Runtime = {
  services: Services;
  database: Database;
  i18n: i18n;
  stores: Stores;
  /** Loads the stored data once. After a rejection, the next call tries again. */
  start: () => Promise<void>;
};

const runtimesByServices = new WeakMap<Services, Runtime>();

function followLanguageSetting({ services, stores, i18n }: Runtime): void {
  function applyLanguage(): void {
    const language = resolveLanguage(stores.settings.getState().settings.language, services.locale.getLanguageTags());
    if (language !== i18n.language) void i18n.changeLanguage(language);
  }
  applyLanguage();
  stores.settings.subscribe(applyLanguage);
  // Android keeps the app running when the system language changes.
  services.appState.subscribe(applyLanguage);
}

function createRuntime(services: Services): Runtime {
  const database = createDatabase(services.databaseFile);
  const i18n = createI18n();
  const stores = createStores({ ...services, database, i18n });
  let startup: Promise<void> | undefined;

  async function runStartup(): Promise<void> {
    try {
      await loadStores(stores);
    } catch (error) {
      startup = undefined;
      throw error;
    }
  }

  const runtime = { services, database, i18n, stores, start: () => (startup ??= runStartup()) };
  followLanguageSetting(runtime);
  connectBackgroundEvents(runtime);
  return runtime;
}

/** Returns the one runtime of `services`, so that all callers use the same stores and database connection. */
export function getRuntime(services: Services): Runtime {
  const runtime = runtimesByServices.get(services) ?? createRuntime(services);
  runtimesByServices.set(services, runtime);
  return runtime;
}
