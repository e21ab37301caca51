import { Unzip, UnzipInflate } from 'fflate';

import { assertFileSize, ImportError } from './importError';
import type { SlicedTask } from './runTask';

/** DEFLATE expands at most 1,032 times, so one chunk overshoots the size limit by 4 MB or less. */
const CHUNK_SIZE_BYTES = 4096;

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Returns the KML files of a KMZ archive. The limit applies to the inflated bytes, whatever the headers declare. */
export function* unzipKml(archive: Uint8Array): SlicedTask<Uint8Array[]> {
  const files: Uint8Array[] = [];
  let startedFileCount = 0;
  let sizeBytes = 0;

  const unzip = new Unzip((entry) => {
    if (!/\.kml$/i.test(entry.name) || entry.name.startsWith('__MACOSX/')) return;
    const chunks: Uint8Array[] = [];
    startedFileCount++;
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      sizeBytes += chunk.length;
      chunks.push(chunk);
      if (isFinal) files.push(concatenateChunks(chunks));
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  for (let start = 0; start < archive.length; start += CHUNK_SIZE_BYTES) {
    const end = start + CHUNK_SIZE_BYTES;
    try {
      unzip.push(archive.subarray(start, end), end >= archive.length);
    } catch {
      throw new ImportError('malformedArchive');
    }
    assertFileSize(sizeBytes);
    yield;
  }
  if (files.length < startedFileCount) throw new ImportError('malformedArchive');
  if (files.length === 0) throw new ImportError('unsupportedFormat');
  return files;
}
