import { SessionContext, useRead } from '@waste/frontend';
import { lazy, useMemo } from 'react';
import { Navigate, useLocation } from 'react-router';
import { Failed, Loading } from '../components/states';
import { useSessionState } from '../store';

const Shell = lazy(() => import('./Shell'));

function WithSession() {
  const me = useRead('getMe', {});
  const organization = useRead('getOrganization', {});
  const session = useMemo(
    () => (me.data && organization.data ? { me: me.data, organization: organization.data } : null),
    [me.data, organization.data],
  );
  if (session) {
    return (
      <SessionContext value={session}>
        <Shell />
      </SessionContext>
    );
  }
  const failure = me.failure ?? organization.failure;
  if (!failure) return <Loading />;
  return <Failed failure={failure} onRetry={() => [me, organization].forEach(({ refetch }) => refetch())} />;
}

export function SignedIn() {
  const { userId, change } = useSessionState();
  const { pathname, search } = useLocation();
  if (userId) return <WithSession key={userId} />;
  return <Navigate to="/sign-in" replace state={{ from: change === 'signedOut' ? '/' : pathname + search }} />;
}
