import type { RequestHandler } from 'express';
import type { Context } from '../context';
import { unauthorized } from '../errors';

/** Puts the caller in `res.locals.caller`, and the token's expiry (ms) in `res.locals.expiresAt`. */
export function authenticate(_context: Context): RequestHandler {
  return () => {
    throw unauthorized();
  };
}
