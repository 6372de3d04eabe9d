import { minuteMs } from '@petri/contract/berlinTime';
import { lte, sql } from 'drizzle-orm';
import type { AppContext } from './context';
import { recurringJob } from './jobs';
import type { Subject } from './subject';
import { rateCounters } from './tables';

/** The embedded database has no background process that would do this. */
async function vacuumAndCheckpoint({ db, embedded }: AppContext): Promise<void> {
  if (!embedded) return;
  const tables = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  // Table by table, so that requests get their turn in between.
  for (const { name } of tables.rows) await db.execute(sql`vacuum analyze ${sql.identifier(name)}`);
  await db.execute(sql`checkpoint`);
}

export const upkeep: Subject = {
  jobs: [
    recurringJob('upkeep.vacuum', 30 * minuteMs, vacuumAndCheckpoint),
    recurringJob('upkeep.rate_counters', 30 * minuteMs, ({ db, now }) =>
      db.delete(rateCounters).where(lte(rateCounters.resetAt, now())),
    ),
  ],
};
