import { languages } from '@petri/contract/language';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { usePreferences } from '@/store/preferences';

const i18n = createInstance();
void i18n.use(initReactI18next).init({
  lng: usePreferences.getState().language,
  fallbackLng: false,
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  // React escapes what it renders. Users' text in a value is never read as a placeholder.
  interpolation: { escapeValue: false, skipOnVariables: true },
  saveMissing: true,
  missingKeyHandler: (_languages, subject, key) => console.error(`Missing text ${subject}:${key}`),
  missingInterpolationHandler(text) {
    console.error(`Missing value in "${text}"`);
    return '';
  },
  react: { useSuspense: false },
});
usePreferences.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});

type WithoutPlural<Key> = Key extends `${infer Stem}_${'zero' | 'one' | 'other'}` ? Stem : Key;
type Translate<Key extends string> = (
  key: WithoutPlural<Key>,
  values?: Record<string, string | number>,
) => string;

interface TextHook<Key extends string> {
  (): Translate<Key>;
  /** For code outside components: the text in the language of this moment. */
  now: Translate<Key>;
}

/** Registers a subject's texts when its locale file loads. A key that one language lacks is a type error. */
export function defineTexts<Key extends string>(
  subject: string,
  texts: { en: Record<Key, string>; de: Record<NoInfer<Key>, string> },
): TextHook<Key> {
  for (const language of languages) i18n.addResourceBundle(language, subject, texts[language]);
  const useTexts = (): Translate<Key> => useTranslation(subject).t as Translate<Key>;
  return Object.assign(useTexts, { now: i18n.getFixedT(null, subject) as Translate<Key> });
}
