import pino, { type DestinationStream, type Logger } from 'pino';
import { codeOf, messageOf } from './operatorError';

/** Libraries hang rows, request bodies and whole connections on their errors, so only these parts are kept. */
const describeError = (error: unknown) => ({
  message: messageOf(error),
  code: codeOf(error) || undefined,
  stack: error instanceof Error ? error.stack : undefined,
});

function standardError(): DestinationStream {
  // A log on a full disk must neither stop the server nor pile up in memory.
  return pino.destination({ dest: 2, sync: true, maxLength: 1024 * 1024 }).on('error', () => undefined);
}

export const createLog = (destination = standardError()): Logger =>
  pino({ serializers: { err: describeError }, timestamp: pino.stdTimeFunctions.isoTime }, destination);
