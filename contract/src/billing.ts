import * as z from 'zod';
import { ref, time } from './fields';
import { defineRoute } from './route';

export const proProducts = ['pro_month', 'pro_year'] as const;
export type ProProduct = (typeof proProducts)[number];

export const providers = ['app_store', 'google_play', 'sandbox'] as const;
export type Provider = (typeof providers)[number];

export const purchaseStatuses = ['pending', 'active', 'expired', 'refunded'] as const;
export type PurchaseStatus = (typeof purchaseStatuses)[number];

const purchase = z.object({
  id: ref,
  product: z.enum(proProducts),
  provider: z.enum(providers),
  status: z.enum(purchaseStatuses),
  periodEnd: time,
});

// A signed transaction with its three certificates is about 6 kB. A notification nests two of them.
const receipt = z.string().regex(/^[\w.-]{1,20000}$/);
const notification = z.string().min(1).max(60_000);

export const getStores = defineRoute({
  method: 'GET',
  path: '/billing/stores',
  summary: 'The stores whose receipts this server accepts',
  access: 'public',
  response: z.object({ providers: z.array(z.enum(providers)) }),
});

export const submitReceipt = defineRoute({
  method: 'POST',
  path: '/billing/receipts',
  summary: 'Validate a signed transaction or a purchase token, and apply it to this account',
  access: 'user',
  // The store has taken the money already, and a ban does not stop anyone from reading.
  allowBanned: true,
  body: z.object({ provider: z.enum(providers), receipt }),
  response: z.object({ purchase, proUntil: time.nullable() }),
});

export const notifyFromAppStore = defineRoute({
  method: 'POST',
  path: '/billing/notifications/app-store',
  summary: 'App Store Server Notifications, version 2',
  access: 'public',
  body: z.object({ signedPayload: notification }),
});

export const notifyFromGooglePlay = defineRoute({
  method: 'POST',
  path: '/billing/notifications/google-play',
  summary: "Google Play's real-time developer notifications, pushed by Pub/Sub",
  access: 'public',
  body: z.object({ message: z.object({ data: notification }) }),
});

const sandboxDecisions = ['approve', 'decline', 'pending'] as const;
export type SandboxDecision = (typeof sandboxDecisions)[number];

export const sandboxEvents = ['renew', 'expire', 'refund'] as const;
export type SandboxEvent = (typeof sandboxEvents)[number];

export const orderInSandbox = defineRoute({
  method: 'POST',
  path: '/billing/sandbox/orders',
  summary: 'Buy in the sandbox store, which answers as told (demo and test mode only)',
  access: 'user',
  allowBanned: true,
  body: z.object({ product: z.enum(proProducts), decision: z.enum(sandboxDecisions).default('approve') }),
  response: z.discriminatedUnion('status', [
    z.object({ status: z.literal('approved'), receipt: z.string() }),
    z.object({ status: z.literal('declined'), message: z.string() }),
    z.object({ status: z.literal('pending') }),
  ]),
});

export const getSandboxReceipts = defineRoute({
  method: 'GET',
  path: '/billing/sandbox/receipts',
  summary: 'Receipts of the running sandbox subscriptions, for Restore (demo and test mode only)',
  access: 'user',
  response: z.object({ receipts: z.array(z.string()) }),
});

export const triggerSandboxEvent = defineRoute({
  method: 'POST',
  path: '/billing/sandbox/events',
  summary: 'Renew, end or refund the sandbox subscription (demo and test mode only)',
  access: 'user',
  allowBanned: true,
  body: z.object({ event: z.enum(sandboxEvents) }),
});
