import { hourMs, minuteMs } from '@petri/contract/berlinTime';
import { and, eq, lte } from 'drizzle-orm';
import type { AppContext } from '../platform/context';
import { ApiError } from '../platform/errors';
import { recordStatement } from './ledger';
import { storesOf } from './stores';
import { purchases } from './tables';

export const recheckEveryMs = 5 * minuteMs;
const batchSize = 200;

/** Marks ended periods, and asks Google Play about the subscriptions that are due. */
export async function recheckPurchases(context: AppContext): Promise<void> {
  const { db, now, log } = context;
  await db
    .update(purchases)
    .set({ status: 'expired' })
    .where(and(eq(purchases.status, 'active'), lte(purchases.periodEnd, now())));

  const play = (await storesOf(context)).google_play;
  if (!play) return;
  // Looking ahead finds a renewal before the period ends, so that Pro has no gap.
  const due = await db
    .select({ id: purchases.id, token: purchases.transactionId })
    .from(purchases)
    .where(lte(purchases.recheckAt, new Date(now().getTime() + 2 * recheckEveryMs)))
    .orderBy(purchases.recheckAt)
    .limit(batchSize);

  for (const { id, token } of due) {
    try {
      await recordStatement(context, await play.validate(token, now()));
    } catch (err) {
      log.warn({ err, purchaseId: id }, 'could not recheck a purchase');
      // Everything stays due for the next run.
      if (err instanceof ApiError && err.code === 'store_unreachable') return;
      const recheckAt = err instanceof ApiError ? null : new Date(now().getTime() + hourMs);
      await db.update(purchases).set({ recheckAt }).where(eq(purchases.id, id));
    }
  }
}
