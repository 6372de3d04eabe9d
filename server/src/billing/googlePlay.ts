import { proProducts, type PurchaseStatus } from '@petri/contract/billing';
import * as z from 'zod';
import { createPurchasesApi, type GooglePlayAccess } from './googlePlayApi';
import { refusal } from './refusals';
import type { Store } from './store';

const subscription = z.object({
  subscriptionState: z.string().transform((state) => state.replace('SUBSCRIPTION_STATE_', '')),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() })),
});

const proItem = z.object({ productId: z.enum(proProducts), expiryTime: z.date().optional() });

const aboutToken = z.object({ purchaseToken: z.string().regex(/^[\w.-]+$/) }).optional();
const notification = z.object({
  subscriptionNotification: aboutToken,
  voidedPurchaseNotification: aboutToken,
});

// A cancelled subscription runs to the end of its paid period.
const entitledStates = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'];
const pendingRecheckMs = 3_600_000;

function statusOf(state: string, periodEnd: Date, now: Date): PurchaseStatus {
  if (state === 'PENDING') return 'pending';
  return entitledStates.includes(state) && periodEnd > now ? 'active' : 'expired';
}

/** The purchase token that a notification's `data` names, if any. */
export function notifiedToken(data: string): string | undefined {
  try {
    const content = notification.parse(JSON.parse(Buffer.from(data, 'base64').toString()));
    return (content.subscriptionNotification ?? content.voidedPurchaseNotification)?.purchaseToken;
  } catch (cause) {
    throw refusal('receipt_invalid', cause);
  }
}

export function createGooglePlay(access: GooglePlayAccess, acceptTestPurchases: boolean): Store {
  const api = createPurchasesApi(access);
  return {
    async validate(token, now) {
      const tokenPath = `tokens/${encodeURIComponent(token)}`;
      const answer = subscription.parse(await api('GET', `subscriptionsv2/${tokenPath}`, now));
      if (answer.testPurchase && !acceptTestPurchases) throw refusal('receipt_other_environment');

      // While a change of plan is deferred there are two items, and the coming one has no expiry yet.
      const [item] = answer.lineItems
        .flatMap((line) => proItem.safeParse(line).data ?? [])
        .sort((a, b) => Number(b.expiryTime ?? 0) - Number(a.expiryTime ?? 0));
      if (!item) throw refusal('receipt_other_product');

      const periodEnd = item.expiryTime ?? now;
      const status = statusOf(answer.subscriptionState, periodEnd, now);
      const paid = !answer.subscriptionState.startsWith('PENDING');
      const unacknowledged =
        status === 'active' && answer.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
      const recheckAt: Partial<Record<PurchaseStatus, Date>> = {
        // Google refunds what is not acknowledged in three days, so look again whether it arrived.
        active: unacknowledged ? now : periodEnd,
        pending: new Date(now.getTime() + pendingRecheckMs),
      };
      const acknowledge = async (): Promise<void> => {
        await api('POST', `subscriptions/${item.productId}/${tokenPath}:acknowledge`, now);
      };

      return {
        provider: 'google_play',
        transactionId: token,
        subscriptionId: token,
        replaces: (paid && answer.linkedPurchaseToken) || null,
        accountId: answer.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
        product: item.productId,
        status,
        periodEnd,
        statedAt: now,
        recheckAt: recheckAt[status] ?? null,
        acknowledge: unacknowledged ? acknowledge : undefined,
      };
    },
  };
}
