import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { BackupError } from '../../lib/backup/format';
import { yieldToEventLoop, type TaskOptions } from '../../lib/interchange/runTask';
import type { FilesService } from '../../services/files';

const CHUNK_SIZE_BYTES = 256 * 1024;
/** Far above the longest line of a backup, which is one photo. */
const MAX_LINE_LENGTH = 100_000_000;

/** Returns a function that resolves to the next line, or to null at the end. It holds one line in memory. */
export async function createLineReader(
  files: FilesService,
  uri: string,
  { signal, onProgress }: TaskOptions,
): Promise<() => Promise<string | null>> {
  const sizeBytes = (await files.getSizeBytes(uri)) ?? 0;
  const decoder = new TextDecoder();
  let offset = 0;
  let lines: string[] = [];
  let unfinishedLine = '';

  return async () => {
    while (lines.length === 0 && offset < sizeBytes) {
      await yieldToEventLoop(signal);
      const chunk = await files.readRange(uri, offset, CHUNK_SIZE_BYTES);
      offset += CHUNK_SIZE_BYTES;
      lines = decoder.decode(chunk, { stream: true }).split('\n');
      lines[0] = unfinishedLine + lines[0];
      unfinishedLine = lines.pop() ?? '';
      if (unfinishedLine.length > MAX_LINE_LENGTH)
        throw new BackupError('damaged', `A line exceeds ${MAX_LINE_LENGTH} characters.`);
      onProgress?.(Math.min(1, offset / sizeBytes));
    }
    return lines.shift() ?? null;
  };
}
