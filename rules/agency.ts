import { WEEKDAYS, type Agency } from '@/types/agency.type';
import { getZonedDate, getZonedTime } from './time';

export function isHotlineOpen({ hotline, timeZone }: Agency, now: number): boolean {
  const date = getZonedDate(now, timeZone);
  const time = getZonedTime(now, timeZone);
  // getUTCDay counts from Sunday, which is the last of WEEKDAYS.
  const weekday = WEEKDAYS.at(new Date(date).getUTCDay() - 1);
  if (!weekday || hotline.closedDates.includes(date)) return false;
  return hotline.hours.some(
    ({ days, opens, closes }) => days.includes(weekday) && opens <= time && time < closes,
  );
}

/** A malformed `minimumVersion` never locks clients out. */
export function isUpdateRequired(appVersion: string, minimumVersion: string | null | undefined): boolean {
  if (!minimumVersion || !/^\d+(\.\d+)*$/.test(minimumVersion)) return false;
  const appParts = appVersion.split('.').map((part) => parseInt(part, 10));
  const differences = minimumVersion.split('.').map((part, index) => Number(part) - (appParts[index] ?? 0));
  return (differences.find((difference) => difference !== 0) ?? 0) > 0;
}
