// A backup is a JSON Lines file: a header, then table and photo records, then an end record.
import { z } from 'zod';

import { photoSchema } from '../waypoints';

const BACKUP_FORMAT = 'romer-backup';
const BACKUP_VERSION = 1;
export const BACKUP_EXTENSION = 'romer';
/** The text that every version of the format starts with. */
export const BACKUP_SIGNATURE = `{"format":"${BACKUP_FORMAT}"`;

/** The fields that every version keeps, so that an older app can name the version that it refuses. */
const versionsSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
  /** The number of database migrations that had run. */
  schemaVersion: z.int().positive(),
  appVersion: z.string().max(40),
});

const headerSchema = versionsSchema.extend({ createdAt: z.int().min(0).max(8e15) });

const recordSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('rows'),
    table: z.string(),
    columns: z.array(z.string()).min(1),
    rows: z.array(z.array(z.union([z.string(), z.number(), z.null()]))),
  }),
  z.object({ type: z.literal('photo'), filePath: photoSchema.shape.filePath, base64: z.string() }),
  z.object({ type: z.literal('end'), recordCount: z.int() }),
]);

export type BackupHeader = z.infer<typeof headerSchema>;
export type BackupRecord = z.infer<typeof recordSchema>;
export type RowsRecord = Extract<BackupRecord, { type: 'rows' }>;

export type BackupErrorCode = 'notBackup' | 'newerVersion' | 'damaged' | 'notEnoughSpace' | 'recordingActive';

export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    message: string,
    /** The version of the app that wrote a backup refused as `newerVersion`. */
    readonly appVersion?: string,
  ) {
    super(message);
  }
}

function parseLine<Value>(schema: z.ZodType<Value>, line: string): Value {
  try {
    return schema.parse(JSON.parse(line));
  } catch (error) {
    throw new BackupError('damaged', `Invalid backup line: ${error}`);
  }
}

export function parseHeader(line: string, supportedSchemaVersion: number): BackupHeader {
  const { version, schemaVersion, appVersion } = parseLine(versionsSchema, line);
  if (version > BACKUP_VERSION || schemaVersion > supportedSchemaVersion) {
    const message = `Backup version ${version} with schema version ${schemaVersion} is newer than this app supports.`;
    throw new BackupError('newerVersion', message, appVersion);
  }
  return parseLine(headerSchema, line);
}

export function parseRecord(line: string): BackupRecord {
  return parseLine(recordSchema, line);
}

export function formatHeader(fields: Omit<BackupHeader, 'format' | 'version'>): string {
  return `${JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...fields })}\n`;
}

export function formatRecord(record: BackupRecord): string {
  return `${JSON.stringify(record)}\n`;
}
