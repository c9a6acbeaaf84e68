import AsyncStorage from '@react-native-async-storage/async-storage';
import { createHttp, type Session } from '@waste/frontend';
import { randomUUID } from 'expo-crypto';
import { refreshTokens } from '../services/refreshToken';
import { defaultServer } from './serverAddress';

const KEY = 'account';

export interface AccountState {
  server: string;
  session: Session | null;
  /** Whose session the server ended. Sign in says so, and offers their unsent work as a file. */
  endedFor?: { id: string; name: string };
}

/**
 * Who is signed in, and where. It is kept on the device, so that a cold start opens without the network,
 * whatever the age of the tokens.
 */
export async function openAccount() {
  const stored = await AsyncStorage.getItem(KEY);
  const kept = stored ? (JSON.parse(stored) as AccountState) : null;
  let state: AccountState = kept ?? { server: defaultServer(), session: null };
  const listeners = new Set<() => void>();

  async function change(next: AccountState): Promise<void> {
    state = next;
    listeners.forEach((listener) => listener());
    // With a full disk this run still works, and the next start asks for a sign-in.
    await AsyncStorage.setItem(KEY, JSON.stringify(next)).catch(() => AsyncStorage.removeItem(KEY));
  }

  async function end(endedFor?: AccountState['endedFor']): Promise<void> {
    await Promise.all([http.endSession(), change({ server: state.server, session: null, endedFor })]);
  }

  const http = createHttp({
    serverUrl: () => state.server,
    refreshTokens,
    newId: randomUUID,
    onSessionEnded: () => void (state.session && end({ id: state.session.me.id, name: state.session.me.name })),
  });

  return {
    http,
    getState: () => state,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    chooseServer: (server: string) => change({ server, session: null }),
    /** After a sign-in, and whenever the user or the organisation has changed. */
    keepSession: (session: Session) => change({ server: state.server, session }),
    signOut: () => end(),
  };
}

export type Account = Awaited<ReturnType<typeof openAccount>>;
