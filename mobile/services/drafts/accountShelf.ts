import type * as z from 'zod';
import type { KeyValueStore, Locks } from './ports';

export interface ShelfPorts {
  accountId: string;
  storage: KeyValueStore;
  locks: Locks;
  removeFile(file: string): Promise<void>;
  report(error: unknown): void;
}

function decode<Value>(schema: z.ZodType<Value>, raw: string): Value | null {
  try {
    return schema.parse(JSON.parse(raw));
  } catch {
    return null;
  }
}

/** One account's stored records. A record that cannot be read is never lost, and neither are its photos. */
export class AccountShelf {
  readonly prefix: string;

  constructor(private readonly ports: ShelfPorts) {
    this.prefix = `drafts:${ports.accountId}:`;
  }

  async names(kind = ''): Promise<string[]> {
    const keys = await this.ports.storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.prefix + kind))
      .map((key) => key.slice(this.prefix.length));
  }

  async read<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | null> {
    const raw = await this.ports.storage.getItem(this.prefix + name);
    return raw === null ? null : decode(schema, raw);
  }

  /** Every record of a kind, with null for each that cannot be read. */
  async readAll<Value>(kind: string, schema: z.ZodType<Value>): Promise<(Value | null)[]> {
    // One read a key, because a batch fails as a whole.
    const names = await this.names(kind);
    const reads = await Promise.allSettled(
      names.map((name) => this.ports.storage.getItem(this.prefix + name)),
    );
    return reads.flatMap((read) => {
      if (read.status === 'rejected') return [null];
      return read.value === null ? [] : [decode(schema, read.value)];
    });
  }

  /** Reads and replaces a record in one step. Returning null removes it. */
  update<Value>(
    name: string,
    schema: z.ZodType<Value>,
    change: (stored: Value | null) => Value | null,
  ): Promise<{ before: Value | null; after: Value | null }> {
    const { storage, locks } = this.ports;
    const key = this.prefix + name;
    return locks.run(this.prefix, async () => {
      const raw = await storage.getItem(key);
      const before = raw === null ? null : decode(schema, raw);
      const after = change(before);
      if (after === before) return { before, after };
      if (raw !== null && before === null) await storage.setItem(`${key}:unreadable:${Date.now()}`, raw);
      await (after === null ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(after)));
      return { before, after };
    });
  }

  /** Deletes those of the photo files that no record names. A failure leaves them to the next sweep. */
  async release(files: readonly string[]): Promise<void> {
    if (files.length === 0) return;
    const { storage, locks, removeFile, report } = this.ports;
    await locks
      .run(this.prefix, async () => {
        const names = await this.names();
        // Searching the raw text also protects the photos of a damaged record or a newer format.
        const records = await Promise.all(names.map((name) => storage.getItem(this.prefix + name)));
        const unused = [...new Set(files)].filter((file) => !records.some((raw) => raw?.includes(file)));
        await Promise.all(unused.map(removeFile));
      })
      .catch(report);
  }

  /** Removes every record, for an account that no longer exists. */
  async clear(): Promise<void> {
    const names = await this.names();
    await Promise.all(names.map((name) => this.ports.storage.removeItem(this.prefix + name)));
  }
}
