import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { lightFormat } from 'date-fns/lightFormat';
import { DAY_MS } from '@/constants/durations';

/** A negative age means that the clock was set back, and counts as elapsed. */
export function hasElapsed(startedAt: number, durationMs: number, now: number): boolean {
  const ageMs = now - startedAt;
  return ageMs < 0 || ageMs >= durationMs;
}

/** Returns the YYYY-MM-DD date of `instant` in `timeZone`. */
export function getZonedDate(instant: string | number, timeZone: string): string {
  return lightFormat(toZonedTime(new Date(instant), timeZone), 'yyyy-MM-dd');
}

/** Returns the HH:mm time of `instant` in `timeZone`. */
export function getZonedTime(instant: string | number, timeZone: string): string {
  return lightFormat(toZonedTime(new Date(instant), timeZone), 'HH:mm');
}

/** Returns the epoch milliseconds of `date` (YYYY-MM-DD) at `time` (HH:mm) in `timeZone`. */
export function getZonedInstant(date: string, time: string, timeZone: string): number {
  return fromZonedTime(`${date}T${time}:00`, timeZone).getTime();
}

// A YYYY-MM-DD string parses as UTC midnight, so the two functions below are free of DST effects.
export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Instants may carry different offsets, so their strings cannot be compared. */
export function compareInstants(first: string, second: string): number {
  return Date.parse(first) - Date.parse(second);
}
