/** File contents in IndexedDB, keyed by the decoded path of their URL. public/fileWorker.js reads the same store. */
export type FileStorage = {
  read: (uri: string) => Promise<Uint8Array | undefined>;
  write: (uri: string, bytes: Uint8Array) => Promise<void>;
  deleteFile: (uri: string) => Promise<void>;
  deleteDirectory: (uri: string) => Promise<void>;
  /** Lists the files at any depth, relative to `directoryUri`. */
  listRelativePaths: (directoryUri: string) => Promise<string[]>;
};

export const FILES_ROOT_URI = `${location.origin}/preview/files/`;

const DATABASE_NAME = 'romer-preview';
const STORE_NAME = 'files';

function getKey(uri: string): string {
  return decodeURIComponent(new URL(uri).pathname);
}

function getDirectoryRange(directoryUri: string): IDBKeyRange {
  const prefix = getKey(directoryUri).replace(/\/?$/, '/');
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function startFileWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  if (!serviceWorker) throw new Error(`Open the preview on localhost: ${location.origin} cannot run a service worker.`);
  if (serviceWorker.controller) return;
  const claimed = new Promise((resolve) => serviceWorker.addEventListener('controllerchange', resolve));
  const registration = await serviceWorker.register('/preview/fileWorker.js');
  registration.active?.postMessage('claim');
  await claimed;
}

export async function openFileStorage(): Promise<FileStorage> {
  const database = await openDatabase();
  await startFileWorker();

  function runRequest<Result>(
    mode: IDBTransactionMode,
    createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      const transaction = database.transaction(STORE_NAME, mode);
      const request = createRequest(transaction.objectStore(STORE_NAME));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    read: (uri) => runRequest('readonly', (store) => store.get(getKey(uri))),
    // IndexedDB stores the whole buffer behind a view, so the view is copied first.
    write: async (uri, bytes) => void (await runRequest('readwrite', (store) => store.put(bytes.slice(), getKey(uri)))),
    deleteFile: (uri) => runRequest('readwrite', (store) => store.delete(getKey(uri))),
    deleteDirectory: (uri) => runRequest('readwrite', (store) => store.delete(getDirectoryRange(uri))),
    listRelativePaths: async (directoryUri) => {
      const range = getDirectoryRange(directoryUri);
      const keys = await runRequest('readonly', (store) => store.getAllKeys(range));
      return keys.map((key) => String(key).slice(range.lower.length));
    },
  };
}
