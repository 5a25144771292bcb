/** Caches the app for offline use. Call it at start: an update is applied only then, before anything is typed. */
export async function keepAppOffline(): Promise<void> {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const waiting = (await navigator.serviceWorker.getRegistration())?.waiting;
  if (waiting) {
    navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
    waiting.postMessage({ type: 'SKIP_WAITING' });
  }
  // Without the server this fails, and the copy that is already cached stays in use.
  await navigator.serviceWorker.register('/sw.js').catch(() => undefined);
}
