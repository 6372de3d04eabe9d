import type { Water } from '@petri/contract/water';
import {
  getWater,
  listSavedWaters,
  listWaterPreviews,
  saveWater,
  unsaveWater,
  type WaterPreview,
  type WaterWithCredit,
} from '@petri/contract/waters';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '@/services/api';
import { queryClient } from '@/services/queryClient';
import { useAccountId } from '@/store/session';
import { itemsOf, usePagedQuery, type PagedQuery } from './paging';
import { useViewedWaters } from './viewedWaters';

const savedKey = ['waters', 'saved'];

export function useSavedWaters(): PagedQuery<Water> {
  return usePagedQuery(savedKey, (_, signal) => api(listSavedWaters, {}, { signal }), {
    enabled: useAccountId() !== null,
  });
}

/** A saved or lately viewed water is known at once, and offline. */
export function useWater(id: string): UseQueryResult<WaterWithCredit> {
  const saved = itemsOf(useSavedWaters().data).find((water) => water.id === id);
  const viewed = useViewedWaters().find((water) => water.id === id);
  return useQuery({
    queryKey: ['waters', 'detail', id],
    queryFn: ({ signal }) => api(getWater, { params: { id } }, { signal }),
    placeholderData: viewed ?? (saved && { ...saved, credit: null }),
  });
}

/** The pictures and species of a list's waters. They come after the list, which is usable without them. */
export function useWaterPreviews(
  waters: { id: string }[],
  meta: { persist: boolean },
): (id: string) => WaterPreview | undefined {
  const ids = waters
    .map(({ id }) => id)
    .sort()
    .join(',');
  const { data } = useQuery({
    queryKey: ['waters', 'previews', ids],
    queryFn: async ({ signal }) => (await api(listWaterPreviews, { query: { ids } }, { signal })).items,
    enabled: ids !== '',
    placeholderData: keepPreviousData,
    meta,
  });
  return (id) => data?.find((preview) => preview.id === id);
}

export function useSetSaved(id: string): UseMutationResult<undefined, Error, boolean> {
  return useMutation({
    mutationFn: (saved: boolean) => api(saved ? saveWater : unsaveWater, { params: { id } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: savedKey }),
  });
}
