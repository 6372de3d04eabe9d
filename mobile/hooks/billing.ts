import {
  getStores,
  submitReceipt,
  triggerSandboxEvent,
  type ProProduct,
  type PurchaseStatus,
  type SandboxEvent,
} from '@petri/contract/billing';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/services/api';
import type { Billing, Offer, PurchaseResult } from '@/services/billing/billing';
import { storeAmong } from '@/services/billing/stores';
import { queryClient } from '@/services/queryClient';
import { useLanguage } from '@/store/preferences';
import { refreshProfile } from './account';

export interface Shop {
  store: Billing;
  offers: Offer[];
}

export type Order = { action: 'buy'; product: ProProduct } | { action: 'restore' };

export type Outcome =
  | Exclude<PurchaseResult, { status: 'approved' }>
  | { status: 'bought' | 'restored' | 'nothingToRestore' | 'notRunning' };

/** Null where this build and the server have no store in common. */
export function useShop(): UseQueryResult<Shop | null> {
  return useQuery({
    queryKey: ['billing', 'shop', useLanguage()],
    async queryFn({ signal }) {
      const store = storeAmong((await api(getStores, {}, { signal })).providers);
      return store ? { store, offers: await store.getProducts() } : null;
    },
    meta: { persist: false },
  });
}

async function submit({ provider }: Billing, receipt: string): Promise<PurchaseStatus> {
  return (await api(submitReceipt, { body: { provider, receipt } })).purchase.status;
}

async function buy(store: Billing, product: ProProduct): Promise<Outcome> {
  const result = await store.purchase(product);
  if (result.status !== 'approved') return result;
  const status = await submit(store, result.receipt);
  if (status === 'pending') return { status };
  return { status: status === 'active' ? 'bought' : 'notRunning' };
}

async function restore(store: Billing): Promise<Outcome> {
  // One refused receipt must not keep the others from counting.
  const results = await Promise.allSettled((await store.restore()).map((receipt) => submit(store, receipt)));
  const statuses = results.map((result) => result.status === 'fulfilled' && result.value);
  if (statuses.includes('active')) return { status: 'restored' };
  const refused = results.find((result) => result.status === 'rejected');
  if (refused) throw refused.reason;
  return { status: statuses.includes('pending') ? 'pending' : 'nothingToRestore' };
}

async function reloadPro(): Promise<void> {
  await refreshProfile();
  void queryClient.invalidateQueries({ queryKey: ['pro'] });
}

export function useCheckout(store: Billing): UseMutationResult<Outcome, Error, Order> {
  return useMutation({
    mutationFn: (order) => (order.action === 'buy' ? buy(store, order.product) : restore(store)),
    onSuccess: reloadPro,
    meta: { ownErrors: true },
  });
}

export function useSandboxEvent(): UseMutationResult<undefined, Error, SandboxEvent> {
  return useMutation({
    mutationFn: (event) => api(triggerSandboxEvent, { body: { event } }),
    onSuccess: reloadPro,
  });
}
