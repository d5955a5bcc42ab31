import { HOUR_MS, MINUTE_MS } from '@/constants/durations';
import { DUE_SOON_DAYS, MAX_REMINDER_COUNT } from '@/constants/limits';
import type { NotificationPrefs } from '@/types/push.type';
import { listScheduled } from './appointments';
import { listOpenRequests } from './case-status';
import type { DutyInput } from './duties';
import type { TargetType } from './notification-targets';
import { isSent } from './outbox-status';
import { addDays, getZonedDate, getZonedInstant } from './time';

const MORNING = '08:00';
const EVENING = '18:00';
const APPOINTMENT_LEAD_MS = 2 * HOUR_MS;
/** The second warning leaves time to act before the entry expires; the third follows the expiry. */
const UNSENT_DELAYS_MS = [30 * MINUTE_MS, 20 * HOUR_MS, 48 * HOUR_MS];
const SICK_NOTE_DELAYS_DAYS = [1, 2, 3];

export interface Reminder {
  kind: 'appointmentTomorrow' | 'appointmentSoon' | 'dueSoon' | 'dueToday' | 'sickNote' | 'unsent';
  fireAt: number;
  target: { type: TargetType; id: string };
}

type ReminderInput = Pick<
  DutyInput,
  'now' | 'timeZone' | 'appointments' | 'uploadRequests' | 'entries' | 'owedSickNotes'
> & { prefs: NotificationPrefs };

function planAppointmentReminders({ appointments, now, timeZone }: ReminderInput): Reminder[] {
  return listScheduled(appointments, now)
    .slice(0, MAX_REMINDER_COUNT)
    .flatMap(({ id, startsAt }): Reminder[] => {
      const target = { type: 'appointment', id } as const;
      const dayBefore = addDays(getZonedDate(startsAt, timeZone), -1);
      return [
        { kind: 'appointmentTomorrow', fireAt: getZonedInstant(dayBefore, EVENING, timeZone), target },
        { kind: 'appointmentSoon', fireAt: Date.parse(startsAt) - APPOINTMENT_LEAD_MS, target },
      ];
    });
}

function planDueDateReminders({ uploadRequests, timeZone }: ReminderInput): Reminder[] {
  return listOpenRequests(uploadRequests).flatMap(({ id, dueDate }): Reminder[] => {
    if (!dueDate) return [];
    const target = { type: 'uploadRequest', id } as const;
    return [
      {
        kind: 'dueSoon',
        fireAt: getZonedInstant(addDays(dueDate, -DUE_SOON_DAYS), MORNING, timeZone),
        target,
      },
      { kind: 'dueToday', fireAt: getZonedInstant(dueDate, MORNING, timeZone), target },
    ];
  });
}

function planSickNoteReminders({ owedSickNotes, timeZone }: ReminderInput): Reminder[] {
  return Object.entries(owedSickNotes).flatMap(([sickSince, reportedAt]) =>
    SICK_NOTE_DELAYS_DAYS.map((dayCount): Reminder => {
      const date = addDays(getZonedDate(reportedAt, timeZone), dayCount);
      const fireAt = getZonedInstant(date, MORNING, timeZone);
      return { kind: 'sickNote', fireAt, target: { type: 'sickNote', id: sickSince } };
    }),
  );
}

/** One warning per delay, however many entries are unsent. */
function planUnsentReminders({ entries, now }: ReminderInput): Reminder[] {
  const queuedTimes = entries.filter((entry) => !isSent(entry)).map(({ queuedAt }) => queuedAt);
  return UNSENT_DELAYS_MS.flatMap((delayMs): Reminder[] => {
    const fireTimes = queuedTimes.map((queuedAt) => queuedAt + delayMs).filter((fireAt) => fireAt > now);
    if (fireTimes.length === 0) return [];
    return [{ kind: 'unsent', fireAt: Math.min(...fireTimes), target: { type: 'unsent', id: 'all' } }];
  });
}

/** Returns the local notifications that should be scheduled at `now`, earliest first. */
export function planReminders(input: ReminderInput): Reminder[] {
  return [
    ...(input.prefs.appointments ? planAppointmentReminders(input) : []),
    ...(input.prefs.statusChanges ? [...planDueDateReminders(input), ...planSickNoteReminders(input)] : []),
    ...planUnsentReminders(input),
  ]
    .filter(({ fireAt }) => fireAt > input.now)
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, MAX_REMINDER_COUNT);
}
