import { minuteMs } from '@petri/contract/berlinTime';
import { skipToken, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { ApiError } from '@/services/apiError';
import { useSession } from '@/store/session';
import { refreshProfile } from './account';

/** Calls back once `end` has passed. Timers stand still while a phone sleeps, so it also looks on waking. */
function whenPassed(end: number, onPassed: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function look(): void {
    clearTimeout(timer);
    const left = end - Date.now();
    if (left > 0) timer = setTimeout(look, Math.min(left, minuteMs));
    else onPassed();
  }
  const appState = AppState.addEventListener('change', look);
  look();
  return () => {
    clearTimeout(timer);
    appState.remove();
  };
}

/** Turns false the moment Pro ends, offline too. It only decides what is shown; the server guards the data. */
export function useIsPro(): boolean {
  // The server's "no" also counts, for a phone whose clock is behind.
  const end = useSession(({ profile }) =>
    profile?.isPro && profile.proUntil ? Date.parse(profile.proUntil) : 0,
  );
  const subscribe = useCallback(
    (onChange: () => void) =>
      end === 0
        ? () => undefined
        : whenPassed(end, () => {
            onChange();
            // The store may have renewed the subscription meanwhile.
            void refreshProfile();
          }),
    [end],
  );
  return useSyncExternalStore(subscribe, () => end > Date.now());
}

type ProQueryOptions<Data> = Omit<UseQueryOptions<Data>, 'queryKey' | 'enabled'> & {
  queryKey: readonly ['pro', ...unknown[]];
  enabled?: boolean;
};

const withheld = { queryKey: ['pro', 'withheld'], queryFn: skipToken } as const;

/** A query behind Pro. Without Pro it requests nothing and gives no data, but the cache keeps what it has. */
export function useProQuery<Data>({
  enabled = true,
  ...options
}: ProQueryOptions<Data>): UseQueryResult<Data> {
  const isPro = useIsPro();
  const query = useQuery<Data>(isPro ? { ...options, enabled } : withheld);
  const { error } = query;
  useEffect(() => {
    if (error instanceof ApiError && error.code === 'pro_required') void refreshProfile();
  }, [error]);
  return query;
}
