import { sql } from 'drizzle-orm';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { extract } from 'tar-stream';
import type { AppContext } from '../platform/context';
import type { Database } from '../platform/database/database';
import { errorCode, OperatorError } from '../platform/errors';
import { openContext } from '../platform/openContext';
import type { Environment } from '../platform/settings';
import { serverValues } from '../platform/tables';
import {
  appliedMigrations,
  endEntry,
  manifest,
  manifestEntry,
  mediaEntry,
  tableEntry,
  tablesInOrder,
} from './format';

type Entries = AsyncGenerator<{ name: string; content: Buffer }, void>;

const damaged = (): OperatorError => new OperatorError('The file is not a whole Petri backup.');

async function* entriesOf(file: string): Entries {
  const archive = extract();
  pipeline(createReadStream(file), archive, (error) => error && archive.destroy(error));
  try {
    for await (const entry of archive) yield { name: entry.header.name, content: await buffer(entry) };
  } catch (error) {
    throw errorCode(error) ? error : damaged();
  }
}

async function insertRows(tx: Database, table: string, json: string): Promise<void> {
  const { rows } = await tx.execute<{ name: string }>(sql`
    select attname as name from pg_attribute
    where attrelid = ${table}::regclass and attnum > 0 and not attisdropped and attgenerated = ''`);
  const columns = sql.join(
    rows.map(({ name }) => sql.identifier(name)),
    sql`, `,
  );
  await tx.execute(sql`
    insert into ${sql.identifier(table)} (${columns}) overriding system value
    select ${columns} from json_populate_recordset(null::${sql.identifier(table)}, ${json}::json)`);
}

async function continueSequences(tx: Database): Promise<void> {
  const { rows } = await tx.execute<{ table: string; column: string; sequence: string }>(sql`
    select table_name as table, column_name as column, pg_get_serial_sequence(table_name, column_name) as sequence
    from information_schema.columns
    where table_schema = 'public' and (is_identity = 'YES' or column_default like 'nextval%')`);
  for (const { table, column, sequence } of rows) {
    await tx.execute(
      sql`select setval(${sequence}::regclass, max(${sql.identifier(column)})) from ${sql.identifier(table)}`,
    );
  }
}

async function load(tx: Database, { storage }: AppContext, entries: Entries): Promise<void> {
  const tables = await tablesInOrder(tx);
  // The archive holds the counters too, so triggers must not count again.
  for (const table of tables)
    await tx.execute(sql`alter table ${sql.identifier(table)} disable trigger user`);
  for (const table of tables.toReversed()) await tx.execute(sql`delete from ${sql.identifier(table)}`);
  let last = '';
  for await (const { name, content } of entries) {
    const table = tableEntry.exec(name)?.[1];
    const photo = mediaEntry.exec(name)?.[1];
    if (table) await insertRows(tx, table, content.toString());
    if (photo) await storage.write(photo, content);
    last = name;
  }
  if (last !== endEntry) throw damaged();
  await continueSequences(tx);
  for (const table of tables) await tx.execute(sql`alter table ${sql.identifier(table)} enable trigger user`);
}

/** Loads an archive at the schema that it was written with; the next start migrates it from there. */
export async function restoreBackup(
  env: Environment,
  file: string,
  print: (line: string) => void,
): Promise<void> {
  const entries = entriesOf(file);
  const first = (await entries.next()).value;
  if (!first || first.name !== manifestEntry) throw damaged();
  const tooNew = new OperatorError('A later version of Petri wrote this backup. Update first.');
  const { data } = manifest.safeParse(JSON.parse(first.content.toString()));
  if (!data) throw tooNew;

  const { context, close } = await openContext(env, { migrationCount: data.migrations });
  try {
    const applied = await appliedMigrations(context.db);
    if (applied < data.migrations) throw tooNew;
    if (applied > data.migrations || (await context.db.$count(serverValues)) > 0) {
      throw new OperatorError(
        'This database has been used before. Restore into a new data folder or an empty database.',
      );
    }
    await context.db.transaction((tx) => load(tx, context, entries));
    print(`Restored the backup of ${data.createdAt}.`);
  } finally {
    await close();
  }
}
