import type { Role } from '@waste/core';
import { useSession } from '@waste/frontend';
import { lazy, type ComponentType } from 'react';
import type { RouteObject } from 'react-router';
import { NotAllowed } from './Trouble';

/** A page behind sign-in, for these roles. Its code loads when it is first opened. */
export function page(
  path: string,
  roles: readonly Role[],
  load: () => Promise<{ default: ComponentType }>,
): RouteObject {
  const Content = lazy(load);
  function Guarded() {
    return roles.includes(useSession().me.role) ? <Content /> : <NotAllowed />;
  }
  return { path, Component: Guarded };
}
