import { ApiError, errorCode, OperatorError, withoutQuery } from '../platform/errors';

/** What the operator reads about a failure: a stack trace only for a fault of ours. */
export function explain(error: unknown): string {
  const cause = withoutQuery(error);
  if (!(cause instanceof Error)) return String(cause);
  const expected =
    cause instanceof OperatorError || cause instanceof ApiError || errorCode(cause) !== undefined;
  return expected ? cause.message || String(errorCode(cause)) : (cause.stack ?? cause.message);
}
