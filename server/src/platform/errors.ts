import type { Wording } from '@petri/contract/language';

/** A refusal that the caller gets to read. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly wording: Wording,
    readonly details: { fields?: Record<string, Wording>; retryAfterSeconds?: number } = {},
  ) {
    super(wording.en);
  }
}

/** A mistake in a command or setting, shown to the operator without a stack trace. */
export class OperatorError extends Error {}

/** For a setting that is well-formed, and fails once it is used. */
export function badSetting(name: string, cause: unknown): OperatorError {
  const problem = cause instanceof Error ? cause.message || errorCode(cause) : cause;
  return new OperatorError(`Setting ${name}: ${String(problem)}`, { cause });
}

/** Also the answer for what exists but may not be seen. */
export function notFound(): ApiError {
  return new ApiError(404, 'not_found', { en: 'This was not found.', de: 'Das wurde nicht gefunden.' });
}

export function forbidden(wording?: Wording): ApiError {
  return new ApiError(
    403,
    'forbidden',
    wording ?? { en: 'You may not do this.', de: 'Das darfst du nicht.' },
  );
}

export function invalidField(field: string, wording: Wording, code = 'invalid_input'): ApiError {
  return new ApiError(400, code, wording, { fields: { [field]: wording } });
}

export function orNotFound<Value>(value: Value | null | undefined): Value {
  if (value == null) throw notFound();
  return value;
}

/** Drizzle wraps a driver's error in one whose message lists the query's values. */
export function withoutQuery(error: unknown): unknown {
  return error instanceof Error && 'params' in error && 'query' in error ? error.cause : error;
}

/** The SQLSTATE or system error code. */
export function errorCode(error: unknown): string | undefined {
  const cause = withoutQuery(error);
  return cause instanceof Error && 'code' in cause ? String(cause.code) : undefined;
}
