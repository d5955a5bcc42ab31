import { ar as arabicDates } from 'date-fns/locale/ar';
import { de as germanDates } from 'date-fns/locale/de';
import { enUS as englishDates } from 'date-fns/locale/en-US';
import { fr as frenchDates } from 'date-fns/locale/fr';
import { tr as turkishDates } from 'date-fns/locale/tr';
import { uk as ukrainianDates } from 'date-fns/locale/uk';
import type { Language } from './languages';
import ar from './locales/ar.json';
import de from './locales/de.json';
import en from './locales/en.json';
import fr from './locales/fr.json';
import tr from './locales/tr.json';
import uk from './locales/uk.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The type makes a key that is missing from any language a compile error. */
export const TRANSLATIONS: Record<Language, typeof en> = { en, de, fr, ar, tr, uk };

export const DATE_LOCALES: Record<Language, typeof englishDates> = {
  en: englishDates,
  de: germanDates,
  fr: frenchDates,
  ar: arabicDates,
  tr: turkishDates,
  uk: ukrainianDates,
};
