/** The file as a whole cannot be imported. The message names the cause and, where there is one, the fix. */
export class FileRefused extends Error {}

/** One row cannot be used. It is counted under `reason`, and the import goes on. */
export class RowSkipped extends Error {
  constructor(
    readonly reason: string,
    readonly value?: string,
  ) {
    super(reason);
  }
}

/** A value from a file, shortened and with control characters escaped, fit for a terminal or a log. */
export function quoted(value: string): string {
  return JSON.stringify(value.length > 60 ? `${value.slice(0, 60)}…` : value);
}
