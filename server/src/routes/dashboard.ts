import type { Handlers } from '../controllers/handler';
import { getDashboard } from '../services/dashboard/dashboard';

export const dashboardRoutes = { getDashboard } satisfies Handlers;
