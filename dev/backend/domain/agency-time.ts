import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import { DAY_MS, MINUTE_MS } from '@/constants/durations';

export const AGENCY_TIME_ZONE = 'Europe/Berlin';

export interface AgencyCalendar {
  /** YYYY-MM-DD, `dayOffset` days from today. */
  getDate(dayOffset: number): string;
  /** The instant of `time` (HH:mm, agency time) on that date. */
  getInstant(dayOffset: number, time: string): string;
}

export function formatInstant(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function addMinutes(instant: string, minutes: number): string {
  return formatInstant(Date.parse(instant) + minutes * MINUTE_MS);
}

/** Time zone conversions dominate the cost of a reset, and every reset repeats the same ones. */
const instantCache = new Map<string, string>();

function convertToInstant(agencyDateTime: string): string {
  const instant =
    instantCache.get(agencyDateTime) ?? fromZonedTime(agencyDateTime, AGENCY_TIME_ZONE).toISOString();
  instantCache.set(agencyDateTime, instant);
  return instant;
}

export function createAgencyCalendar(nowMs: number): AgencyCalendar {
  const todayMs = Date.parse(formatInTimeZone(nowMs, AGENCY_TIME_ZONE, 'yyyy-MM-dd'));
  const getDate = (dayOffset: number): string => formatInstant(todayMs + dayOffset * DAY_MS).slice(0, 10);
  return { getDate, getInstant: (dayOffset, time) => convertToInstant(`${getDate(dayOffset)}T${time}`) };
}
