import type { WaterWithCredit } from '@petri/contract/waters';
import { skipToken, useQuery } from '@tanstack/react-query';
import { queryClient } from '@/services/queryClient';

const keptCount = 20;
/** The list lives among the queries, so it is kept offline and leaves with the account as they do. */
const viewedKey = ['waters', 'viewed'];

/** The last viewed first. */
export function useViewedWaters(): WaterWithCredit[] {
  return useQuery<WaterWithCredit[]>({ queryKey: viewedKey, queryFn: skipToken }).data ?? [];
}

export function rememberViewed(water: WaterWithCredit): void {
  queryClient.setQueryData<WaterWithCredit[]>(viewedKey, (before = []) =>
    [water, ...before.filter(({ id }) => id !== water.id)].slice(0, keptCount),
  );
}
