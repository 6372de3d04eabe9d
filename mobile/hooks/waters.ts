import type { Water } from '@petri/contract/water';
import {
  getWater,
  listSavedWaters,
  saveWater,
  unsaveWater,
  type WaterWithCredit,
} from '@petri/contract/waters';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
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

export function useSetSaved(id: string): UseMutationResult<undefined, Error, boolean> {
  return useMutation({
    mutationFn: (saved: boolean) => api(saved ? saveWater : unsaveWater, { params: { id } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: savedKey }),
  });
}
