import path from 'node:path';
import type { RequestHandler } from 'express';
import staticFiles from 'express-static-gzip';
import { notFound } from '../errors';

/** The bundlers name these files by their content. */
const FINGERPRINTED = /^(assets|_expo)[\\/]/;

/** Serves a built single-page app: its files, compressed at build time, and its page for any other address. */
export function servePages(root: string): RequestHandler[] {
  const cachingOf = (file: string) =>
    FINGERPRINTED.test(path.relative(root, file)) ? 'public, max-age=31536000, immutable' : 'no-cache';
  const files = staticFiles(root, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: { setHeaders: (res, file) => res.setHeader('Cache-Control', cachingOf(file)) },
  });
  const page: RequestHandler = (req, res, next) => {
    // A page in place of a missing script would be cached as that script.
    if (!['GET', 'HEAD'].includes(req.method) || path.extname(req.path)) return next(notFound());
    res.sendFile('index.html', { root, headers: { 'Cache-Control': 'no-cache' } });
  };
  return [files, page];
}
