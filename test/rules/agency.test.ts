import sampleAgency from '@/dev/agency.json';
import { isHotlineOpen, isUpdateRequired } from '@/rules/agency';

const agency = { ...sampleAgency, hotline: { ...sampleAgency.hotline, closedDates: ['2027-03-29'] } };

it.each([
  ['2027-03-24T07:59:00+01:00', false],
  ['2027-03-24T08:00:00+01:00', true],
  ['2027-03-24T18:00:00+01:00', false],
  ['2027-03-26T15:00:00+01:00', false],
  ['2027-03-27T10:00:00+01:00', false],
  ['2027-03-29T10:00:00+02:00', false],
  ['2027-03-30T08:00:00+02:00', true],
])('at %s the hotline is open: %s', (instant, expected) => {
  expect(isHotlineOpen(agency, Date.parse(instant))).toBe(expected);
});

it.each([
  ['1.9.0', '1.10.0', true],
  ['1.0.0', '1.0.1', true],
  ['1.10.0', '1.9.9', false],
  ['1.2.0', '1.2', false],
  ['1.0.0', 'soon', false],
  ['1.0.0', null, false],
])('version %s with the minimum %s needs an update: %s', (appVersion, minimumVersion, expected) => {
  expect(isUpdateRequired(appVersion, minimumVersion)).toBe(expected);
});
