import { sql } from 'drizzle-orm';
import type { AppContext } from '../platform/context';
import type { Database } from '../platform/database/database';
import { errorCode, OperatorError } from '../platform/errors';
import { openContext } from '../platform/openContext';
import type { Environment } from '../platform/settings';
import { serverValues } from '../platform/tables';
import { damaged, readArchive, type Entries } from './archive';
import { appliedMigrations, manifest, manifestEntry, mediaEntry, tableEntry, tablesInOrder } from './format';

const manifestBytes = 65_536;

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

/** The checksum comes last, so the database may be the first to meet a changed byte. */
function explainBadRows(error: unknown): never {
  throw /^(22|23|42P01|54001)/.test(errorCode(error) ?? '') ? damaged() : error;
}

function readManifest(content: Buffer): unknown {
  try {
    return content.length < manifestBytes ? JSON.parse(content.toString()) : undefined;
  } catch {
    throw damaged();
  }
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
  for await (const { name, content } of entries) {
    const table = tableEntry.exec(name)?.[1];
    const photo = mediaEntry.exec(name)?.[1];
    if (table) await insertRows(tx, table, content.toString()).catch(explainBadRows);
    if (photo) await storage.write(photo, content);
  }
  await continueSequences(tx);
  for (const table of tables) await tx.execute(sql`alter table ${sql.identifier(table)} enable trigger user`);
}

/** Loads an archive at the schema that it was written with; the next start migrates it from there. */
export async function restoreBackup(
  env: Environment,
  file: string,
  print: (line: string) => void,
): Promise<void> {
  const entries = readArchive(file);
  const first = (await entries.next()).value;
  if (!first || first.name !== manifestEntry) throw damaged();
  const tooNew = new OperatorError('A later version of Petri wrote this backup. Update first.');
  const { data } = manifest.safeParse(readManifest(first.content));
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
    // Without statistics the first requests would be planned for empty tables.
    await context.db.execute(sql`analyze`);
    print(`Restored the backup of ${data.createdAt}.`);
  } finally {
    await close();
  }
}
