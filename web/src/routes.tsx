import { ROLES } from '@waste/core';
import { lazy } from 'react';
import type { RouteObject } from 'react-router';
import { page } from './layout/page';
import { Root } from './layout/Root';
import { SignedIn } from './layout/SignedIn';
import { Crashed, NotFound } from './layout/Trouble';
import { manifestsRoutes, publicRoutes } from './pages/manifests/routes';
import { planningRoutes } from './pages/planning/routes';
import { setupRoutes } from './pages/setup/routes';

const entrances: RouteObject[] = [{ path: '/sign-in', Component: lazy(() => import('./pages/auth/SignInPage')) }];

const pages: RouteObject[] = [
  page('/', ROLES, () => import('./pages/dashboard/HomePage')),
  ...setupRoutes,
  ...planningRoutes,
  ...manifestsRoutes,
  { path: '*', Component: NotFound },
];

export const routes: RouteObject[] = [
  {
    Component: Root,
    ErrorBoundary: Crashed,
    children: [
      ...entrances,
      ...publicRoutes,
      // A page that fails leaves the sidebar and the header working.
      { Component: SignedIn, children: [{ ErrorBoundary: Crashed, children: pages }] },
    ],
  },
];
