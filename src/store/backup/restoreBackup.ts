import { fromBase64 } from '@exodus/bytes/base64.js';

import { clearTables, insertTableRecord, readBackupTables, runWithoutCommit } from '../../db/backupTables';
import type { SqlExecutor } from '../../db/database';
import { MIGRATIONS } from '../../db/migrations';
import { readPhotos } from '../../db/photoRepository';
import { readRecording } from '../../db/trackRepository';
import { validateRestoredData, type RecordCounts } from '../../db/validateRestoredData';
import { BackupError, parseHeader, parseRecord, type BackupHeader } from '../../lib/backup/format';
import { detectDocumentKind, SIGNATURE_SIZE_BYTES } from '../../lib/interchange/documentKind';
import type { TaskOptions } from '../../lib/interchange/runTask';
import { createLineReader } from './lineReader';
import type { BackupDependencies } from './writeBackup';

export type BackupSummary = BackupHeader & { counts: RecordCounts };

type ReadLine = () => Promise<string | null>;
type StorePhoto = (filePath: string, bytes: Uint8Array) => Promise<void>;

function decodePhoto(base64: string): Uint8Array {
  try {
    return fromBase64(base64);
  } catch (error) {
    throw new BackupError('damaged', `A photo is not valid Base64: ${error}`);
  }
}

async function replaceTables(
  transaction: SqlExecutor,
  readLine: ReadLine,
  storePhoto?: StorePhoto,
): Promise<BackupSummary> {
  const header = parseHeader((await readLine()) ?? '', MIGRATIONS.length);
  const tables = await readBackupTables(transaction);
  await clearTables(transaction, tables);

  for (let recordCount = 0; ; recordCount++) {
    // A truncated file runs out of lines, and an empty line is not a valid record.
    const record = parseRecord((await readLine()) ?? '');
    if (record.type === 'rows') {
      await insertTableRecord(transaction, tables, record);
    } else if (record.type === 'photo') {
      const bytes = decodePhoto(record.base64);
      await storePhoto?.(record.filePath, bytes);
    } else if (record.recordCount === recordCount) {
      return { ...header, counts: await validateRestoredData(transaction) };
    } else {
      throw new BackupError('damaged', `Expected ${record.recordCount} records but read ${recordCount}.`);
    }
  }
}

/** Validates the whole file by restoring it in a transaction that is rolled back. */
export async function inspectBackup(
  { database, files }: BackupDependencies,
  uri: string,
  options: TaskOptions,
): Promise<BackupSummary> {
  if (detectDocumentKind(await files.readRange(uri, 0, SIGNATURE_SIZE_BYTES)) !== 'backup') {
    throw new BackupError('notBackup', `File ${uri} does not start with the backup signature.`);
  }
  const sizeBytes = (await files.getSizeBytes(uri)) ?? 0;
  if ((await files.getFreeSpaceBytes()) < sizeBytes)
    throw new BackupError('notEnoughSpace', `The restore needs ${sizeBytes} free bytes.`);
  const readLine = await createLineReader(files, uri, options);
  return runWithoutCommit(database, (transaction) => replaceTables(transaction, readLine));
}

/** Replaces all records in one transaction. Old photo files are deleted only after it commits. */
export async function restoreBackup(
  { database, files }: BackupDependencies,
  uri: string,
  options: TaskOptions,
): Promise<void> {
  const addedPaths: string[] = [];

  async function storePhoto(filePath: string, bytes: Uint8Array): Promise<void> {
    // A photo file is named by its id and never edited, so an existing file is the same photo.
    if ((await files.getSizeBytes(files.getDataUri(filePath))) !== null) return;
    addedPaths.push(filePath);
    await files.write(files.getDataUri(filePath), bytes);
  }

  async function deleteFiles(filePaths: readonly string[]): Promise<void> {
    await Promise.allSettled(filePaths.map((filePath) => files.deleteFile(files.getDataUri(filePath))));
  }

  const readLine = await createLineReader(files, uri, options);
  try {
    const unusedPaths = await database.runTransaction(async (transaction) => {
      if (await readRecording(transaction)) throw new BackupError('recordingActive', 'A track is being recorded.');
      const previousPhotos = await readPhotos(transaction);
      await replaceTables(transaction, readLine, storePhoto);
      const usedPaths = new Set((await readPhotos(transaction)).map(({ filePath }) => filePath));
      return [...previousPhotos.map(({ filePath }) => filePath), ...addedPaths].filter((path) => !usedPaths.has(path));
    });
    await deleteFiles(unusedPaths);
  } catch (error) {
    await deleteFiles(addedPaths);
    throw error;
  }
}
