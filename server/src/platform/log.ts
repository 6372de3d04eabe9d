import { destination, pino, type DestinationStream, type Logger } from 'pino';
import { errorCode, withoutQuery } from './errors';

const mostUnwrittenBytes = 2 ** 20;
const messageLength = 1000;
/** PostgreSQL's classes of errors that quote the value they met. */
const quotesValue = /^(22|P0)...$/;
/** E-mail addresses, the query of an address, numbers as fine as a position, and long secrets. */
const personal = /[^\s"'<(/]+@[^\s"'>)]+|\?[^\s"']*=[^\s"']*|(?<![\d.:])\d{1,3}\.\d{3,}(?![\d.])|[\w-]{40,}/g;

/** Only these fields: the others of a database error hold the row, which may be a position or an address. */
function describeError(error: unknown): object {
  const cause = withoutQuery(error);
  const code = errorCode(cause);
  const text = cause instanceof Error ? cause.message : String(cause);
  const told = quotesValue.test(code ?? '') ? text.replace(/["':].*/s, '…') : text;
  // A stack begins with the message.
  const stack =
    cause instanceof Error
      ? cause.stack
          ?.split(text)
          .at(-1)
          ?.match(/^ +at .*/gm)
      : undefined;
  return { message: told.slice(0, messageLength).replace(personal, '…'), code, stack: stack?.join('\n') };
}

/** A log file on a full disk loses lines, rather than ending the server. */
function standardOutput(): DestinationStream {
  return destination({ maxLength: mostUnwrittenBytes, sync: true }).on('error', () => undefined);
}

export function createLog(level: string, stream: DestinationStream = standardOutput()): Logger {
  // Fastify's own lines would name the address of a request, with its query.
  return pino(
    { level, serializers: { err: describeError }, redact: { paths: ['req', 'res'], remove: true } },
    stream,
  );
}
