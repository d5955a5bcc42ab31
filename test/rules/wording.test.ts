import { assert, constantFrom, property, string } from 'fast-check';
import { MAX_SUBJECT_LENGTH } from '@/constants/limits';
import { LANGUAGES } from '@/i18n/languages';
import { createProposalAnswer } from '@/rules/message-templates';
import { createReceiptHtml } from '@/rules/receipt-document';
import { matchesAllTerms, normalizeForSearch, parseSearchTerms } from '@/rules/search';
import { createTestFormatter } from './builders';

it.each([
  [1, '1 KB'],
  [412_000, '412 KB'],
  [999_999, '1 MB'],
  [10_485_761, '10.5 MB'],
])('shows %d bytes as %s', (sizeBytes, expected) => {
  expect(createTestFormatter().formatSize(sizeBytes)).toBe(expected);
});

it('shows an unknown topic as given', () => {
  expect(createTestFormatter().formatTopic('benefits', 'Child benefit')).toBe('Child benefit');
});

it('isolates a phone number from right-to-left text', () => {
  expect(createTestFormatter('ar').isolateNumber('+49 30 1')).toBe('\u2066+49 30 1\u2069');
});

it('words a valid subject for any job title in any language', () => {
  const formatters = constantFrom(...LANGUAGES.map((language) => createTestFormatter(language)));
  assert(
    property(formatters, string({ unit: 'grapheme', maxLength: 150, size: 'max' }), (formatter, jobTitle) => {
      const { subject } = createProposalAnswer(
        formatter,
        { jobTitle, employer: 'E', receivedAt: '2027-03-01T10:00:00Z' },
        'applied',
        '',
      );
      expect(subject.length).toBeLessThanOrEqual(MAX_SUBJECT_LENGTH);
      expect(subject.isWellFormed()).toBe(true);
    }),
    { seed: 1 },
  );
});

it('keeps a file name as text in the receipt’s HTML', () => {
  const html = createReceiptHtml(createTestFormatter(), [{ label: '<img src=x>&.pdf', value: 'D-1' }]);
  expect(html).toContain('&#60;img src=x&#62;&#38;.pdf');
});

it.each([
  ['Kündigung der Straße', 'STRASSE kundigung'],
  ['İŞ BAŞVURUSU', 'is basvurusu'],
  ['Hastalık', 'HASTALIK'],
  ['Arrêt d’activité', "arret d'activite"],
  ['شَهَادَة إجازة', 'شهادة اجازة'],
  ['ЛІКАРНЯНИЙ', 'лікарняний'],
])('finds "%s" by "%s"', (text, query) => {
  expect(matchesAllTerms(normalizeForSearch(text), parseSearchTerms(query))).toBe(true);
});
