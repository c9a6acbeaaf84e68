import type { EndpointName, Endpoints } from '@waste/core';
import type { Request, Response } from 'express';
import type { Call, Reply } from '../context';

export interface Http {
  req: Request;
  res: Response;
}

/** A service is a handler as it stands. A controller is one that also needs HTTP: a file, a stream or a cookie. */
export type Handler<Name extends EndpointName> = (
  call: Call<Name>,
  http: Http,
) => Endpoints[Name] extends { produces: string } ? Promise<void> : Reply<Name>;

export type Handlers = { [Name in EndpointName]?: Handler<Name> };
