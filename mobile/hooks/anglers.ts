import {
  editProfile,
  followAngler,
  getAngler,
  listTowns,
  searchAnglers,
  unfollowAngler,
  type Angler,
  type FoundAngler,
  type HomeTown,
} from '@petri/contract/anglers';
import type { Page } from '@petri/contract/fields';
import type { Position } from '@petri/contract/geo';
import type { RouteInput } from '@petri/contract/route';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '@/services/api';
import { currentPosition } from '@/services/location';
import { queryClient } from '@/services/queryClient';
import { updateProfile, useProfile } from '@/store/session';
import { usePagedQuery, type PagedQuery } from './paging';
import { coarse } from './waterSearch';

const unsaved = { persist: false };

function refreshAnglers(): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: ['catches'] });
  return queryClient.invalidateQueries({ queryKey: ['anglers'] });
}

/** One's own profile is known at once, and offline. */
export function useAngler(id: string): UseQueryResult<Angler> {
  const own = useProfile();
  return useQuery({
    queryKey: ['anglers', 'detail', id],
    queryFn: ({ signal }) => api(getAngler, { params: { id } }, { signal }),
    placeholderData: own?.id === id ? { ...own, followedByMe: false } : undefined,
    staleTime: 0,
  });
}

export function useAnglerSearch(q: string, near: Position | null): PagedQuery<FoundAngler> {
  return usePagedQuery(
    ['anglers', 'search', q, near],
    (cursor, signal) => api(searchAnglers, { query: { q, cursor, ...near } }, { signal }),
    { meta: unsaved },
  );
}

/** The device's position to about a kilometre, which is all that a search by town needs. */
export function useRoughPosition(enabled: boolean): UseQueryResult<Position | null> {
  return useQuery({
    queryKey: ['roughPosition'],
    async queryFn() {
      const fix = await currentPosition();
      return fix && coarse(fix);
    },
    enabled,
    networkMode: 'always',
    refetchOnWindowFocus: false,
    staleTime: 0,
    meta: unsaved,
  });
}

export function useFollowToggle(): UseMutationResult<undefined, Error, Angler> {
  return useMutation({
    mutationFn: ({ id, followedByMe }: Angler) =>
      api(followedByMe ? unfollowAngler : followAngler, { params: { id } }),
    onSuccess: refreshAnglers,
  });
}

export function useTowns(q: string): UseQueryResult<Page<HomeTown>> {
  return useQuery({
    queryKey: ['towns', q],
    queryFn: ({ signal }) => api(listTowns, { query: { q } }, { signal }),
    placeholderData: keepPreviousData,
    meta: unsaved,
  });
}

export async function saveProfile(body: RouteInput<typeof editProfile>['body']): Promise<void> {
  updateProfile(await api(editProfile, { body }));
  void refreshAnglers();
}
