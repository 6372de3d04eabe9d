import { quoted, RowSkipped } from './errors';

const examplesKept = 3;

/** What an import did. Reasons are fixed phrases and keep few examples, so it stays small. */
export class ImportReport {
  added = 0;
  updated = 0;
  unchanged = 0;
  /** Further lines for the operator, such as how many gauges were linked. */
  readonly notes: string[] = [];
  readonly reasons = new Map<string, { count: number; examples: string[] }>();

  /** `onProgress` receives the share of the work that is done, from 0 to 1. */
  constructor(readonly onProgress: (share: number) => void = () => undefined) {}

  get skipped(): number {
    return [...this.reasons.values()].reduce((sum, { count }) => sum + count, 0);
  }

  skip(reason: string, example?: string): void {
    const entry = this.reasons.get(reason) ?? { count: 0, examples: [] };
    this.reasons.set(reason, entry);
    entry.count += 1;
    if (example && entry.examples.length < examplesKept) entry.examples.push(example);
  }

  /** Reads one row. A `RowSkipped` is counted, with `place` ("line 7") as its example. */
  attempt<Row>(place: string, read: () => Row): Row | undefined {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof RowSkipped)) throw error;
      this.skip(error.reason, error.value ? `${place} ${quoted(error.value)}` : place);
      return undefined;
    }
  }

  /** The report as the operator reads it. */
  describe(fileName: string): string {
    const reasons = [...this.reasons].map(
      ([reason, { count, examples }]) =>
        `  ${count} skipped: ${reason}${examples.length > 0 ? ` (${examples.join(', ')})` : ''}`,
    );
    return [
      `${fileName}: ${this.added} added, ${this.updated} updated, ${this.unchanged} unchanged, ${this.skipped} skipped`,
      ...reasons,
      ...this.notes.map((note) => `  ${note}`),
    ].join('\n');
  }
}
