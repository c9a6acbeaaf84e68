import type { Handlers } from '../controllers/handler';

export const accountRoutes = {} satisfies Handlers;
