import type { Handlers } from '../controllers/handler';

export const documentRoutes = {} satisfies Handlers;
