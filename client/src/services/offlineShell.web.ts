function register(): void {
  navigator.serviceWorker.register('/app/sw.js').catch((error: unknown) => console.warn(error));
}

/** Stores the app's code in the browser, and asks it not to evict unsent work. Browsers offer both only over HTTPS. */
export function keepAppOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  register();
  // Losing the signal part-way drops the whole download, and browsers do not try again by themselves.
  window.addEventListener('online', register);
  void navigator.storage.persist();
}
