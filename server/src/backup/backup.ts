import { minuteMs } from '@petri/contract/berlinTime';
import { photoSizes } from '@petri/contract/media';
import { sql } from 'drizzle-orm';
import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { pack, type Pack } from 'tar-stream';
import { fileNameOf, holdFiles } from '../media/photoStore';
import type { AppContext } from '../platform/context';
import type { Database } from '../platform/database/database';
import type { Command } from '../platform/subject';
import { appliedMigrations, endEntry, manifestEntry, tablesInOrder } from './format';

function add(archive: Pack, name: string, content: string | Buffer): Promise<void> {
  return new Promise((done, fail) =>
    archive.entry({ name }, content, (error) => (error ? fail(error) : done())),
  );
}

/** Writes one snapshot of all rows, and gives the photo keys in it. */
async function addTables(tx: Database, archive: Pack, createdAt: Date): Promise<string[]> {
  await add(
    archive,
    manifestEntry,
    JSON.stringify({ format: 1, migrations: await appliedMigrations(tx), createdAt }),
  );
  for (const table of await tablesInOrder(tx)) {
    // An unattached upload may be half-written, and its phone sends it again.
    const only = table === 'media' ? sql`where purpose is not null` : sql``;
    await tx.execute(
      sql`declare dump cursor for select row_to_json(source.*)::text as json from ${sql.identifier(table)} source ${only}`,
    );
    for (let part = 0; ; part++) {
      const { rows } = await tx.execute<{ json: string }>(sql`fetch 2000 from dump`);
      if (rows.length === 0) break;
      await add(archive, `tables/${table}/${part}.json`, `[${rows.map(({ json }) => json).join(',\n')}]`);
    }
    await tx.execute(sql`close dump`);
  }
  const { rows } = await tx.execute<{ key: string }>(sql`select key from media where purpose is not null`);
  return rows.map(({ key }) => key);
}

export const backupCommand: Command = {
  name: 'backup',
  description: 'Write all data and photos to one archive',
  arguments: '<file>',
  async run(context: AppContext, call) {
    const file = resolve(call.cwd, call.args[0] ?? '');
    const partial = `${file}.part`;
    const archive = pack();

    async function fill(): Promise<number> {
      const keys = await context.db.transaction((tx) => addTables(tx, archive, context.now()), {
        isolationLevel: 'repeatable read',
      });
      for (const [at, key] of keys.entries()) {
        call.progress('photos', at / keys.length);
        for (const name of photoSizes.map((size) => fileNameOf(key, size))) {
          const bytes = await context.storage.read(name);
          if (bytes) await add(archive, `media/${name}`, bytes);
          else call.print(`The photo file ${name} is missing from the media folder.`);
        }
      }
      await add(archive, endEntry, 'end');
      archive.finalize();
      return keys.length;
    }

    await holdFiles(context);
    const hold = setInterval(
      () => holdFiles(context).catch((error: Error) => archive.destroy(error)),
      minuteMs,
    );
    try {
      const written = pipeline(archive, createWriteStream(partial, { mode: 0o600, flush: true }));
      const [, photos] = await Promise.all([written, fill()]);
      await rename(partial, file);
      call.print(`Wrote ${file} with ${photos} photos.`);
    } finally {
      clearInterval(hold);
      archive.destroy();
      await rm(partial, { force: true });
    }
  },
};
