import { configureStore } from '@reduxjs/toolkit';
import { api, createHttp, type Session } from '@waste/frontend';
import { useSelector } from 'react-redux';
import { v4 as uuid } from 'uuid';
import { session, USER_KEY } from './session';

const http = createHttp({ serverUrl: () => '', onSessionEnded: () => forget('expired'), newId: uuid });

export const store = configureStore({
  reducer: { [api.reducerPath]: api.reducer, session: session.reducer },
  middleware: (defaults) => defaults({ thunk: { extraArgument: { http } } }).concat(api.middleware),
});

export const useSessionState = () => useSelector((state: ReturnType<typeof store.getState>) => state.session);

export function signIn({ me, organization }: Session): void {
  localStorage.setItem(USER_KEY, me.id);
  store.dispatch(api.util.resetApiState());
  store.dispatch(
    api.util.upsertQueryEntries([
      { endpointName: 'read', arg: { name: 'getMe', args: {} }, value: me },
      { endpointName: 'read', arg: { name: 'getOrganization', args: {} }, value: organization },
    ]),
  );
  store.dispatch(session.actions.began(me.id));
}

function forget(why: 'signedOut' | 'expired'): void {
  localStorage.removeItem(USER_KEY);
  store.dispatch(session.actions.ended(why));
}

export async function signOut(): Promise<void> {
  forget('signedOut');
  await http.endSession();
}

// Tabs share one cookie. When another tab changes user, this one must not go on under the old name.
addEventListener('storage', ({ key }) => {
  if (key === USER_KEY) location.reload();
});
