import { createStore, type StoreApi } from 'zustand/vanilla';

import { BACKUP_EXTENSION } from '../lib/backup/format';
import type { TaskOptions } from '../lib/interchange/runTask';
import { inspectBackup, restoreBackup, type BackupSummary } from './backup/restoreBackup';
import { writeBackup, type BackupDependencies } from './backup/writeBackup';
import type { StoreDependencies } from './dependencies';
import { shareNewFile } from './shareNewFile';

export type BackupState = {
  shareBackup: (options?: TaskOptions) => Promise<void>;
  /** Changes nothing. Rejects when the file cannot be restored. */
  inspectBackup: (uri: string, options?: TaskOptions) => Promise<BackupSummary>;
  /** Replaces every record and setting, or nothing when it rejects. Call `loadStores` afterwards. */
  restoreBackup: (uri: string, options?: TaskOptions) => Promise<void>;
};

export type BackupStore = StoreApi<BackupState>;

export function createBackupStore(dependencies: BackupDependencies & Pick<StoreDependencies, 'share'>): BackupStore {
  return createStore<BackupState>(() => ({
    shareBackup(options = {}) {
      const date = new Date(dependencies.clock.getNowMs()).toISOString().slice(0, 10);
      return shareNewFile(dependencies, {
        name: `Romer-${date}.${BACKUP_EXTENSION}`,
        mimeType: 'application/octet-stream',
        write: (uri) => writeBackup(dependencies, uri, options),
      });
    },
    inspectBackup: (uri, options = {}) => inspectBackup(dependencies, uri, options),
    restoreBackup: (uri, options = {}) => restoreBackup(dependencies, uri, options),
  }));
}
