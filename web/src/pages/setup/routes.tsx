import type { RouteObject } from 'react-router';

/** Each is made by `page` of layout/page. */
export const setupRoutes: RouteObject[] = [];
