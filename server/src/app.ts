import path from 'node:path';
import express, { type Express } from 'express';
import type { Context } from './context';
import { answerErrors } from './middleware/answerErrors';
import { allowDevelopmentOrigins, apiHeaders, pageHeaders } from './middleware/headers';
import { servePages } from './middleware/servePages';
import { apiRouter } from './routes';

/** `builtDir` holds the built website in `web/` and the phone app's browser build in `app/`. */
export function createApp(context: Context, builtDir: string): Express {
  const { config, log } = context;
  const app = express();
  app.disable('x-powered-by');
  // Replies are never cached, so hashing them would be wasted work. Static files have tags of their own.
  app.disable('etag');
  app.set('trust proxy', config.trustProxy ?? false);

  app.use('/api', apiHeaders(config), allowDevelopmentOrigins, apiRouter(context));
  app.use('/app', pageHeaders(config, { anyServer: true }), servePages(path.join(builtDir, 'app')));
  app.use(pageHeaders(config), servePages(path.join(builtDir, 'web')));
  app.use(answerErrors(log));
  return app;
}
