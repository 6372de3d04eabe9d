import type { Position } from '@petri/contract/geo';
import type { Water } from '@petri/contract/water';
import { searchWaters } from '@petri/contract/waters';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { useIsOnline } from '@/services/connectivity';
import { currentPosition, lastKnownPosition } from '@/services/location';
import { queryClient } from '@/services/queryClient';
import { useDebounced } from './debounce';

const positionKey = ['waters', 'position'];

/** About a kilometre: enough to find waters, and too coarse to give a spot away in a server's log. */
export function coarse({ lat, lng }: Position): Position {
  return { lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) };
}

/** Where the angler is, as far as that is known without asking. */
export function useKnownPosition(): Position | null {
  const { data = null } = useQuery({
    queryKey: positionKey,
    queryFn: async () => (await currentPosition({ ask: false })) ?? lastKnownPosition(),
    networkMode: 'always',
    meta: { persist: false },
  });
  return data;
}

/** Asks for the permission, and tells whether a position is known now. */
export async function askForPosition(): Promise<boolean> {
  const position = await currentPosition();
  if (position) queryClient.setQueryData(positionKey, position);
  return position !== null;
}

interface WaterSearch {
  /** Undefined while the server has not answered, or there is nothing to ask it. */
  found: Water[] | undefined;
  /** The last answer for this position without a text. It stays useful when the signal goes. */
  nearest: Water[];
  searching: boolean;
  unreachable: boolean;
  /** Given once a search has failed although the device is online. */
  retry: (() => void) | undefined;
}

/** The server's waters for the text or, without one, those nearest to `near`. */
export function useWaterSearch(typed: string, near: Position | null): WaterSearch {
  const online = useIsOnline();
  const q = useDebounced(typed.trim());
  const query = { q: q || undefined, ...(near && coarse(near)) };
  const asks = q !== '' || near !== null;
  const search = useQuery({
    queryKey: ['waters', 'choices', query],
    queryFn: async ({ signal }) => (await api(searchWaters, { query }, { signal })).items,
    enabled: asks,
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
  const unreachable = !online || search.failureCount > 0;
  return {
    found: asks && !unreachable ? search.data : undefined,
    nearest: queryClient.getQueryData<Water[]>(['waters', 'choices', { ...query, q: undefined }]) ?? [],
    searching: !unreachable && (search.isFetching || q !== typed.trim()),
    unreachable,
    retry: online && search.isError ? () => void search.refetch() : undefined,
  };
}
