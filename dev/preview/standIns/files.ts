import type { FilesService } from '../../../src/services/files';
import { simulator } from '../simulator/simulator';
import { FILES_ROOT_URI, type FileStorage } from './fileStorage';

const FREE_SPACE_BYTES = 8e9;

/** File URIs are http URLs that a service worker answers. `blob:` and `data:` URLs can be read and copied too. */
export function createPreviewFiles(storage: FileStorage): FilesService {
  async function findBytes(uri: string): Promise<Uint8Array | undefined> {
    if (uri.startsWith(FILES_ROOT_URI)) return storage.read(uri);
    const response = await fetch(uri);
    return response.ok ? new Uint8Array(await response.arrayBuffer()) : undefined;
  }

  async function readBytes(uri: string): Promise<Uint8Array> {
    const bytes = await findBytes(uri);
    if (!bytes) throw new Error(`File ${uri} does not exist.`);
    return bytes;
  }

  async function write(uri: string, content: Uint8Array | string): Promise<void> {
    if (simulator.getState().isStorageFull) throw new Error(`Cannot write ${uri}: no space left on device.`);
    await storage.write(uri, typeof content === 'string' ? new TextEncoder().encode(content) : content);
  }

  return {
    getDataUri: (relativePath) => `${FILES_ROOT_URI}data/${encodePath(relativePath)}`,
    getCacheUri: (relativePath) => `${FILES_ROOT_URI}cache/${encodePath(relativePath)}`,
    getSizeBytes: async (uri) => (await findBytes(uri))?.length ?? null,
    readBytes,
    readRange: async (uri, offset, length) => (await readBytes(uri)).slice(offset, offset + length),
    append: async (uri, text) =>
      write(uri, new TextDecoder('utf-8', { ignoreBOM: true }).decode(await readBytes(uri)) + text),
    write,
    copy: async (sourceUri, destinationUri) => write(destinationUri, await readBytes(sourceUri)),
    deleteFile: storage.deleteFile,
    deleteDirectory: storage.deleteDirectory,
    listFileNames: async (uri) => (await storage.listRelativePaths(uri)).filter((path) => !path.includes('/')),
    getFreeSpaceBytes: async () => (simulator.getState().isStorageFull ? 0 : FREE_SPACE_BYTES),
  };
}

function encodePath(relativePath: string): string {
  return relativePath.split('/').map(encodeURIComponent).join('/');
}
