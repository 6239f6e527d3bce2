export const LANGUAGES = ['en', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Korean for a Korean locale tag or Accept-Language header, else English. */
export function languageOf(tag: string | undefined): Language {
  return /^ko\b/i.test(tag ?? '') ? 'ko' : 'en';
}
