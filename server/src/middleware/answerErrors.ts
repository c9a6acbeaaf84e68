import type { ErrorRequestHandler } from 'express';
import { MulterError } from 'multer';
import type { Logger } from 'pino';
import { ApiError, invalid } from '../errors';

const tooLarge = () => new ApiError(413, 'too_large', 'This is too large');

function toApiError(error: unknown): ApiError | null {
  if (error instanceof ApiError) return error;
  if (error instanceof MulterError)
    return error.code === 'LIMIT_FILE_SIZE' ? tooLarge() : invalid({ [error.field ?? 'body']: error.message });
  // Express and its body parsers mark the client's mistakes with a 4xx status.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return tooLarge();
  return status >= 400 && status < 500 ? invalid({ body: 'The request could not be read' }) : null;
}

export function answerErrors(log: Logger): ErrorRequestHandler {
  return (error: unknown, req, res, _next) => {
    const known = toApiError(error);
    if (!known) log.error({ err: error, method: req.method, route: req.route?.path }, 'A request failed');
    if (res.headersSent) return void res.destroy();
    const { status, body } =
      known ?? new ApiError(500, 'server_error', 'Something went wrong on the server. Try again');
    res.status(status).json({ error: body });
  };
}
