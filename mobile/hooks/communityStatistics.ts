import {
  getSpeciesStatistics,
  getWaterStatistics,
  type CommunityAnswer,
} from '@petri/contract/communityStatistics';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/services/api';

/** The figures of a water, of a species, or of a species at a water. */
export function useCommunityFigures(
  waterId: string | undefined,
  species = '',
): UseQueryResult<CommunityAnswer> {
  return useQuery({
    queryKey: ['statistics', 'community', waterId ?? '', species],
    queryFn: ({ signal }) =>
      waterId
        ? api(
            getWaterStatistics,
            { params: { id: waterId }, query: { species: species || undefined } },
            { signal },
          )
        : api(getSpeciesStatistics, { params: { key: species } }, { signal }),
  });
}
