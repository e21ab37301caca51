// Serves the files of standIns/fileStorage.ts by URL, so that <Image> and maplibre-gl can load them.
const FILES_URL = new URL('files/', self.location).href;

function waitForRequest(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

let databasePromise;

async function readFile(url) {
  databasePromise ??= waitForRequest(indexedDB.open('romer-preview'));
  const store = (await databasePromise).transaction('files').objectStore('files');
  const bytes = await waitForRequest(store.get(decodeURIComponent(new URL(url).pathname)));
  return new Response(bytes, { status: bytes ? 200 : 404, headers: { 'Cache-Control': 'no-store' } });
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
// A forced reload bypasses the worker, so the page asks to be claimed again.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  if (event.request.url.startsWith(FILES_URL)) event.respondWith(readFile(event.request.url));
});
