/** Stores the app's code in the browser, and asks it not to evict unsent work. Browsers offer both only over HTTPS. */
export function keepAppOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker.register('/app/sw.js').catch((error: unknown) => console.warn(error));
  void navigator.storage.persist();
}
