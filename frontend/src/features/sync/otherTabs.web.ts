/** A tab that sends its outbox changes a thousand keys at once, each with an event of its own. */
const SETTLE_MS = 100;

export function watchOtherTabs(prefix: string, onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const changed = (): void => {
    clearTimeout(timer);
    timer = setTimeout(onChange, SETTLE_MS);
  };
  const watching = new AbortController();
  window.addEventListener('storage', ({ key }) => key?.startsWith(prefix) && changed(), watching);
  // A page brought back from the browser's history has missed the events.
  window.addEventListener('pageshow', ({ persisted }) => persisted && changed(), watching);
  return () => {
    watching.abort();
    clearTimeout(timer);
  };
}
