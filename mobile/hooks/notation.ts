import type { Notation } from '@petri/contract/units';
import { useLanguage, usePreferences } from '@/store/preferences';

/** The language and units in which this angler reads measures. */
export function useNotation(): Notation {
  return { language: useLanguage(), units: usePreferences((preferences) => preferences.units) };
}
