import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FilesService } from '../services/files';

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function writeAtomically(uri: string, content: Uint8Array | string): Promise<void> {
  const temporaryFile = new File(`${uri}.partial`);
  createParentDirectory(temporaryFile);
  try {
    temporaryFile.write(content);
    // Android ignores the byte count of its single write call, which is short when the disk fills up.
    if (typeof content !== 'string' && temporaryFile.size !== content.length) {
      throw new Error(`Wrote ${temporaryFile.size} of ${content.length} bytes to ${uri}`);
    }
    temporaryFile.moveSync(new File(uri), { overwrite: true });
  } catch (error) {
    deleteIfPresent(new File(`${uri}.partial`));
    throw error;
  }
}

async function readRange(uri: string, offset: number, length: number): Promise<Uint8Array> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** On a full iOS disk, `File.write` with `append` raises an Objective-C exception, whereas a handle throws an error. */
async function appendText(uri: string, text: string): Promise<void> {
  const handle = new File(uri).open(FileMode.Append);
  try {
    handle.writeBytes(new TextEncoder().encode(text));
  } finally {
    handle.close();
  }
}

export function createFilesService(): FilesService {
  return {
    getDataUri: (relativePath) => Paths.join(Paths.document, relativePath),
    getCacheUri: (relativePath) => Paths.join(Paths.cache, relativePath),
    getSizeBytes: async (uri) => {
      const file = new File(uri);
      return file.exists ? file.size : null;
    },
    readBytes: (uri) => new File(uri).bytes(),
    readRange,
    append: appendText,
    write: writeAtomically,
    copy: async (sourceUri, destinationUri) => {
      const destination = new File(destinationUri);
      createParentDirectory(destination);
      await new File(sourceUri).copy(destination, { overwrite: true });
    },
    deleteFile: async (uri) => deleteIfPresent(new File(uri)),
    deleteDirectory: async (uri) => deleteIfPresent(new Directory(uri)),
    listFileNames: async (directoryUri) => {
      const directory = new Directory(directoryUri);
      const entries = directory.exists ? directory.list() : [];
      return entries.filter((entry) => entry instanceof File).map((file) => file.name);
    },
    getFreeSpaceBytes: async () => Paths.availableDiskSpace,
  };
}
