// Keeps the web app's page and files, so that it starts with no network. Calls to the API pass it by.
const CACHE = 'aquafarm-app';
const PAGE = self.registration.scope;
/** A signal so weak that the page takes longer than this counts as none. */
const PAGE_WAIT_MS = 3000;

/** These have a hash in their name, so a kept one is never stale. */
const isBuiltFile = (url) => url.startsWith(`${PAGE}_expo/`) || url.startsWith(`${PAGE}assets/`);

async function keepFiles(urls) {
  const cache = await caches.open(CACHE);
  for (const url of urls.filter(isBuiltFile)) if (!(await cache.match(url))) await cache.add(url);
}

/** The page is kept after its scripts, so that an update cut short leaves the earlier release whole. */
async function keepPage(response) {
  const html = await response.clone().text();
  const named = [...html.matchAll(/(?:src|href)="([^"]+)"/g)].map(([, path]) => new URL(path, PAGE).href);
  // What names none of our scripts is a Wi-Fi sign-in page.
  if (!response.ok || !named.some(isBuiltFile)) return;
  await keepFiles(named);
  const cache = await caches.open(CACHE);
  await cache.put(PAGE, response);
  for (const { url } of await cache.keys()) {
    if (url.startsWith(`${PAGE}_expo/`) && !named.includes(url)) await cache.delete(url);
  }
}

async function page(event) {
  const fresh = fetch(event.request);
  event.waitUntil(fresh.then((response) => keepPage(response.clone())).catch(() => undefined));
  const kept = await caches.match(PAGE);
  if (!kept) return fresh;
  const late = new Promise((resolve) => setTimeout(resolve, PAGE_WAIT_MS));
  const response = await Promise.race([fresh, late]).catch(() => undefined);
  return response && response.status < 500 ? response : kept;
}

self.addEventListener('install', (event) =>
  event.waitUntil(
    fetch(PAGE)
      .then(keepPage)
      .then(() => self.skipWaiting()),
  ),
);
self.addEventListener('message', (event) => event.waitUntil(keepFiles(event.data)));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.mode === 'navigate') event.respondWith(page(event));
  else if (isBuiltFile(request.url))
    event.respondWith(caches.match(request.url).then((kept) => kept ?? fetch(request)));
});
