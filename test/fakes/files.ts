import type { FilesService } from '../../src/services/files';

export function createFakeFiles({ freeSpaceBytes = 8e9 } = {}) {
  const contents = new Map<string, Uint8Array>();

  async function readBytes(uri: string) {
    const bytes = contents.get(uri);
    if (!bytes) throw new Error(`File ${uri} does not exist.`);
    return bytes;
  }

  function listRelativePaths(directoryUri: string) {
    const prefix = directoryUri.replace(/\/?$/, '/');
    return [...contents.keys()].filter((uri) => uri.startsWith(prefix)).map((uri) => uri.slice(prefix.length));
  }

  const service: FilesService = {
    getDataUri: (relativePath) => `file:///data/${relativePath}`,
    getCacheUri: (relativePath) => `file:///cache/${relativePath}`,
    getSizeBytes: async (uri) => contents.get(uri)?.length ?? null,
    readBytes,
    readRange: async (uri, offset, length) => (await readBytes(uri)).slice(offset, offset + length),
    append: async (uri, text) =>
      void contents.set(uri, Uint8Array.from(Buffer.concat([await readBytes(uri), Buffer.from(text)]))),
    write: async (uri, content) => {
      contents.set(uri, typeof content === 'string' ? new TextEncoder().encode(content) : content);
    },
    copy: async (sourceUri, destinationUri) => void contents.set(destinationUri, await readBytes(sourceUri)),
    deleteFile: async (uri) => void contents.delete(uri),
    deleteDirectory: async (uri) => {
      listRelativePaths(uri).forEach((path) => contents.delete(uri.replace(/\/?$/, '/') + path));
    },
    listFileNames: async (uri) => listRelativePaths(uri).filter((path) => !path.includes('/')),
    getFreeSpaceBytes: async () => freeSpaceBytes,
  };
  return { ...service, contents };
}
