import type pg from 'pg';

export const eventChannel = 'petri';

export interface Listener {
  onMessage(text: string): void;
  /** Listening has resumed after a break, during which messages may have been missed. */
  onGap(): void;
}

/** What differs between the embedded database and a PostgreSQL server. */
export interface Connection {
  pool: pg.Pool;
  embedded: boolean;
  /** Wraps a transaction's work. */
  inTransaction<Result>(work: () => Promise<Result>): Promise<Result>;
  listen(listener: Listener): Promise<void>;
  close(): Promise<void>;
}
