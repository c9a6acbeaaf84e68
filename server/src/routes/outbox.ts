import type { Handlers } from '../controllers/handler';

export const outboxRoutes = {} satisfies Handlers;
