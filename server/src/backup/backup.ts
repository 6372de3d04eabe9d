import { minuteMs } from '@petri/contract/berlinTime';
import { photoSizes } from '@petri/contract/media';
import { sql } from 'drizzle-orm';
import { resolve } from 'node:path';
import { fileNameOf, holdFiles } from '../media/photoStore';
import type { AppContext } from '../platform/context';
import type { Database } from '../platform/database/database';
import type { Command, CommandCall } from '../platform/subject';
import { writeArchive, type AddEntry } from './archive';
import { appliedMigrations, manifestEntry, tablesInOrder } from './format';

/** Writes one snapshot of all rows, and gives the photo keys in it. */
async function addTables(tx: Database, add: AddEntry, createdAt: Date): Promise<string[]> {
  await add(manifestEntry, JSON.stringify({ format: 1, migrations: await appliedMigrations(tx), createdAt }));
  for (const table of await tablesInOrder(tx)) {
    // An unattached upload may be half-written, and its phone sends it again.
    const only = table === 'media' ? sql`where purpose is not null` : sql``;
    await tx.execute(
      sql`declare dump cursor for select row_to_json(source.*)::text as json from ${sql.identifier(table)} source ${only}`,
    );
    for (let part = 0; ; part++) {
      const { rows } = await tx.execute<{ json: string }>(sql`fetch 2000 from dump`);
      if (rows.length === 0) break;
      await add(`tables/${table}/${part}.json`, `[${rows.map(({ json }) => json).join(',\n')}]`);
    }
    await tx.execute(sql`close dump`);
  }
  const { rows } = await tx.execute<{ key: string }>(sql`select key from media where purpose is not null`);
  return rows.map(({ key }) => key);
}

async function addPhotos(
  { storage }: AppContext,
  add: AddEntry,
  keys: string[],
  call: CommandCall,
): Promise<void> {
  for (const [at, key] of keys.entries()) {
    call.progress('photos', at / keys.length);
    for (const name of photoSizes.map((size) => fileNameOf(key, size))) {
      const bytes = await storage.read(name);
      if (bytes) await add(`media/${name}`, bytes);
      else call.print(`The photo file ${name} is missing from the media store.`);
    }
  }
}

export const backupCommand: Command = {
  name: 'backup',
  description: 'Write all data and photos to one archive',
  arguments: '<file>',
  async run(context, call) {
    const file = resolve(call.cwd, call.args[0] ?? '');
    // On a full disk nothing can be held, and that is when a backup to another disk is wanted most.
    const hold = (): Promise<void> =>
      holdFiles(context).catch((err: unknown) => context.log.warn({ err }, 'could not hold deleted photos'));
    await hold();
    const holding = setInterval(hold, minuteMs);
    const photos = await writeArchive(file, async (add) => {
      const keys = await context.db.transaction((tx) => addTables(tx, add, context.now()), {
        isolationLevel: 'repeatable read',
      });
      await addPhotos(context, add, keys, call);
      return keys.length;
    }).finally(() => clearInterval(holding));
    call.print(`Wrote ${file} with ${photos} photos.`);
  },
};
