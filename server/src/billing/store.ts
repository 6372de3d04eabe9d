import type { ProProduct, Provider, PurchaseStatus } from '@petri/contract/billing';

/** What a store vouches for about one transaction, in the same words for every store. */
export interface Statement {
  provider: Provider;
  /** One period in the App Store; the purchase token, which outlasts renewals, in Google Play. */
  transactionId: string;
  /** The same for all periods of a subscription. */
  subscriptionId: string;
  /** The subscription that this one took over from. */
  replaces: string | null;
  /** The user id that the app gave the store at purchase. */
  accountId: string | null;
  product: ProProduct;
  status: PurchaseStatus;
  periodEnd: Date;
  /** When the store said so. The newest statement about a transaction wins. */
  statedAt: Date;
  /** When to ask the store again, for a store that can be asked. */
  recheckAt: Date | null;
  /** Tells the store that the purchase was delivered, if it still waits for that. */
  acknowledge?: () => Promise<void>;
}

export interface Store {
  validate(receipt: string, now: Date): Promise<Statement>;
}
