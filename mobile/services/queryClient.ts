import { dayMs } from '@petri/contract/berlinTime';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import { showToast } from '@/store/overlays';
import { errorText } from './errorText';
import { isRefusal } from './apiError';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist: false` keeps a query out of the offline cache. */
    queryMeta: { persist?: boolean };
    /** `ownErrors` says that the screen shows a failure itself. */
    mutationMeta: { ownErrors?: boolean };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 15_000,
      // What is collected in memory also leaves the offline cache.
      gcTime: 14 * dayMs,
      retry: (failures, error) => failures < 2 && !isRefusal(error),
    },
    // A write fails at once when offline instead of waiting unseen.
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onError(error, _variables, _context, mutation) {
      if (!mutation.meta?.ownErrors) showToast(errorText(error), 'error');
    },
  }),
});
