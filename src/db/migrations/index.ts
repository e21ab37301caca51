import { MIGRATION_001 } from './001';

/** Append only: a released migration never changes. */
export const MIGRATIONS: readonly string[] = [MIGRATION_001];
