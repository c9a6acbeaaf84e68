import type { Handlers } from '../controllers/handler';
import { importOutbox } from '../services/outboxImport';

export const outboxRoutes = { importOutbox } satisfies Handlers;
