import type { X509Certificate } from 'node:crypto';
import { proProducts, type PurchaseStatus } from '@petri/contract/billing';
import * as z from 'zod';
import { refusal } from './refusals';
import { readSignedPayload } from './signedPayload';
import type { Statement, Store } from './store';

export interface AppStoreSettings {
  provider: 'app_store' | 'sandbox';
  root: X509Certificate;
  bundleId: string;
  environment: 'Production' | 'Sandbox';
}

export interface AppStore extends Store {
  /** Null for a notification that says nothing about a transaction. */
  readNotification(signedPayload: string, now: Date): Promise<Statement | null>;
}

const instant = z.number().transform((milliseconds) => new Date(milliseconds));

const origin = z.object({ bundleId: z.string(), environment: z.string() });

const transaction = z.object({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  productId: z.enum(proProducts),
  appAccountToken: z.string().optional(),
  signedDate: instant,
  expiresDate: instant,
  revocationDate: instant.optional(),
  isUpgraded: z.boolean().optional(),
});
export type SignedTransaction = z.input<typeof transaction> & z.input<typeof origin>;

const notification = z.object({
  data: z.object({ signedTransactionInfo: z.string().optional() }).optional(),
});

function statusOf(signed: z.output<typeof transaction>, now: Date): PurchaseStatus {
  if (signed.revocationDate) return 'refunded';
  return signed.isUpgraded || signed.expiresDate <= now ? 'expired' : 'active';
}

export function createAppStore(settings: AppStoreSettings): AppStore {
  async function read<Content>(jws: string, schema: z.ZodType<Content>): Promise<Content> {
    try {
      return schema.parse(await readSignedPayload(jws, settings.root));
    } catch (cause) {
      throw refusal('receipt_invalid', cause);
    }
  }

  async function validate(receipt: string, now: Date): Promise<Statement> {
    const content = await read(receipt, origin.loose());
    if (content.bundleId !== settings.bundleId) throw refusal('receipt_other_app');
    if (content.environment !== settings.environment) throw refusal('receipt_other_environment');
    const { data: signed, error } = transaction.safeParse(content);
    if (error) throw refusal('receipt_other_product', error);
    return {
      provider: settings.provider,
      transactionId: signed.transactionId,
      subscriptionId: signed.originalTransactionId,
      replaces: null,
      accountId: signed.appAccountToken ?? null,
      product: signed.productId,
      status: statusOf(signed, now),
      periodEnd: signed.expiresDate,
      statedAt: signed.signedDate,
      recheckAt: null,
    };
  }

  return {
    validate,
    // The transaction inside carries the whole state, so the type of notification does not matter.
    async readNotification(signedPayload, now) {
      const receipt = (await read(signedPayload, notification)).data?.signedTransactionInfo;
      return receipt ? validate(receipt, now) : null;
    },
  };
}
