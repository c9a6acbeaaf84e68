import type { Tokens } from '@waste/core';
import { useRef, useState } from 'react';
import { toFailure, useHttp, type Failure, type Http, type Outcome } from '../api';
import type { Session } from '../session';

export type OnSignedIn = (session: Session) => void | Promise<void>;

export async function loadSession(http: Http): Promise<Session> {
  const [me, organization] = await Promise.all([http.call('getMe', {}), http.call('getOrganization', {})]);
  return { me, organization };
}

/** Runs calls that carry a credential. Unlike `useWrite`, it never stores one to be sent later. */
export function useAttempt() {
  const [state, setState] = useState<{ isBusy: boolean; failure?: Failure }>({ isBusy: false });

  async function run<T>(work: () => Promise<T>, explained?: (failure: Failure) => boolean): Promise<Outcome<T>> {
    setState({ isBusy: true });
    try {
      const data = await work();
      setState({ isBusy: false });
      return { status: 'saved', data };
    } catch (error) {
      const failure = toFailure(error);
      setState({ isBusy: false, failure: explained?.(failure) ? undefined : failure });
      return { status: 'failed', failure };
    }
  }
  return { run, ...state };
}

/** Trades a link that works once for a session. If the network drops after the trade, a retry carries on from there. */
export function useOneTimeEntry(onSignedIn: OnSignedIn) {
  const http = useHttp();
  const spent = useRef(false);
  return async (spend: (http: Http) => Promise<Tokens>) => {
    if (!spent.current) await http.beginSession(await spend(http));
    spent.current = true;
    await onSignedIn(await loadSession(http));
  };
}
