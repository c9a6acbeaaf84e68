import type { Handlers } from '../controllers/handler';
import { stream } from '../controllers/stream';
import { countUnread, listNotifications, markRead } from '../services/inbox';

export const liveRoutes = { stream, listNotifications, countUnread, markRead } satisfies Handlers;
