import type { Provider } from '@petri/contract/billing';
import type { Billing } from './billing';
import { sandboxBilling } from './sandbox';

/** The stores that this build can talk to, best first. A build for the App Store or Google Play adds its own. */
const stores: Billing[] = [sandboxBilling];

/** The store to buy from, given those that the server accepts. */
export function storeAmong(accepted: Provider[]): Billing | undefined {
  return stores.find(({ provider }) => accepted.includes(provider));
}
