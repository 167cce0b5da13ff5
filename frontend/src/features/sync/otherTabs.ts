/** Calls back when another tab changes a key under `prefix`, and returns how to stop. A phone has no other tabs. */
export function watchOtherTabs(_prefix: string, _onChange: () => void): () => void {
  return () => undefined;
}
