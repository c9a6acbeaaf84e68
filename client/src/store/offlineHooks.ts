import { createContext, useContext, useSyncExternalStore } from 'react';
import type { Offline } from '../services/outbox';
import type { OfflineState } from '../services/outbox/store';

export const OfflineContext = createContext<Offline | null>(null);

export function useOffline(): Offline {
  const offline = useContext(OfflineContext);
  if (!offline) throw new Error('useOffline is for signed-in screens');
  return offline;
}

/** The selector must give the same object for the same state. */
export function useOfflineState<T>(select: (state: OfflineState) => T): T {
  const { redux } = useOffline().store;
  return useSyncExternalStore(redux.subscribe, () => select(redux.getState()));
}
