import './plural-rules';
import { createInstance, type i18n as I18n } from 'i18next';
import { isLanguage, LANGUAGES, type Language } from './languages';
import { TRANSLATIONS } from './resources';

/** Returns the first supported language among `preferredCodes`. */
export function resolveLanguage(preferredCodes: string[], fallback: Language): Language {
  return preferredCodes.find(isLanguage) ?? fallback;
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: Object.fromEntries(LANGUAGES.map((code) => [code, { translation: TRANSLATIONS[code] }])),
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only corrupt them.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
