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

const entrances: RouteObject[] = [
  { path: '/sign-in', Component: lazy(() => import('./pages/auth/SignInPage')) },
  { path: '/setup', Component: lazy(() => import('./pages/auth/FirstSetupPage')) },
  { path: '/invite', Component: lazy(() => import('./pages/auth/InvitePage')) },
  { path: '/magic', Component: lazy(() => import('./pages/auth/MagicLinkPage')) },
];

const REQUESTERS = ['admin', 'generator'] as const;

const pages: RouteObject[] = [
  page('/', ROLES, () => import('./pages/dashboard/HomePage')),
  page('/requests', REQUESTERS, () => import('./pages/requests/RequestsPage')),
  page('/requests/new', REQUESTERS, () => import('./pages/requests/NewRequestPage')),
  page('/requests/:id/edit', REQUESTERS, () => import('./pages/requests/EditRequestPage')),
  page('/batches', REQUESTERS, () => import('./pages/batches/BatchesPage')),
  page('/batches/:id', ROLES, () => import('./pages/batches/BatchPage')),
  page('/notifications', ROLES, () => import('./pages/notifications/NotificationsPage')),
  page('/profile', ROLES, () => import('./pages/profile/ProfilePage')),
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
