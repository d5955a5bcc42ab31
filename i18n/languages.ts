export const LANGUAGES = ['en', 'de', 'fr', 'ar', 'tr', 'uk'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each name is in its own language, so that a client can find it from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  ar: 'العربية',
  tr: 'Türkçe',
  uk: 'Українська',
};

export function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

export function isRightToLeft(language: Language): boolean {
  return language === 'ar';
}
