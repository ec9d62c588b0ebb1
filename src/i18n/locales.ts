export const LOCALES = ['pt', 'en', 'es'] as const;

export type Locale = (typeof LOCALES)[number];

/** Each language in its own words, so these are not translated. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  pt: 'Português',
  en: 'English',
  es: 'Español',
};

export const LANGUAGE_TAGS: Record<Locale, string> = {
  pt: 'pt-BR',
  en: 'en-US',
  es: 'es-AR',
};

const isLocale = (code: string): code is Locale =>
  LOCALES.some(locale => locale === code);

export const findSupportedLocale = (languageCodes: string[]): Locale =>
  languageCodes.find(isLocale) ?? 'en';
