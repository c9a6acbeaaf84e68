import type { Me, Organization } from '@waste/core';
import { createContext, useContext } from 'react';

export interface Session {
  me: Me;
  organization: Organization;
}

/** Each front end provides this around its signed-in screens. */
export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession is for signed-in screens');
  return session;
}
