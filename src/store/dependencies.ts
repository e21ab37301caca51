import type { i18n } from 'i18next';

import type { Database } from '../db/database';
import type { Services } from '../services';

/** What a store factory can pick from, besides other stores. */
export type StoreDependencies = Services & { database: Database; i18n: i18n };
