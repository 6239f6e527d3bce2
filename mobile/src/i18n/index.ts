import { formats, type Language, languageOf } from '@hoopbell/domain';
import { createInstance } from 'i18next';
import { createContext, useContext } from 'react';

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

type Translate<K extends string> = (
  key: K,
  values?: Record<string, string | number>,
) => string;

interface Strings<K extends string> {
  namespace: string;
  pairs: Record<K, Pair>;
  translators: Record<Language, Translate<K>>;
}

/** A text without values is looked up once, since a screen asks for the same ones at every render. */
function translator(language: Language, namespace: string): Translate<string> {
  const t = i18n.getFixedT(language, namespace);
  const known: Record<string, string> = {};
  return (key, values) => (values ? t(key, values) : (known[key] ??= t(key)));
}

/** Declares an area's texts, with both languages side by side so that neither can be missed. */
export function strings<K extends string>(
  namespace: string,
  pairs: Record<K, Pair>,
): Strings<K> {
  const en: Record<string, string> = {};
  const ko: Record<string, string> = {};
  for (const [key, [english, korean]] of Object.entries<Pair>(pairs)) {
    ko[key] = korean;
    if (typeof english === 'string') en[key] = english;
    else {
      en[`${key}_one`] = english.one;
      en[`${key}_other`] = english.other;
    }
  }
  for (const [language, texts] of Object.entries({ en, ko }))
    i18n.addResourceBundle(language, namespace, texts, false, false, {
      skipCopy: true,
    });
  const translators = {
    en: translator('en', namespace),
    ko: translator('ko', namespace),
  };
  return { namespace, pairs, translators };
}

export const LanguageContext = createContext<Language>(languageOf(undefined));

export const useLanguage = () => useContext(LanguageContext);
export const useFormats = () => formats[useLanguage()];

export const useText = <K extends string>({ translators }: Strings<K>) =>
  translators[useLanguage()];
