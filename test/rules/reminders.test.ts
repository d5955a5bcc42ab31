import { planReminders } from '@/rules/reminders';
import { createAppointment, createCaseInput, createRequest, NOW } from './builders';

const listFireTimes = (overrides: object) =>
  planReminders(createCaseInput(overrides)).map(({ fireAt }) => new Date(fireAt).toISOString());

it('reminds the evening before and two hours before an appointment, across a change to summer time', () => {
  expect(listFireTimes({ appointments: [createAppointment('2027-03-28T08:00:00Z')] })).toEqual([
    '2027-03-27T17:00:00.000Z',
    '2027-03-28T06:00:00.000Z',
  ]);
});

it('reminds three days before and on the morning of a due date', () => {
  expect(listFireTimes({ uploadRequests: [createRequest('2027-03-29')] })).toEqual([
    '2027-03-26T07:00:00.000Z',
    '2027-03-29T06:00:00.000Z',
  ]);
});

it('skips a reminder whose time has passed', () => {
  expect(listFireTimes({ appointments: [createAppointment('2027-03-24T14:00:00Z')] })).toEqual([
    '2027-03-24T12:00:00.000Z',
  ]);
});

it('keeps the earliest reminders within the limit of iOS', () => {
  const appointments = Array.from({ length: 100 }, (_, index) =>
    createAppointment(new Date(NOW + (100 - index) * 86_400_000).toISOString()),
  );
  const fireTimes = listFireTimes({ appointments });
  expect(fireTimes.length).toBeLessThanOrEqual(64);
  expect(fireTimes[0]).toBe('2027-03-24T17:00:00.000Z');
});
