// Latin and Cyrillic combining marks, Arabic vowel marks and the Arabic elongation character.
const DIACRITICS = /[\u0300-\u036f\u064b-\u065f\u0670\u0640]/g;

/** Folds case, accents and the letters that NFD does not decompose. */
export function normalizeForSearch(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(DIACRITICS, '')
    .replace(/ß/g, 'ss')
    .replace(/ı/g, 'i')
    .replace(/œ/g, 'oe')
    .replace(/[’ʼ]/g, "'");
}

export function parseSearchTerms(query: string): string[] {
  return normalizeForSearch(query).split(/\s+/).filter(Boolean);
}

export function matchesAllTerms(normalizedText: string, terms: string[]): boolean {
  return terms.every((term) => normalizedText.includes(term));
}
