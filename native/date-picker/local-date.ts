import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** Uses noon, because a daylight saving change skips midnight in some time zones. */
export function parseLocalDate(date: string): Date {
  return parseISO(`${date}T12:00`);
}

/** The picker works in the phone's time zone, so toISOString could yield the adjacent day. */
export function formatLocalDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}
