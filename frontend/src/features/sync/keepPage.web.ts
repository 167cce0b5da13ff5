/** Browsers allow a service worker over HTTPS and on localhost. Elsewhere the page needs the server to load. */
export function keepPage(): void {
  if (!('serviceWorker' in navigator)) return;
  const keep = async (): Promise<void> => {
    await navigator.serviceWorker.register('/app/service-worker.js');
    const { active } = await navigator.serviceWorker.ready;
    // What loaded before the worker ran, such as the fonts, never passed through it.
    new PerformanceObserver((loaded) => {
      const files = loaded.getEntries().filter(({ name }) => name.startsWith(`${location.origin}/app/`));
      if (files.length) active?.postMessage(files.map(({ name }) => name));
    }).observe({ type: 'resource', buffered: true });
  };
  keep().catch(() => undefined);
}
