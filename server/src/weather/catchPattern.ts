import { leastCatches } from '@petri/contract/catchForecast';
import { countsOf, histogram, totalOf } from '../communityStatistics/counts';
import type { AppContext } from '../platform/context';
import type { CatchPattern } from './score';

/** When fish were caught at a water in the last three years; null while there are too few to tell. */
export async function catchPatternOf(
  context: AppContext,
  waterId: string,
): Promise<(CatchPattern & { total: number }) | null> {
  const counts = await countsOf(context, { waterId }, ['hour', 'month']);
  const total = totalOf(counts);
  if (total < leastCatches) return null;
  return { total, byHour: histogram(counts, 'hour'), byMonth: histogram(counts, 'month') };
}
