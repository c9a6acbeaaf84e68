import { ROLES } from '@waste/core';
import { lazy } from 'react';
import type { RouteObject } from 'react-router';
import { page } from '../../layout/page';

export const manifestsRoutes: RouteObject[] = [
  page('/incoming', ['disposal'], () => import('./IncomingPage')),
  page('/incoming/:id', ['disposal'], () => import('./LoadPage')),
  page('/received', ['disposal'], () => import('./ReceivedPage')),
  page('/manifests', ROLES, () => import('./ManifestsPage')),
  page('/manifests/:id', ROLES, () => import('./ManifestPage')),
  page('/conflicts', ['admin'], () => import('./ConflictsPage')),
];

/** Pages that need no sign-in. */
export const publicRoutes: RouteObject[] = [{ path: '/verify/:token', Component: lazy(() => import('./VerifyPage')) }];
