import { useSyncExternalStore } from 'react';

function subscribe(onChange: () => void) {
  const listening = new AbortController();
  for (const event of ['visibilitychange', 'online', 'offline'])
    addEventListener(event, onChange, { signal: listening.signal });
  return () => listening.abort();
}

export function useBrowserState() {
  return {
    isActive: useSyncExternalStore(subscribe, () => document.visibilityState === 'visible'),
    isOnline: useSyncExternalStore(subscribe, () => navigator.onLine),
  };
}
