import type { Catch } from '@petri/contract/catches';
import type { RouteOutput } from '@petri/contract/route';
import {
  getBeatenBests,
  getMyStatistics,
  getYearCsv,
  getYearTotals,
  listCountedCatches,
  type CatchSelection,
  type PersonalStatisticsAnswer,
  type StatisticsFilter,
} from '@petri/contract/statistics';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/services/api';
import { queryClient } from '@/services/queryClient';
import { shareFile } from '@/services/shareFile';
import { useAccountId } from '@/store/session';
import { usePagedQuery, type PagedQuery } from './paging';

export const personalKey = ['statistics', 'personal'] as const;

/** Replaces the cached charts of every filter, so that none shows again, offline either. */
export function lockStatistics(catchCount: number): void {
  queryClient.setQueriesData<PersonalStatisticsAnswer>(
    { queryKey: personalKey },
    { unlocked: false, catchCount },
  );
  void queryClient.invalidateQueries({ queryKey: personalKey, refetchType: 'none' });
}

export function usePersonalStatistics(filter: StatisticsFilter): UseQueryResult<PersonalStatisticsAnswer> {
  return useQuery({
    queryKey: [...personalKey, filter],
    async queryFn({ signal }) {
      const answer = await api(getMyStatistics, { query: filter }, { signal });
      if (!answer.unlocked) lockStatistics(answer.catchCount);
      return answer;
    },
  });
}

export function useCountedCatches(selection: CatchSelection): PagedQuery<Catch> {
  return usePagedQuery(['catches', 'counted', selection], (cursor, signal) =>
    api(listCountedCatches, { query: { ...selection, cursor } }, { signal }),
  );
}

export function useBeatenBests(item: Catch): RouteOutput<typeof getBeatenBests> | undefined {
  const { id, ownerId, lengthCm, weightKg } = item;
  const enabled = useAccountId() === ownerId && (lengthCm ?? weightKg) !== null;
  const { data } = useQuery({
    queryKey: ['statistics', 'bests', id],
    queryFn: ({ signal }) => api(getBeatenBests, { params: { id } }, { signal }),
    enabled,
  });
  return enabled ? data : undefined;
}

export function useYearTotals(year: number): UseQueryResult<RouteOutput<typeof getYearTotals>> {
  return useQuery({
    queryKey: ['statistics', 'year', year],
    queryFn: ({ signal }) => api(getYearTotals, { params: { year } }, { signal }),
  });
}

export function useYearExport(): UseMutationResult<void, Error, number> {
  return useMutation({
    mutationFn: async (year) =>
      shareFile(`petri-${year}.csv`, await api.blob(getYearCsv, { params: { year } }), 'text/csv'),
  });
}
