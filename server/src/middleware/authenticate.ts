import { SESSION_HEADER } from '@waste/core';
import type { RequestHandler } from 'express';
import type { Context } from '../context';
import { identify } from '../services/accounts/sessions';

/** Puts `caller`, `sessionId` and the token's expiry (`expiresAt`, in ms) in `res.locals`. */
export function authenticate(context: Context): RequestHandler {
  return async (req, res, next) => {
    const token = /^Bearer (.+)$/i.exec(req.headers.authorization ?? '')?.[1];
    Object.assign(res.locals, await identify(context, token, req.get(SESSION_HEADER) ? 'website' : 'phone'));
    next();
  };
}
