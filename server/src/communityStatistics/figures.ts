import {
  communityRules,
  shareKeys,
  type CommunityAnswer,
  type CommunityFigures,
} from '@petri/contract/communityStatistics';
import { isKnownTerm, toTerm } from '@petri/contract/vocabulary';
import type { AppContext } from '../platform/context';
import { countsOf, histogram, totalOf, type Count, type Facet, type Selection } from './counts';

const shownFacets: Facet[] = ['bait', 'method', 'hour', 'spot', 'species', 'water'];

/** Free text may come from a private catch, so it never leaves the server. */
function sharesOf(kind: 'bait' | 'method', rows: Count[]): CommunityFigures['byBait'] {
  const counts = new Map<string, number>();
  for (const { value, count } of rows) {
    const key = value === '' ? shareKeys.notStated : isKnownTerm(kind, value) ? value : shareKeys.other;
    counts.set(key, (counts.get(key) ?? 0) + count);
  }
  return Array.from(counts, ([key, count]) => ({ key, count })).sort((a, b) => b.count - a.count);
}

function toSpot({ value, count }: Count): CommunityFigures['bestSpots'][number] {
  const [lat, lng] = value.split(',');
  return { lat: Number(lat), lng: Number(lng), count };
}

export async function communityFiguresOf(context: AppContext, asked: Selection): Promise<CommunityAnswer> {
  const species = asked.species ? toTerm('species', asked.species) : undefined;
  if (species !== undefined && !isKnownTerm('species', species)) return { enoughData: false };

  const counts = await countsOf(context, { ...asked, species }, shownFacets);
  const total = totalOf(counts);
  if (total < communityRules.leastCatches) return { enoughData: false };

  const rows = (facet: Facet): Count[] => counts.filter((row) => row.facet === facet);
  return {
    enoughData: true,
    total,
    byBait: sharesOf('bait', rows('bait')),
    byMethod: sharesOf('method', rows('method')),
    byHour: histogram(counts, 'hour'),
    bestSpots: rows('spot').map(toSpot),
    bySpecies: rows('species')
      .filter(({ value }) => isKnownTerm('species', value))
      .map(({ value, count }) => ({ key: value, count })),
    bestWaters: rows('water').flatMap(({ value, name, count }) => (name ? { id: value, name, count } : [])),
  };
}
