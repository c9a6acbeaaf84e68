import type { QueueWrite } from '@waste/frontend';
import type { ReactNode } from 'react';

export const queueWrite: QueueWrite = async () => false;

/** Wraps every signed-in screen, inside the store, the session and the live client. */
export function OfflineProvider({ children }: { children: ReactNode }) {
  return children;
}

/** Drawn once for every role, above the navigator and below the status bar. */
export function UnsentBanner() {
  return null;
}

/** On Sign in, after the server has ended this user's session. */
export function StrandedItems(_props: { user: { id: string; name: string } }) {
  return null;
}

export function useUnsentCount(): number {
  return 0;
}
