import path from 'node:path';
import express, { type Express } from 'express';
import type { Context } from './context';
import { answerErrors } from './middleware/answerErrors';
import { apiRouter } from './routes';

/** `builtDir` holds the built website in `web/` and the phone app's browser build in `app/`. */
export function createApp(context: Context, builtDir: string): Express {
  const app = express();
  app.use('/api', apiRouter(context));
  for (const [mount, folder] of [
    ['/app', 'app'],
    ['/', 'web'],
  ] as const) {
    const root = path.join(builtDir, folder);
    app.use(mount, express.static(root), (_req, res) => res.sendFile('index.html', { root }));
  }
  app.use(answerErrors(context.log));
  return app;
}
