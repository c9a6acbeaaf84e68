import type { Handlers } from '../controllers/handler';

export const systemRoutes = {} satisfies Handlers;
