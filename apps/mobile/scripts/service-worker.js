/* global BUILD */
// Keeps the app's own files, so that it opens with no network. `BUILD` is put in front of this file
// by build-web.mjs. Nothing from the API is ever kept here.

const PREFIX = 'app-files-';
const CACHE = PREFIX + BUILD.id;
const SERVER_PAGES = /^\/(api|console|metrics|\.well-known)(\/|$)/;

const PDF_WORKER = '/vendor/pdf.worker.min.mjs';
/** What a state's own ID card needs to open offline, a scanned one included. */
const PDF_VIEWER = [
  PDF_WORKER,
  ...BUILD.onFirstUse.filter((path) => /\/pdf-reader-|\/pdfjs\/.*(\.wasm|Dingbats)/.test(path)),
];

self.addEventListener('install', (event) => {
  event.waitUntil(install());
  self.skipWaiting();
});

self.addEventListener('message', (event) => {
  if (event.data === 'claim') event.waitUntil(self.clients.claim());
  if (event.data === 'keep-pdf-viewer') event.waitUntil(Promise.all(PDF_VIEWER.map(keptOrFetched)));
});

self.addEventListener('activate', (event) => {
  event.waitUntil(dropOlderBuilds().then(() => self.clients.claim()));
});

self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (event.request.method !== 'GET' || origin !== self.location.origin) return;

  if (BUILD.atInstall.includes(pathname) || BUILD.onFirstUse.includes(pathname)) {
    event.respondWith(keptOrFetched(pathname));
  } else if (pathname.startsWith('/_expo/')) {
    event.respondWith(caches.match(pathname).then((kept) => kept ?? fetch(event.request)));
  } else if (event.request.mode === 'navigate' && !SERVER_PAGES.test(pathname)) {
    event.respondWith(keptOrFetched('/'));
  }
});

/** A saved card may depend on the PDF viewer, so a new build has it if the last one did. */
async function install() {
  const hadViewer = await caches.match(PDF_WORKER, { ignoreVary: true });
  const cache = await caches.open(CACHE);
  await cache.addAll(['/', ...BUILD.atInstall, ...(hadViewer ? PDF_VIEWER : [])]);
}

/** Spares the build before this one, which an open tab may still be running. */
async function dropOlderBuilds() {
  const names = await caches.keys();
  const older = names.filter((name) => name.startsWith(PREFIX) && name !== CACHE);
  await Promise.all(older.slice(0, -1).map((name) => caches.delete(name)));
}

async function keptOrFetched(path) {
  const cache = await caches.open(CACHE);
  const kept = await cache.match(path, { ignoreVary: true });
  if (kept) return kept;
  const response = await fetch(path);
  if (response.ok) await cache.put(path, response.clone());
  return response;
}
