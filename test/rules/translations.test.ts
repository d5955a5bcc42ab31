// This import must come first: the modules below are loaded without Intl.PluralRules and Intl.Locale.
import '@/test/app/support/hermes-built-ins';
import { format } from 'date-fns/format';
import { createI18n } from '@/i18n/create-i18n';
import { LANGUAGES, type Language } from '@/i18n/languages';
import { DATE_LOCALES, TRANSLATIONS } from '@/i18n/resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
/** The five labels share 320 px at a font size of 12 px. */
const MAX_TAB_LABELS_LENGTH = 44;

const PLURAL_CATEGORIES: Record<Language, string[]> = {
  en: ['one', 'other'],
  de: ['one', 'other'],
  fr: ['one', 'many', 'other'],
  ar: ['zero', 'one', 'two', 'few', 'many', 'other'],
  tr: ['one', 'other'],
  uk: ['one', 'few', 'many', 'other'],
};

/** Categories that match exactly one count. French `one` also matches 0, and Ukrainian `one` matches 21. */
const EXACT_CATEGORIES: Record<Language, string[]> = {
  en: ['one'],
  de: ['one'],
  fr: [],
  ar: ['zero', 'one', 'two'],
  tr: ['one'],
  uk: [],
};

function flattenTexts(tree: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

const ENGLISH_TEXTS = Object.fromEntries(flattenTexts(TRANSLATIONS.en));

function listExpectedKeys(language: Language): string[] {
  const keys = Object.keys(ENGLISH_TEXTS).flatMap((key) =>
    PLURAL_CATEGORIES[language].map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
  );
  return [...new Set(keys)].sort();
}

function listRequiredPlaceholders(language: Language, key: string, text = ''): string[] {
  const isCountOptional = EXACT_CATEGORIES[language].some((category) => key.endsWith(`_${category}`));
  const placeholders = text.match(/\{\{.*?\}\}/g) ?? [];
  return placeholders.filter((placeholder) => !(isCountOptional && placeholder === '{{count}}')).sort();
}

describe.each(LANGUAGES)('the %s translation', (language) => {
  const translation = TRANSLATIONS[language];
  const texts = flattenTexts(translation);

  it('has exactly the English keys, with every plural category of the language', () => {
    expect(texts.map(([key]) => key).sort()).toEqual(listExpectedKeys(language));
  });

  it('has no empty text', () => {
    expect(texts.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('has the English placeholders', () => {
    const placeholders = texts.map(([key, text]) => [key, listRequiredPlaceholders(language, key, text)]);
    const expectedPlaceholders = texts.map(([key]) => [
      key,
      listRequiredPlaceholders(language, key, ENGLISH_TEXTS[key.replace(PLURAL_SUFFIX, '_other')]),
    ]);

    expect(Object.fromEntries(placeholders)).toEqual(Object.fromEntries(expectedPlaceholders));
  });

  it('has tab labels that fit the narrowest screen', () => {
    expect(Object.values(translation.tabs).join('').length).toBeLessThanOrEqual(MAX_TAB_LABELS_LENGTH);
  });

  it.each([
    ['validation.pagesNotJoined', 'pages.join'],
    ['outbox.notConfirmed', 'actions.retry'],
    ['outbox.unreadableText', 'documents.areas.submitted'],
    ['receipt.outcomes.sent.text', 'documents.areas.submitted'],
    ['receipt.outcomes.sent.text', 'tabs.documents'],
  ] as const)('quotes in %s the label %s', (textKey, labelKey) => {
    const { t } = createI18n(language);

    expect(t(textKey)).toContain(t(labelKey));
  });
});

it('starts no Arabic text with a Latin letter, which would make its paragraph left-to-right', () => {
  const texts = flattenTexts(TRANSLATIONS.ar).filter(([key]) => !key.startsWith('formats.'));

  expect(texts.filter(([, text]) => /^[a-z]/i.test(text))).toEqual([]);
});

it.each([
  ['en', '1 March 2027'],
  ['de', '1. März 2027'],
  ['fr', '1er mars 2027'],
  ['ar', '1 مارس 2027'],
  ['tr', '1 Mart 2027'],
  ['uk', '1 березня 2027'],
] as const)('formats a long date in %s as "%s"', (language, expectedText) => {
  const pattern = TRANSLATIONS[language].formats.longDate;

  expect(format(new Date(2027, 2, 1), pattern, { locale: DATE_LOCALES[language] })).toBe(expectedText);
});

describe('plurals without the built-ins that Hermes lacks', () => {
  it('runs without Intl.Locale', () => {
    expect(Intl.Locale).toBeUndefined();
  });

  it.each([
    ['en', 1, '1 file'],
    ['en', 2, '2 files'],
    ['de', 1, '1 Datei'],
    ['de', 0, '0 Dateien'],
    ['fr', 0, '0 fichier'],
    ['fr', 2, '2 fichiers'],
    ['fr', 1_000_000, '1000000 fichiers'],
    ['ar', 0, 'لا ملفات'],
    ['ar', 1, 'ملف واحد'],
    ['ar', 2, 'ملفان'],
    ['ar', 3, '3 ملفات'],
    ['ar', 11, '11 ملفًا'],
    ['ar', 100, '100 ملف'],
    ['tr', 1, '1 dosya'],
    ['tr', 2, '2 dosya'],
    ['uk', 1, '1 файл'],
    ['uk', 2, '2 файли'],
    ['uk', 5, '5 файлів'],
    ['uk', 11, '11 файлів'],
    ['uk', 21, '21 файл'],
  ] as const)('selects in %s for the count %d the form "%s"', (language, count, expectedText) => {
    expect(createI18n(language).t('files.count', { count })).toBe(expectedText);
  });
});
