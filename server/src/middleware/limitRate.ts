import type { RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit, type AugmentedRequest } from 'express-rate-limit';
import type { Caller } from '../context';
import { ApiError } from '../errors';

/** Counts by user, so that a depot behind one address is not slowed as a whole. Each server counts for itself. */
export function limitRate(perMinute: number): RequestHandler {
  return rateLimit({
    windowMs: 60_000,
    limit: perMinute,
    legacyHeaders: false,
    validate: false,
    keyGenerator: (req, res) => (res.locals.caller as Caller | undefined)?.id ?? ipKeyGenerator(req.ip ?? ''),
    handler(req, res, next) {
      const wait = Number((req as AugmentedRequest).rateLimit?.resetTime) - Date.now();
      res.set('Retry-After', String(Math.max(1, Math.ceil(wait / 1000))));
      next(new ApiError(429, 'too_fast', 'Too many requests. Wait a moment and try again'));
    },
  });
}
