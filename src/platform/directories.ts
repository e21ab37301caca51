import { Directory, File } from 'expo-file-system';

import { countUtf8Bytes } from '../lib/text/json';
import type { DirectoriesService } from '../services/directories';

/** Android's code, then that of iOS. */
const CANCELLATION_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

function isCancellation(error: unknown): boolean {
  return CANCELLATION_CODES.includes(String((error as { code?: string } | null)?.code));
}

export function createDirectoriesService(): DirectoriesService {
  return {
    async pickDirectory() {
      try {
        const { uri, name } = await Directory.pickDirectoryAsync();
        // Android's document id starts with the storage volume, as in "primary:Teams".
        return { uri, name: name.replace(/^primary:/, '') };
      } catch (error) {
        if (isCancellation(error)) return null;
        throw error;
      }
    },

    listFiles: async (directoryUri) =>
      new Directory(directoryUri)
        .list()
        .filter((entry) => entry instanceof File)
        .map(({ uri, name, type }) => ({ uri, name, mimeType: type || null })),

    createFile: async (directoryUri, name, mimeType) => new Directory(directoryUri).createFile(name, mimeType).uri,

    async overwriteFile(fileUri, text) {
      const file = new File(fileUri);
      // expo-file-system opens a content URI in mode "w", which not every Android provider truncates.
      file.write(text + ' '.repeat(Math.max(0, file.size - countUtf8Bytes(text))));
    },
  };
}
