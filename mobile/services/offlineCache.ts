import {
  dehydrate,
  hydrate,
  type DehydratedState,
  type InfiniteData,
  type Query,
} from '@tanstack/react-query';
import { AppState } from 'react-native';
import { currentAccountId, onAccountChange } from '@/store/session';
import { isRefusal } from './apiError';
import { queryClient } from './queryClient';
import { storedValue } from './storedValue';

type Entry = DehydratedState['queries'][number];

// Android reads at most 2 MB an entry, and drafts share the 5 to 6 MB that a browser or Android allows.
const limits = { characters: 900_000, pages: 10, saveDelayMs: 400 };
/** What an angler needs at the water goes in before anything else. */
const firstSubjects: unknown[] = ['pro', 'catches', 'statistics'];

const stored = storedValue<{ accountId: string | null; queries: Entry[] }>('queries', 1);

function worthKeeping({ state, meta }: Query): boolean {
  const withdrawn = isRefusal(state.error) && state.error.code !== 'pro_required';
  return state.data !== undefined && meta?.persist !== false && !withdrawn;
}

function firstPages(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return data;
  return { pages: pages.slice(0, limits.pages), pageParams: pageParams.slice(0, limits.pages) };
}

/** Data whose refetch failed is still good data, so the failure is not stored with it. */
function asLoaded({ promise: _promise, ...entry }: Entry): Entry {
  const calm = { status: 'success', fetchStatus: 'idle', error: null, fetchFailureReason: null } as const;
  // Marked as outdated, it is shown at once after a start and fetched again.
  return {
    ...entry,
    state: { ...entry.state, ...calm, isInvalidated: true, data: firstPages(entry.state.data) },
  };
}

function save(): Promise<void> {
  const rank = (entry: Entry): number => Number(firstSubjects.includes(entry.queryKey[0]));
  let room = limits.characters;
  const queries = dehydrate(queryClient, { shouldDehydrateQuery: worthKeeping })
    .queries.sort((a, b) => rank(b) - rank(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map(asLoaded)
    .filter((entry) => {
      const size = JSON.stringify(entry).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return stored.write({ accountId: currentAccountId(), queries });
}

export async function restoreOfflineCache(): Promise<void> {
  const cache = await stored.read();
  if (cache?.accountId === currentAccountId()) hydrate(queryClient, { queries: cache.queries });
}

/** Keeps loaded data on the device, and drops all of it when the account changes. Returns the way to stop. */
export function keepOfflineCache(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flush(): void {
    if (timer === undefined) return;
    clearTimeout(timer);
    timer = undefined;
    void save();
  }

  const stopWatchingQueries = queryClient.getQueryCache().subscribe((event) => {
    const settled = event.type === 'updated' && ['success', 'error'].includes(event.action.type);
    if (settled || event.type === 'removed') timer ??= setTimeout(flush, limits.saveDelayMs);
  });
  const stopWatchingAccount = onAccountChange(() => {
    queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
    // A reset goes back to a query's first state, which for a restored query is the old account's data.
    for (const query of queryClient.getQueryCache().getAll()) {
      void query.cancel({ silent: true });
      query.setState({
        data: undefined,
        dataUpdatedAt: 0,
        error: null,
        status: 'pending',
        fetchStatus: 'idle',
      });
    }
    void queryClient.invalidateQueries();
    void stored.remove();
  });
  const appState = AppState.addEventListener('change', flush);
  // Only browsers have this event; a reload gives no other warning.
  globalThis.addEventListener?.('pagehide', flush);

  return () => {
    clearTimeout(timer);
    stopWatchingQueries();
    stopWatchingAccount();
    appState.remove();
  };
}
