import { berlinZone } from '@petri/contract/berlinTime';
import { leastCatches } from '@petri/contract/catchForecast';
import { and, count, eq, sql } from 'drizzle-orm';
import { catches } from '../catches/tables';
import { perApp, type AppContext } from '../platform/context';
import type { CatchPattern } from './score';

const countStatement = perApp(({ db }) => {
  const wallTime = sql`${catches.caughtAt} at time zone ${sql.raw(`'${berlinZone}'`)}`;
  const hour = sql<number>`date_part('hour', ${wallTime})`;
  const month = sql<number>`date_part('month', ${wallTime})`;
  return db
    .select({ hour, month, count: count() })
    .from(catches)
    .where(
      and(
        eq(catches.waterId, sql.placeholder('waterId')),
        eq(catches.status, 'published'),
        sql`${catches.caughtAt} >= ${sql.placeholder('now')}::timestamptz - interval '3 years'`,
      ),
    )
    .groupBy(hour, month)
    .prepare('catch_pattern');
});

/** When fish were caught at a water in the last three years; null while there are too few to tell. */
export async function catchPatternOf(
  context: AppContext,
  waterId: string,
): Promise<(CatchPattern & { total: number }) | null> {
  const rows = await countStatement(context).execute({ waterId, now: context.now().toISOString() });
  const sum = (counted: typeof rows): number => counted.reduce((total, row) => total + row.count, 0);
  if (sum(rows) < leastCatches) return null;
  return {
    total: sum(rows),
    byHour: Array.from({ length: 24 }, (_, hour) => sum(rows.filter((row) => row.hour === hour))),
    byMonth: Array.from({ length: 12 }, (_, index) => sum(rows.filter((row) => row.month === index + 1))),
  };
}
