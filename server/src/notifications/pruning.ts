import { dayMs } from '@petri/contract/berlinTime';
import { and, gt, lt, lte, or, sql } from 'drizzle-orm';
import { catches } from '../catches/tables';
import type { AppContext } from '../platform/context';
import { comments } from '../social/tables';
import { notifications } from './tables';

const keptDays = 90;
const { id, type, refId, sourceId, createdAt } = notifications;

/** What is only hidden, private or unliked can come back, and must not notify a second time. */
const causeDeleted = sql`(
  (${type} in ('catch', 'like') and not exists (select from ${catches} where ${catches.id} = ${refId}))
  or (${type} = 'comment' and not exists (select from ${comments} where ${comments.id} = ${sourceId})))`;

/** Walks the table in batches, so that requests get their turn in between. */
export async function pruneNotifications({ db, now }: AppContext, batchSize = 2000): Promise<void> {
  const spent = or(lt(createdAt, new Date(now().getTime() - keptDays * dayMs)), causeDeleted);
  let after: string | undefined;
  do {
    const rest = after ? gt(id, after) : undefined;
    const [last] = await db
      .select({ id })
      .from(notifications)
      .where(rest)
      .orderBy(id)
      .offset(batchSize - 1)
      .limit(1);
    await db.delete(notifications).where(and(rest, last && lte(id, last.id), spent));
    after = last?.id;
  } while (after);
}
