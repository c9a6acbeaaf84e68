import { createContext, useContext, useSyncExternalStore } from 'react';
import type { Account, AccountState } from './account';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount is for screens inside App');
  return account;
}

export function useAccountState(): AccountState {
  const { subscribe, getState } = useAccount();
  return useSyncExternalStore(subscribe, getState);
}
