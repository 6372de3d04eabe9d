import { hourMs } from '@petri/contract/berlinTime';
import { kilometresBetween, type Position } from '@petri/contract/geo';
import type { Water } from '@petri/contract/water';
import { searchWaters } from '@petri/contract/waters';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import type { NamedWater } from '@/services/drafts/draftFormat';
import { currentPosition, lastKnownPosition } from '@/services/location';
import { matchWaters } from '@/services/matchWaters';
import { useAccountId } from '@/store/session';
import { itemsOf } from './paging';
import { useViewedWaters } from './viewedWaters';
import { useSavedWaters } from './waters';
import { coarse, useWaterSearch } from './waterSearch';

/** A water that the angler used before is known by name only. */
type WaterChoice = NamedWater & Partial<Water> & { km?: number };

const shownCount = 30;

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

interface WaterChoices {
  waters: WaterChoice[];
  searching: boolean;
  /** The server was out of reach, so these are the waters that the device knows. */
  knownOnly: boolean;
}

/** Waters that match the text or, without one, those nearest to `near`. Without either, the known ones. */
export function useWaterChoices(typed: string, near: Position | null, used: NamedWater[]): WaterChoices {
  const surrounding = useSurroundingWaters();
  const saved = itemsOf(useSavedWaters().data);
  const viewed = useViewedWaters();
  const search = useWaterSearch(typed, near);
  const known = new Map<string, WaterChoice>(
    [...used, ...saved, ...viewed, ...surrounding, ...search.nearest].map((one) => [one.id, one]),
  );
  const found: WaterChoice[] = search.found ?? matchWaters([...known.values()], typed);
  const waters = found.map((one) => {
    const { lat, lng } = one;
    return near && lat !== undefined && lng !== undefined
      ? { ...one, km: kilometresBetween(near, { lat, lng }) }
      : one;
  });
  if (near && !typed.trim()) waters.sort((a, b) => (a.km ?? Number.MAX_VALUE) - (b.km ?? Number.MAX_VALUE));
  return {
    waters: waters.slice(0, shownCount),
    searching: search.searching,
    knownOnly: search.unreachable,
  };
}
