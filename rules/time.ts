import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { lightFormat } from 'date-fns/lightFormat';
import { DAY_MS } from '@/constants/durations';

/** A negative age means that the clock was set back, and counts as elapsed. */
export function hasElapsed(startedAt: number, durationMs: number, now: number): boolean {
  const ageMs = now - startedAt;
  return ageMs < 0 || ageMs >= durationMs;
}

// A row converts one instant several times, and each conversion is a slow call into the platform's Intl.
let lastConversion = { key: '', date: '', time: '' };

function convertToZone(instant: string | number, timeZone: string): { date: string; time: string } {
  const key = `${instant} ${timeZone}`;
  if (key !== lastConversion.key) {
    const wallClock = toZonedTime(new Date(instant), timeZone);
    lastConversion = {
      key,
      date: lightFormat(wallClock, 'yyyy-MM-dd'),
      time: lightFormat(wallClock, 'HH:mm'),
    };
  }
  return lastConversion;
}

/** Returns the YYYY-MM-DD date of `instant` in `timeZone`. */
export function getZonedDate(instant: string | number, timeZone: string): string {
  return convertToZone(instant, timeZone).date;
}

/** Returns the HH:mm time of `instant` in `timeZone`. */
export function getZonedTime(instant: string | number, timeZone: string): string {
  return convertToZone(instant, timeZone).time;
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
