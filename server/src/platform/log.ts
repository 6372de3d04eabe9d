import { pino, type DestinationStream, type Logger } from 'pino';
import { errorCode, withoutQuery } from './errors';

// Database errors carry the values of the row, which may be a position or an e-mail address.
function describeError(error: unknown): object {
  const cause = withoutQuery(error);
  if (!(cause instanceof Error)) return { message: String(cause) };
  return { message: cause.message, code: errorCode(cause), stack: cause.stack };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
