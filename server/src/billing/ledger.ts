import type { Provider } from '@petri/contract/billing';
import { id } from '@petri/contract/fields';
import { and, desc, eq, inArray, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { AppContext } from '../platform/context';
import { onlyRow, type Database } from '../platform/database/database';
import { inLedger, settleProUntil } from './proUntil';
import { refusal } from './refusals';
import type { Statement } from './store';
import { purchases } from './tables';

type PurchaseRow = typeof purchases.$inferSelect;

export async function findPurchase(
  db: Database,
  provider: Provider,
  condition: SQL | undefined,
): Promise<PurchaseRow | undefined> {
  const [row] = await db
    .select()
    .from(purchases)
    .where(and(eq(purchases.provider, provider), condition))
    .orderBy(desc(purchases.statedAt))
    .limit(1);
  return row;
}

/** The account named at purchase or, once that is deleted, the one that restored the subscription. */
async function findOwner(tx: Database, statement: Statement): Promise<string | null> {
  const { provider, accountId, subscriptionId, replaces } = statement;
  const named = id.safeParse(accountId).data;
  const [buyer] = named ? await tx.select({ id: users.id }).from(users).where(eq(users.id, named)) : [];
  if (buyer) return buyer.id;
  const related = or(
    inArray(purchases.subscriptionId, [subscriptionId, replaces ?? subscriptionId]),
    eq(purchases.replaces, subscriptionId),
  );
  return (await findPurchase(tx, provider, and(related, isNotNull(purchases.userId))))?.userId ?? null;
}

function isNews(statement: Statement, known: PurchaseRow): boolean {
  const gap = statement.statedAt.getTime() - known.statedAt.getTime();
  return gap > 0 || (gap === 0 && known.status !== 'refunded');
}

/** Google may go on calling a replaced token active, so a replacement ends it here for good. */
async function endReplaced(tx: Database, { provider, transactionId, replaces }: Statement): Promise<void> {
  const successor = await findPurchase(tx, provider, eq(purchases.replaces, transactionId));
  const tokens = [successor && transactionId, replaces].filter((token) => token != null);
  const endedAt = sql`(select min(stated_at) from purchases later where later.replaces = purchases.transaction_id)`;
  const ended = await tx
    .update(purchases)
    .set({ status: 'expired', periodEnd: sql`least(${purchases.periodEnd}, ${endedAt})`, recheckAt: null })
    .where(and(eq(purchases.provider, provider), inArray(purchases.transactionId, tokens)))
    .returning({ userId: purchases.userId });
  for (const { userId } of ended) if (userId) await settleProUntil(tx, userId);
}

/**
 * Books what a store says, in whatever order and however often it arrives.
 * `claimant` is the user who sent the receipt; a notification has none.
 */
export async function recordStatement(
  context: AppContext,
  statement: Statement,
  claimant?: string,
): Promise<{ purchase: PurchaseRow; proUntil: Date | null }> {
  const { accountId, acknowledge, ...facts } = statement;
  const now = context.now();
  // An upgrade or a revocation ends a period before its date.
  if (facts.status === 'expired' && facts.periodEnd > now) facts.periodEnd = now;
  const thisTransaction = eq(purchases.transactionId, facts.transactionId);

  const booked = await inLedger(context.db, async (tx) => {
    const known = await findPurchase(tx, facts.provider, thisTransaction);
    const userId = known?.userId ?? (await findOwner(tx, statement)) ?? claimant ?? null;
    if (claimant && userId !== claimant) throw refusal('receipt_other_account');

    const set = !known || isNews(statement, known) ? { ...facts, userId } : { userId };
    const saved = await tx
      .insert(purchases)
      .values({ ...facts, userId })
      .onConflictDoUpdate({ target: [purchases.provider, purchases.transactionId], set })
      .returning({ id: purchases.id });
    await endReplaced(tx, statement);
    const rows = await tx
      .select()
      .from(purchases)
      .where(eq(purchases.id, onlyRow(saved).id));
    return { purchase: onlyRow(rows), proUntil: userId ? await settleProUntil(tx, userId) : null };
  });

  // The purchase stands either way, and its recheck tries again.
  await acknowledge?.().catch((err: unknown) =>
    context.log.warn({ err }, 'could not acknowledge a purchase'),
  );
  return booked;
}
