import { formats, type Language, languageOf } from '@hoopbell/domain';
import { createInstance } from 'i18next';
import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';

export const i18n = createInstance();
// Text is drawn by React, which escapes it.
void i18n.init({
  lng: 'en',
  fallbackLng: false,
  initAsync: false,
  resources: {},
  interpolation: { escapeValue: false },
});

/** English, then Korean. Korean has no plural forms. */
type Pair = readonly [
  english: string | { one: string; other: string },
  korean: string,
];

interface Strings<K extends string> {
  namespace: string;
  pairs: Record<K, Pair>;
}

/** Declares an area's texts, with both languages side by side so that neither can be missed. */
export function strings<K extends string>(
  namespace: string,
  pairs: Record<K, Pair>,
): Strings<K> {
  for (const [key, [english, korean]] of Object.entries<Pair>(pairs)) {
    const forms =
      typeof english === 'string'
        ? { [key]: english }
        : { [`${key}_one`]: english.one, [`${key}_other`]: english.other };
    i18n.addResources('en', namespace, forms);
    i18n.addResources('ko', namespace, { [key]: korean });
  }
  return { namespace, pairs };
}

export const LanguageContext = createContext<Language>(languageOf(undefined));

export const useLanguage = () => useContext(LanguageContext);
export const useFormats = () => formats[useLanguage()];

type Translate<K extends string> = (
  key: K,
  values?: Record<string, string | number>,
) => string;

export const useText = <K extends string>({
  namespace,
}: Strings<K>): Translate<K> =>
  useTranslation(namespace, { i18n, lng: useLanguage(), useSuspense: false }).t;
