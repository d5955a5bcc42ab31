import { DAY_MS } from '@/constants/durations';
import {
  getJoinUrl,
  getNextAppointments,
  getVisitAddress,
  listPast,
  listUpcoming,
} from '@/rules/appointments';
import { createAppointment, NOW } from './builders';

const createAt = (offsetMs: number, overrides = {}) =>
  createAppointment(new Date(NOW + offsetMs).toISOString(), { id: String(offsetMs), ...overrides });

it('keeps an appointment upcoming until it ends', () => {
  const running = createAt(-1);
  expect([listUpcoming([running], NOW), listPast([running], NOW)]).toEqual([[running], []]);
});

it('shows a past appointment up to exactly 90 days after its start', () => {
  const oldestShown = createAt(-90 * DAY_MS);
  expect(listPast([createAt(-90 * DAY_MS - 1), oldestShown], NOW)).toEqual([oldestShown]);
});

it('replaces an ended appointment of a cached overview with the next known one', () => {
  const [ended, ...upcoming] = [-2, 1, 2, 3].map((dayCount) => createAt(dayCount * DAY_MS));
  const summary = { count: 4, items: [ended, ...upcoming.slice(0, 2)] };
  expect(getNextAppointments(summary, [ended, ...upcoming], NOW)).toEqual({ count: 3, items: upcoming });
});

it.each([{ kind: 'phone' }, { kind: 'video' }, { kind: 'unknown' }, { address: ' ' }, { address: null }])(
  'has no address to visit with %j',
  (overrides) => {
    expect(getVisitAddress(createAt(0, overrides))).toBeNull();
  },
);

it.each(['http://meet.example/1', 'javascript:alert(1)', 'meet.example', ''])(
  'does not join "%s"',
  (joinUrl) => {
    expect(getJoinUrl(createAt(0, { kind: 'video', joinUrl }))).toBeNull();
  },
);
