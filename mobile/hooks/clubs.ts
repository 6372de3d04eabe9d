import {
  getClub,
  joinClub,
  leaveClub,
  searchClubMembers,
  searchClubs,
  type Club,
} from '@petri/contract/clubs';
import type { Author } from '@petri/contract/profile';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useClubText } from '@/locales/clubs';
import { api } from '@/services/api';
import { queryClient } from '@/services/queryClient';
import { confirm } from '@/store/overlays';
import { updateProfile, useSession } from '@/store/session';
import { usePagedQuery, type PagedQuery } from './paging';

const passing = { meta: { persist: false }, staleTime: 0 };

export function useClubSearch(q: string): PagedQuery<Club> {
  return usePagedQuery(
    ['clubs', 'search', q],
    (cursor, signal) => api(searchClubs, { query: { q, cursor } }, { signal }),
    { ...passing, placeholderData: keepPreviousData },
  );
}

export function useClub(id: string): UseQueryResult<Club> {
  return useQuery({
    queryKey: ['clubs', 'detail', id],
    queryFn: ({ signal }) => api(getClub, { params: { id } }, { signal }),
  });
}

/** Fellow members whose name holds `q`; none while it is undefined. */
export function useFellowMembers(id: string, q: string | undefined): Author[] {
  const { data } = useQuery({
    queryKey: ['clubs', 'members', id, q],
    queryFn: ({ signal }) => api(searchClubMembers, { params: { id }, query: { q } }, { signal }),
    enabled: q !== undefined,
    ...passing,
  });
  return data?.items ?? [];
}

/** Asks first where the angler would lose a club. */
export async function changeMembership(action: 'join' | 'leave', id: string): Promise<void> {
  const t = useClubText.now;
  const { clubId, clubName } = useSession.getState().profile ?? {};
  const joins = action === 'join';
  if (joins && clubId === id) return;
  const question = {
    title: t(joins ? 'changeQuestion' : 'leaveQuestion'),
    message: t('changeHint', { name: clubName ?? '' }),
    confirmLabel: t(joins ? 'change' : 'leave'),
    destructive: !joins,
  };
  if (clubId && !(await confirm(question))) return;
  updateProfile(await api(joins ? joinClub : leaveClub, { params: { id } }));
  queryClient.removeQueries({ queryKey: ['chat', clubId] });
  for (const subject of ['clubs', 'anglers']) void queryClient.invalidateQueries({ queryKey: [subject] });
}

export function useMembership(id: string): UseMutationResult<void, Error, 'join' | 'leave'> {
  return useMutation({ mutationFn: (action) => changeMembership(action, id) });
}
