import type { Handlers } from '../controllers/handler';

export const dashboardRoutes = {} satisfies Handlers;
