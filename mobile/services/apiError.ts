export class ApiError extends Error {
  override readonly name = 'ApiError';

  /** `status` is 0 where no answer arrived. The message is in the user's language. */
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }

  get offline(): boolean {
    return this.status === 0;
  }

  /** Whether sending the same request again may succeed. */
  get retryable(): boolean {
    return this.offline || this.status >= 500 || this.status === 408 || this.status === 429;
  }
}

/** Whether the server answered for good, as opposed to a lost connection or a passing fault. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !error.retryable;
}
