import type { Water } from '@petri/contract/water';
import { useLanguage } from '@/store/preferences';

/** Always with one decimal, so that "4,0" is not read as a count. Null while nobody has rated. */
export function useRatingText({ ratingAvg, ratingCount }: Water): string | null {
  const mark = useLanguage() === 'de' ? ',' : '.';
  return ratingCount > 0 ? ratingAvg.toFixed(1).replace('.', mark) : null;
}
