import type { RouteObject } from 'react-router';

/** Each is made by `page` of layout/page. */
export const manifestsRoutes: RouteObject[] = [];

/** Pages that need no sign-in. */
export const publicRoutes: RouteObject[] = [];
