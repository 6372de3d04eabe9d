import { eq, sql } from 'drizzle-orm';
import { createHash } from 'node:crypto';
import { perApp, type AppContext } from './context';
import { onlyRow } from './database/database';
import { ApiError } from './errors';
import { rateCounters } from './tables';

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

// Hashed, so that the table holds no e-mail or network address.
const keyOf = (limit: RateLimit, who: string): string =>
  createHash('sha256').update(`${limit.name}\n${who}`).digest('base64url');

const count = perApp(({ db }) => {
  const expired = sql`${rateCounters.resetAt} <= ${sql.placeholder('now')}`;
  return db
    .insert(rateCounters)
    .values({ key: sql.placeholder('key'), count: 1, resetAt: sql.placeholder('resetAt') })
    .onConflictDoUpdate({
      target: rateCounters.key,
      set: {
        count: sql`case when ${expired} then 1 else ${rateCounters.count} + 1 end`,
        resetAt: sql`case when ${expired} then excluded.reset_at else ${rateCounters.resetAt} end`,
      },
    })
    .returning()
    .prepare('count_rate');
});

/** Counts one use across all nodes, and refuses with 429 past the limit. Call it outside transactions. */
export async function spend(context: AppContext, limit: RateLimit, who: string): Promise<void> {
  const now = context.now();
  const resetAt = new Date(now.getTime() + limit.windowMs);
  const counter = onlyRow(await count(context).execute({ key: keyOf(limit, who), now, resetAt }));
  if (counter.count <= limit.max * context.settings.RATE_LIMIT_FACTOR) return;
  const retryAfterSeconds = Math.ceil((counter.resetAt.getTime() - now.getTime()) / 1000);
  const minutes = Math.ceil(retryAfterSeconds / 60);
  const wording = {
    en: `Too many attempts. Try again in ${minutes} min.`,
    de: `Zu viele Versuche. Versuche es in ${minutes} Min. wieder.`,
  };
  throw new ApiError(429, 'rate_limited', wording, { retryAfterSeconds });
}

export async function forgive(context: AppContext, limit: RateLimit, who: string): Promise<void> {
  await context.db.delete(rateCounters).where(eq(rateCounters.key, keyOf(limit, who)));
}
