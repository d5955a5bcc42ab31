import { splitIntoSegments } from '@/rules/links';

const listLinks = (text: string) => splitIntoSegments(text).filter(({ kind }) => kind !== 'text');

it.each([
  ['See https://example.org/a?b=1.', 'example.org/a', 'https://example.org/a?b=1'],
  ['(https://example.org)', 'example.org', 'https://example.org/'],
  ['https://agency.example@other.example/x', 'other.example/x', 'https://agency.example@other.example/x'],
  ['Call +49 (0)40 123 456-7, please', '+49 (0)40 123 456-7', '+49401234567'],
  ['Hotline: 0800 4 5555 00.', '0800 4 5555 00', '08004555500'],
])('links "%s"', (source, text, target) => {
  expect(listLinks(source)).toMatchObject([{ text, target }]);
});

it.each([
  'http://example.org',
  'javascript:alert(1)',
  'IBAN DE89 3704 0044 0532 0130 00',
  'Reference D-2027-091377123',
  'from 04.01.2027 to 05.01.2027',
  'on 01/02/2027 10:00',
  'https://',
])('leaves "%s" as text', (source) => {
  expect(listLinks(source)).toEqual([]);
  expect(
    splitIntoSegments(source)
      .map(({ text }) => text)
      .join(''),
  ).toBe(source);
});
