import { sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Database } from '../platform/database/database';

// An archive is a tar file: the manifest, then the rows of each table as JSON, then the photo files, then an end mark.
export const manifestEntry = 'petri-backup.json';
export const tableEntry = /^tables\/(\w+)\/\d+\.json$/;
export const mediaEntry = /^media\/([0-9a-f]{32}-[a-z]+\.jpg)$/;

export const manifest = z.object({ format: z.literal(1), migrations: z.int(), createdAt: z.string() });

export async function appliedMigrations(db: Database): Promise<number> {
  const { rows } = await db.execute<{ count: number }>(
    sql`select count(*)::int from drizzle.__drizzle_migrations`,
  );
  return rows[0]?.count ?? 0;
}

/** Every lasting table, each after those that it refers to. */
export async function tablesInOrder(db: Database): Promise<string[]> {
  const { rows } = await db.execute<{ name: string }>(sql`
    with recursive depths (id, depth) as (
      select oid, 0 from pg_class
      where relnamespace = 'public'::regnamespace and relkind = 'r' and relpersistence = 'p'
      union
      select conrelid, depth + 1 from pg_constraint join depths on confrelid = id
      where contype = 'f' and conrelid <> confrelid)
    select relname::text as name from depths join pg_class on oid = id group by relname order by max(depth), relname`);
  return rows.map(({ name }) => name);
}
