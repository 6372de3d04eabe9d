import { hourMs } from '@petri/contract/berlinTime';
import {
  getSandboxReceipts,
  getStores,
  notifyFromAppStore,
  notifyFromGooglePlay,
  orderInSandbox,
  providers,
  submitReceipt,
  triggerSandboxEvent,
} from '@petri/contract/billing';
import type { Wording } from '@petri/contract/language';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../platform/context';
import { languageOf, type Router } from '../platform/http/router';
import { spend, type RateLimit } from '../platform/rateLimit';
import { notifiedToken } from './googlePlay';
import { findPurchase, recordStatement } from './ledger';
import { refusal } from './refusals';
import type { Sandbox } from './sandbox';
import { requireStore, storesOf } from './stores';
import { purchases } from './tables';

// Each of these may cost a call from Google's quota.
const receiptsPerUser: RateLimit = { name: 'receipts', max: 120, windowMs: hourMs };
const notificationsPerToken: RateLimit = { name: 'play_notifications', max: 60, windowMs: hourMs };

const declined: Wording = {
  en: 'The sandbox store declined the payment. Nothing was charged.',
  de: 'Der Test-Store hat die Zahlung abgelehnt. Es wurde nichts abgebucht.',
};

function sandboxRoutes(router: Router, sandbox: Sandbox): void {
  router.handle(orderInSandbox, async ({ body, viewer, request }) => {
    if (body.decision === 'decline')
      return { status: 'declined' as const, message: declined[languageOf(request)] };
    if (body.decision === 'pending') return { status: 'pending' as const };
    return { status: 'approved' as const, receipt: await sandbox.buy(viewer.id, body.product) };
  });
  router.handle(getSandboxReceipts, async ({ viewer }) => ({ receipts: await sandbox.receipts(viewer.id) }));
  router.handle(triggerSandboxEvent, ({ body, viewer }) => sandbox.trigger(viewer.id, body.event));
}

export async function billingRoutes(router: Router, context: AppContext): Promise<void> {
  const stores = await storesOf(context);
  if (stores.sandbox) sandboxRoutes(router, stores.sandbox);

  /** The caller learns only that a store refused. The operator needs the cause. */
  function logCause(err: Error): never {
    if (err.cause) context.log.warn({ err }, 'refused a receipt');
    throw err;
  }

  router.handle(getStores, () => ({ providers: providers.filter((provider) => stores[provider]) }));

  router.handle(submitReceipt, async ({ body, viewer }) => {
    await spend(context, receiptsPerUser, viewer.id);
    const store = await requireStore(context, body.provider);
    const statement = await store.validate(body.receipt, context.now()).catch(logCause);
    const { purchase, proUntil } = await recordStatement(context, statement, viewer.id);
    if (purchase.status === 'refunded') throw refusal('receipt_refunded');
    return {
      purchase: { ...purchase, periodEnd: purchase.periodEnd.toISOString() },
      proUntil: proUntil?.toISOString() ?? null,
    };
  });

  router.handle(notifyFromAppStore, async ({ body }) => {
    const store = await requireStore(context, 'app_store');
    const statement = await store.readNotification(body.signedPayload, context.now()).catch(logCause);
    if (statement) await recordStatement(context, statement);
  });

  // Anyone could send this, so it is only a hint to ask Google about a token that we know.
  router.handle(notifyFromGooglePlay, async ({ body }) => {
    const store = await requireStore(context, 'google_play');
    const token = notifiedToken(body.message.data);
    if (!token || !(await findPurchase(context.db, 'google_play', eq(purchases.transactionId, token))))
      return;
    await spend(context, notificationsPerToken, token);
    await recordStatement(context, await store.validate(token, context.now()).catch(logCause));
  });
}
