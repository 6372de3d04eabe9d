import { dayMs } from '@petri/contract/berlinTime';
import type { ProProduct, SandboxEvent } from '@petri/contract/billing';
import { and, desc, eq, gt, isNull, type SQL } from 'drizzle-orm';
import type { AppContext } from '../platform/context';
import { onlyRow } from '../platform/database/database';
import { orNotFound } from '../platform/errors';
import { createAppStore, type SignedTransaction } from './appStore';
import { recordStatement } from './ledger';
import { createSigner } from './signer';
import type { Store } from './store';
import { sandboxOrders } from './tables';

type Order = typeof sandboxOrders.$inferSelect;

/** A store that takes no money. Its receipts have the App Store's format and pass the same checks. */
export interface Sandbox extends Store {
  buy(userId: string, product: ProProduct): Promise<string>;
  receipts(userId: string): Promise<string[]>;
  trigger(userId: string, event: SandboxEvent): Promise<void>;
}

const origin = { bundleId: 'petri.sandbox', environment: 'Sandbox' } as const;
const periodDays: Record<ProProduct, number> = { pro_month: 30, pro_year: 365 };
const receiptsShown = 10;

export async function openSandbox(context: AppContext): Promise<Sandbox> {
  const { db, now } = context;
  const signer = await createSigner();
  const { validate } = createAppStore({ provider: 'sandbox', root: signer.root, ...origin });

  const sign = (order: Order): Promise<string> =>
    signer.sign({
      ...origin,
      transactionId: order.id,
      originalTransactionId: order.subscriptionId,
      productId: order.product,
      appAccountToken: order.userId,
      signedDate: now().getTime(),
      expiresDate: order.expiresAt.getTime(),
      revocationDate: order.revokedAt?.getTime(),
    } satisfies SignedTransaction);

  const running = (userId: string): SQL | undefined =>
    and(
      eq(sandboxOrders.userId, userId),
      gt(sandboxOrders.expiresAt, now()),
      isNull(sandboxOrders.revokedAt),
    );

  const latestOrders = (condition: SQL | undefined, count: number): Promise<Order[]> =>
    db.select().from(sandboxOrders).where(condition).orderBy(desc(sandboxOrders.expiresAt)).limit(count);

  async function book(userId: string, product: ProProduct, previous?: Order): Promise<Order> {
    const start = Math.max(now().getTime(), previous && !previous.revokedAt ? +previous.expiresAt : 0);
    const expiresAt = new Date(start + periodDays[product] * dayMs);
    const order = { userId, product, expiresAt, subscriptionId: previous?.subscriptionId };
    return onlyRow(await db.insert(sandboxOrders).values(order).returning());
  }

  return {
    validate,
    buy: async (userId, product) => sign(await book(userId, product)),
    receipts: async (userId) => Promise.all((await latestOrders(running(userId), receiptsShown)).map(sign)),
    async trigger(userId, event) {
      if (event === 'renew') {
        // Like a renewal whose notification was lost, so that Restore has something to find.
        const last = orNotFound((await latestOrders(eq(sandboxOrders.userId, userId), 1))[0]);
        await book(userId, last.product, last);
        return;
      }
      const change = event === 'refund' ? { revokedAt: now() } : { expiresAt: now() };
      const ended = await db.update(sandboxOrders).set(change).where(running(userId)).returning();
      for (const order of ended) await recordStatement(context, await validate(await sign(order), now()));
    },
  };
}
