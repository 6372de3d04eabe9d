import type { ProProduct, Provider } from '@petri/contract/billing';

export interface Offer {
  product: ProProduct;
  /** As the store words it, with its currency. */
  price: string;
}

export type PurchaseResult =
  | { status: 'approved'; receipt: string }
  | { status: 'declined'; message: string }
  | { status: 'pending' }
  | { status: 'cancelled' };

/** The device's side of a store. A receipt is a signed transaction or a purchase token. */
export interface Billing {
  provider: Provider;
  getProducts(): Promise<Offer[]>;
  /** Must give the store `currentAccountId()` as `appAccountToken` or `obfuscatedAccountId`. */
  purchase(product: ProProduct): Promise<PurchaseResult>;
  /** The receipts of the store account's running subscriptions. */
  restore(): Promise<string[]>;
}
