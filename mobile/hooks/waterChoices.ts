import { hourMs } from '@petri/contract/berlinTime';
import { foldText } from '@petri/contract/folding';
import { kilometresBetween, type Position } from '@petri/contract/geo';
import type { Water } from '@petri/contract/water';
import { searchWaters } from '@petri/contract/waters';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { useIsOnline } from '@/services/connectivity';
import type { NamedWater } from '@/services/drafts/draftFormat';
import { currentPosition, lastKnownPosition } from '@/services/location';
import { useAccountId } from '@/store/session';
import { queryClient } from '@/services/queryClient';
import { useDebounced } from './debounce';
import { itemsOf } from './paging';
import { useSavedWaters } from './waters';

/** A water that the angler used before is known by name only. */
export type WaterChoice = NamedWater & Partial<Water> & { km?: number };

const shownCount = 30;

/** About a kilometre: enough to find waters, and too coarse to give a spot away in a server's log. */
function coarse({ lat, lng }: Position): Position {
  return { lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) };
}

/** The waters around the last known position, fetched while there is a signal and kept for when there is none. */
export function useSurroundingWaters(): Water[] {
  const { data = [] } = useQuery<Water[]>({
    queryKey: ['waters', 'surrounding'],
    async queryFn({ signal }) {
      const position = (await lastKnownPosition()) ?? (await currentPosition({ ask: false }));
      if (!position) return [];
      return (await api(searchWaters, { query: { ...coarse(position), limit: 100 } }, { signal })).items;
    },
    enabled: useAccountId() !== null,
    staleTime: (query) => (query.state.data?.length ? hourMs : 0),
  });
  return data;
}

function viewedWaters(): Water[] {
  return queryClient
    .getQueriesData<Water>({ queryKey: ['waters', 'detail'] })
    .flatMap(([, viewed]) => viewed ?? []);
}

interface WaterChoices {
  waters: WaterChoice[];
  searching: boolean;
  /** The server was out of reach, so these are the waters that the device knows. */
  knownOnly: boolean;
}

/** Waters that match the text or, without one, those nearest to `near`. Without either, the known ones. */
export function useWaterChoices(typed: string, near: Position | null, used: NamedWater[]): WaterChoices {
  const online = useIsOnline();
  const surrounding = useSurroundingWaters();
  const saved = itemsOf(useSavedWaters().data);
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

  // An answer for this position stays useful when the signal goes.
  const nearest = queryClient.getQueryData<Water[]>(['waters', 'choices', { ...query, q: undefined }]) ?? [];
  const known = new Map<string, WaterChoice>(
    [...used, ...saved, ...viewedWaters(), ...surrounding, ...nearest].map((one) => [one.id, one]),
  );
  const words = foldText(typed).split(' ');
  const matching = [...known.values()].filter(({ name }) =>
    words.every((word) => foldText(name).includes(word)),
  );
  const knownOnly = !online || search.failureCount > 0;
  const found: WaterChoice[] = (asks && !knownOnly && search.data) || matching;
  const waters = found.map((one) => {
    const { lat, lng } = one;
    return near && lat !== undefined && lng !== undefined
      ? { ...one, km: kilometresBetween(near, { lat, lng }) }
      : one;
  });
  if (near && !q) waters.sort((a, b) => (a.km ?? Number.MAX_VALUE) - (b.km ?? Number.MAX_VALUE));
  return {
    waters: waters.slice(0, shownCount),
    searching: !knownOnly && (search.isFetching || q !== typed.trim()),
    knownOnly,
  };
}
