import type { Handlers } from '../controllers/handler';
import { sendOpenApi } from '../controllers/openApi';
import { checkHealth, getServerInfo } from '../services/system';

export const systemRoutes = { health: checkHealth, openApi: sendOpenApi, getServerInfo } satisfies Handlers;
