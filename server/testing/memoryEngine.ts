import { PGlite } from '@electric-sql/pglite';
import type { Engine } from '../src/platform/database/engine';
import { answer, extensions } from '../src/platform/database/pglite';

/** The embedded database in memory and in this thread, optionally from a dump. */
export async function memoryEngine(dump?: Blob): Promise<Engine & { database: PGlite }> {
  const database = await PGlite.create({ extensions, loadDataDir: dump });
  let last: Promise<unknown> = Promise.resolve();
  return {
    database,
    exchange: (request) => (last = last.then(() => answer(database, request))) as Promise<Uint8Array>,
    close: () => database.close(),
  };
}
