import type { Handlers } from '../controllers/handler';

export const liveRoutes = {} satisfies Handlers;
