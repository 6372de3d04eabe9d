import type { Language } from '@petri/contract/language';
import type { UnitSystem } from '@petri/contract/units';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceLanguageTag } from '@/services/deviceLanguage';

interface Preferences {
  language: Language;
  units: UnitSystem;
  /** Whether the angler agreed to send crash reports. */
  crashReports: boolean;
}

/** Settings of this device. Change one with `usePreferences.setState`. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      language: /^de\b/.test(deviceLanguageTag()) ? 'de' : 'en',
      units: 'metric',
      crashReports: false,
    }),
    { name: 'preferences', version: 1, storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);

export function useLanguage(): Language {
  return usePreferences((preferences) => preferences.language);
}
