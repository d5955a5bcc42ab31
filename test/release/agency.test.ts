import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sample from '@/dev/agency.json';
import { readAgency } from '@/plugins/agency/read-agency';

const HOST = 'api.agency.example';
const [PIN] = sample.pinnedHosts[HOST];
const SAMPLE_TEXT = JSON.stringify(sample, null, 2);
const { accessibility, hotline, identifiers, portal, templateTopics, topics } = sample;

const directory = mkdtempSync(path.join(tmpdir(), 'workline-agency-'));

function readContents(contents: string | Buffer) {
  const filePath = path.join(directory, 'agency.json');
  writeFileSync(filePath, contents);
  return readAgency(filePath);
}

function readWithFields(fields: object) {
  return readContents(JSON.stringify({ ...sample, ...fields }));
}

afterAll(() => rmSync(directory, { recursive: true }));

test('reads the sample', () => {
  expect(readContents(SAMPLE_TEXT)).toEqual(sample);
});

test('reads a file with a byte order mark and CRLF line endings', () => {
  expect(readContents(`\uFEFF${SAMPLE_TEXT.replaceAll('\n', '\r\n')}`)).toEqual(sample);
});

test('claims no accessibility compliance by default', () => {
  const agency = readWithFields({ accessibility: { ...accessibility, complianceStatus: undefined } });

  expect(agency.accessibility.complianceStatus).toBe('notAssessed');
});

test.each([
  ['UTF-16', Buffer.from(`\uFEFF${SAMPLE_TEXT}`, 'utf16le'), 'not valid for encoding utf-8'],
  ['Latin-1', Buffer.from('{"appName":"Süd"}', 'latin1'), 'not valid for encoding utf-8'],
  ['a trailing comma', '{"appName":"Workline",}', 'SyntaxError'],
])('names the cause for a file with %s', (_description, contents, expectedMessage) => {
  expect(() => readContents(contents)).toThrow(expectedMessage);
});

test('names a missing file', () => {
  expect(() => readAgency(path.join(directory, 'missing.json'))).toThrow(/missing\.json.*no such file/);
});

test.each<[string, object]>([
  ['appName: Required', { appName: undefined }],
  ['timezone: is not a known field', { timezone: 'Europe/Berlin' }],
  ['hotline.phone: is not a known field', { hotline: { ...hotline, phone: '115' } }],
  ['backendUrl: must be an https:// URL', { backendUrl: `http://${HOST}` }],
  ['backendUrl: must not hold credentials', { backendUrl: `https://user:secret@${HOST}` }],
  ['portal.consentUrl: must be an https:// URL', { portal: { ...portal, consentUrl: 'portal.example' } }],
  ['pinnedHosts: must hold "other.example"', { backendUrl: 'https://other.example' }],
  [`pinnedHosts.${HOST}: must hold at least two`, { pinnedHosts: { [HOST]: [PIN] } }],
  [`pinnedHosts.${HOST}: must hold at least two distinct`, { pinnedHosts: { [HOST]: [PIN, PIN] } }],
  [`pinnedHosts.${HOST}.1: must be a SHA-256 hash`, { pinnedHosts: { [HOST]: [PIN, `sha256/${PIN}`] } }],
  ['pinnedHosts.*.example: must be a lowercase host name', { pinnedHosts: { '*.example': [] } }],
  ['identifiers.android: must be a package name', { identifiers: { ...identifiers, android: 'org.my-app' } }],
  ['timeZone: must be an IANA time zone', { timeZone: 'Europe/Berln' }],
  ['workingLanguage: Invalid enum value', { workingLanguage: 'es' }],
  ['agencyName.en: is required', { agencyName: { de: 'Agentur' } }],
  ['agencyName.es: Invalid enum value', { agencyName: { en: 'Agency', es: 'Agencia' } }],
  ['hotline.phoneNumber: must be digits', { hotline: { ...hotline, phoneNumber: '+49 (0)30 23125' } }],
  ['hotline.closedDates.0: must be a date', { hotline: { ...hotline, closedDates: ['2027-02-30'] } }],
  [
    'hotline.hours.0.closes: must be later than opens',
    { hotline: { ...hotline, hours: [{ days: ['mon'], opens: '18:00', closes: '08:00' }] } },
  ],
  [
    'topics.benefits: must not repeat',
    { topics: { ...topics, benefits: [...topics.benefits, ...topics.benefits] } },
  ],
  [
    'templateTopics.sickness: "training" is not an id in topics.benefits',
    { templateTopics: { ...templateTopics, sickness: 'training' } },
  ],
])('reports "%s"', (expectedMessage, fields) => {
  expect(() => readWithFields(fields)).toThrow(expectedMessage);
});
