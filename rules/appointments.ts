import { DAY_MS } from '@/constants/durations';
import { OVERVIEW_ITEM_COUNT, PAST_APPOINTMENT_DAYS } from '@/constants/limits';
import type { Appointment } from '@/types/appointment.type';
import type { Top } from '@/types/overview.type';
import { parseHttpsUrl } from './links';
import { compareInstants, getZonedDate } from './time';

export function getEarliestShownStart(now: number): number {
  return now - PAST_APPOINTMENT_DAYS * DAY_MS;
}

export function hasEnded(appointment: Appointment, now: number): boolean {
  return Date.parse(appointment.endsAt) <= now;
}

/** Includes cancelled appointments. Earliest first. */
export function listUpcoming(appointments: Appointment[], now: number): Appointment[] {
  return appointments
    .filter((appointment) => !hasEnded(appointment, now))
    .sort((first, second) => compareInstants(first.startsAt, second.startsAt));
}

export function listScheduled(appointments: Appointment[], now: number): Appointment[] {
  return listUpcoming(appointments, now).filter(({ state }) => state === 'scheduled');
}

/** Latest first. */
export function listPast(appointments: Appointment[], now: number): Appointment[] {
  return appointments
    .filter((appointment) => hasEnded(appointment, now))
    .filter(({ startsAt }) => Date.parse(startsAt) >= getEarliestShownStart(now))
    .sort((first, second) => compareInstants(second.startsAt, first.startsAt));
}

export function listScheduledOnDate(
  appointments: Appointment[],
  date: string,
  timeZone: string,
): Appointment[] {
  return appointments.filter(
    ({ state, startsAt }) => state === 'scheduled' && getZonedDate(startsAt, timeZone) === date,
  );
}

/** A phone or video appointment may carry the office's address, to which the client must not be sent. */
export function getVisitAddress({ kind, address }: Appointment): string | null {
  return (kind === 'inPerson' && address?.trim()) || null;
}

export function flattenAddress(address: string): string {
  return address.replace(/,?\s*\n\s*/g, ', ');
}

export function getJoinUrl({ kind, joinUrl }: Appointment): string | null {
  return kind === 'video' && joinUrl ? (parseHttpsUrl(joinUrl)?.href ?? null) : null;
}

/** Changes when the appointment is cancelled or its time, kind or place changes. */
export function getFingerprint(appointment: Appointment): string {
  if (appointment.state === 'cancelled') return 'cancelled';
  const { startsAt, endsAt, kind } = appointment;
  return [Date.parse(startsAt), Date.parse(endsAt), kind, getVisitAddress(appointment)].join('|');
}

export function getChangeSince(
  appointment: Appointment,
  knownFingerprint: string | undefined,
): 'moved' | 'cancelled' | null {
  if (knownFingerprint === undefined || knownFingerprint === getFingerprint(appointment)) return null;
  return appointment.state === 'cancelled' ? 'cancelled' : 'moved';
}

export type AbsenceTiming = 'cannotAttend' | 'missed';

export function getAbsenceTiming(appointment: Appointment, now: number): AbsenceTiming {
  return hasEnded(appointment, now) ? 'missed' : 'cannotAttend';
}

/** Drops the appointments that ended after `summary` was fetched, and fills their places from `cachedList`. */
export function getNextAppointments(
  summary: Top<Appointment>,
  cachedList: Appointment[],
  now: number,
): Top<Appointment> {
  const remaining = listUpcoming(summary.items, now);
  if (remaining.length === summary.items.length) return summary;
  const unlisted = listScheduled(cachedList, now).filter(
    ({ id }) => !summary.items.some((item) => item.id === id),
  );
  const unlistedCount = cachedList.length > 0 ? unlisted.length : summary.count - summary.items.length;
  return {
    count: remaining.length + unlistedCount,
    items: [...remaining, ...unlisted].slice(0, OVERVIEW_ITEM_COUNT),
  };
}
