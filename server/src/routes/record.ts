import type { Handlers } from '../controllers/handler';

export const recordRoutes = {} satisfies Handlers;
