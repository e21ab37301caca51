import { toBase64 } from '@exodus/bytes/base64.js';

import { prepareSnapshot, readBackupTables, readTableRecords, runWithoutCommit } from '../../db/backupTables';
import { MIGRATIONS } from '../../db/migrations';
import { readPhotos } from '../../db/photoRepository';
import { formatHeader, formatRecord, type BackupRecord } from '../../lib/backup/format';
import { yieldToEventLoop, type TaskOptions } from '../../lib/interchange/runTask';
import type { StoreDependencies } from '../dependencies';

export type BackupDependencies = Pick<StoreDependencies, 'clock' | 'database' | 'files' | 'system'>;

/** For the progress fraction: writing one photo takes about as long as writing this many rows. */
const ROWS_PER_PHOTO = 5000;

/** Appends record by record, so that memory use does not grow with the number of photos. */
export async function writeBackup(
  { clock, database, files, system }: BackupDependencies,
  uri: string,
  { signal, onProgress }: TaskOptions,
): Promise<void> {
  const createdAt = Math.round(clock.getNowMs());
  let recordCount = 0;
  let totalWork = 0;
  let completedWork = 0;

  async function appendRecord(record: BackupRecord): Promise<void> {
    await files.append(uri, formatRecord(record));
    recordCount++;
    completedWork += record.type === 'rows' ? record.rows.length : ROWS_PER_PHOTO;
    onProgress?.(Math.min(1, completedWork / totalWork));
    await yieldToEventLoop(signal);
  }

  await files.write(uri, formatHeader({ schemaVersion: MIGRATIONS.length, appVersion: system.appVersion, createdAt }));
  const photos = await runWithoutCommit(database, async (transaction) => {
    await prepareSnapshot(transaction, createdAt);
    const tables = await readBackupTables(transaction);
    const photos = await readPhotos(transaction);
    totalWork = tables.reduce((work, { rowCount }) => work + rowCount, photos.length * ROWS_PER_PHOTO);
    for (const table of tables) await readTableRecords(transaction, table, appendRecord);
    return photos;
  });

  for (const { filePath } of photos) {
    const photoUri = files.getDataUri(filePath);
    // One lost photo must not block the backup of everything else.
    if ((await files.getSizeBytes(photoUri)) === null) continue;
    await appendRecord({ type: 'photo', filePath, base64: toBase64(await files.readBytes(photoUri)) });
  }
  await files.append(uri, formatRecord({ type: 'end', recordCount }));
}
