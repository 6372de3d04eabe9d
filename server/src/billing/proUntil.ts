import { and, eq, inArray, max, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { onlyRow, type Database } from '../platform/database/database';
import { purchases } from './tables';

const ledgerLock = 0x70726f;

/** Changes to Pro are rare, so they simply take turns: no claim or refund can overtake another. */
export function inLedger<Result>(db: Database, work: (tx: Database) => Promise<Result>): Promise<Result> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(${ledgerLock})`);
    return work(tx);
  });
}

/** The later of the grant and the paid periods. Expired ones lie in the past, and tell when Pro ended. */
export async function settleProUntil(tx: Database, userId: string): Promise<Date | null> {
  const paidUntil = tx
    .select({ end: max(purchases.periodEnd) })
    .from(purchases)
    .where(and(eq(purchases.userId, userId), inArray(purchases.status, ['active', 'expired'])));
  const settled = await tx
    .update(users)
    .set({ proUntil: sql`greatest(${users.proGrantUntil}, (${paidUntil}))` })
    .where(eq(users.id, userId))
    .returning({ proUntil: users.proUntil });
  return onlyRow(settled).proUntil;
}

export function grantPro(db: Database, userId: string, until: Date): Promise<Date | null> {
  return inLedger(db, async (tx) => {
    await tx.update(users).set({ proGrantUntil: until }).where(eq(users.id, userId));
    return settleProUntil(tx, userId);
  });
}
