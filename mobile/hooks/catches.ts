import { getCatch, listAnglerCatches, type Catch } from '@petri/contract/catches';
import type { Page } from '@petri/contract/fields';
import { useQuery, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '@/services/api';
import { isRefusal } from '@/services/apiError';
import { accountDrafts } from '@/services/drafts/accountDrafts';
import { catchKeys } from '@/services/drafts/catchChanges';
import { basisOf, type Basis } from '@/services/drafts/outbox';
import type { QueuedDraft } from '@/services/drafts/uploadQueue';
import { queryClient } from '@/services/queryClient';
import { useDrafts } from '@/store/drafts';
import { useAccountId } from '@/store/session';
import { itemsOf, usePagedQuery, type PagedQuery } from './paging';

export function useAnglerCatches(id: string): PagedQuery<Catch> {
  return usePagedQuery(catchKeys.angler(id), (cursor, signal) =>
    api(listAnglerCatches, { params: { id }, query: { cursor } }, { signal }),
  );
}

/** A catch from any list that is loaded, so that its screen opens at once and offline. */
function listedCatch(id: string): Catch | undefined {
  const lists = queryClient.getQueriesData<InfiniteData<Page<Catch>>>({ queryKey: ['catches'] });
  return lists.flatMap(([, list]) => (list?.pages ? itemsOf(list) : [])).find((item) => item.id === id);
}

/** The signed-in account's queue, started if it does not run yet. */
export function useQueueState(): ReturnType<typeof useDrafts.getState> {
  const accountId = useAccountId();
  useEffect(() => void (accountId && accountDrafts()), [accountId]);
  return useDrafts();
}

export interface CatchEntry {
  /** What to show: the waiting draft if there is one, else the published catch. */
  basis: Basis;
  draft: QueuedDraft | undefined;
  /** Undefined for a catch that the server does not have yet. */
  item: Catch | undefined;
  isOwn: boolean;
}

type EntryQuery = Pick<UseQueryResult, 'error' | 'fetchStatus'> & {
  data: CatchEntry | undefined;
  refetch: () => unknown;
};

/** One catch, wherever it is between this device and the server. */
export function useCatchEntry(id: string): EntryQuery {
  const accountId = useAccountId();
  const { drafts, loaded } = useQueueState();
  const ready = loaded || !accountId;
  const draft = drafts.find((waiting) => waiting.id === id && waiting.action === 'publish');
  const asksServer = ready && (!draft || draft.published !== null);
  const { data, error, fetchStatus, refetch } = useQuery({
    queryKey: catchKeys.detail(id),
    queryFn: ({ signal }) => api(getCatch, { params: { id } }, { signal }),
    initialData: () => listedCatch(id),
    initialDataUpdatedAt: 0,
    enabled: asksServer,
  });
  const item = isRefusal(error) ? undefined : data;
  const basis = draft ?? (ready && item ? basisOf(item) : undefined);
  return {
    data: basis && { basis, draft, item, isOwn: draft !== undefined || item?.ownerId === accountId },
    error: draft ? null : error,
    fetchStatus,
    refetch: () => asksServer && refetch(),
  };
}
