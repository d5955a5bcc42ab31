import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { i18n as I18n, TFunction } from 'i18next';
import { isRightToLeft, type Language } from '@/i18n/languages';
import { DATE_LOCALES } from '@/i18n/resources';
import { WEEKDAYS, type Agency, type LocalizedText, type Weekday } from '@/types/agency.type';
import type { Mailbox } from '@/types/mail.type';
import { addDays, countDaysBetween, getZonedDate, getZonedTime } from './time';

const KILOBYTE = 1000;
const MEGABYTE = 1000 * KILOBYTE;
const YEARLESS_DATE_DAYS = 180;
const ANY_MONDAY = '2024-01-01';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_ISOLATE = '\u2069';

type DatePattern =
  'day' | 'month' | 'weekday' | 'dayMonth' | 'shortDate' | 'longDate' | 'weekdayDate' | 'fullDate';

/** Words values in one language. Instants are shown in the agency's time zone; dates are YYYY-MM-DD. */
export interface Formatter {
  t: TFunction;
  language: Language;
  getDate(instant: string | number): string;
  formatDate(date: string, pattern: DatePattern): string;
  formatTime(instant: string | number): string;
  formatDateTime(instant: string | number, pattern: DatePattern): string;
  /** Returns null when the phone's clock shows the same time as the agency's. */
  formatLocalTime(instant: string): string | null;
  /** "Today", "Yesterday" or a short date. */
  formatRelativeDate(date: string, today: string): string;
  formatRelativeDateTime(instant: string | number, today: string): string;
  formatWeekday(weekday: Weekday): string;
  formatSize(sizeBytes: number): string;
  localizeText(text: LocalizedText): string;
  /** An unknown topic is returned as given. */
  formatTopic(mailbox: Mailbox, topicId: string): string;
  /** Keeps the digit groups of a reference or phone number in order inside right-to-left text. */
  isolateNumber(text: string): string;
  /** Keeps a file name or other foreign text in its own direction inside right-to-left text. */
  isolateName(text: string): string;
  /** Joins the present parts with a middle dot. Each keeps its own direction. */
  joinFacts(parts: (string | false | null | undefined)[]): string;
}

export function createFormatter(i18n: I18n, language: Language, agency: Agency): Formatter {
  const t = i18n.getFixedT(language);
  const locale = DATE_LOCALES[language];
  const { timeZone } = agency;
  const isolate = (opening: string, text: string): string =>
    isRightToLeft(language) ? opening + text + POP_ISOLATE : text;

  const formatter: Formatter = {
    t,
    language,
    getDate: (instant) => getZonedDate(instant, timeZone),
    formatDate: (date, pattern) => format(parseISO(date), t(`formats.${pattern}`), { locale }),
    formatTime: (instant) => getZonedTime(instant, timeZone),
    formatDateTime: (instant, pattern) =>
      t('time.dateAndTime', {
        date: formatter.formatDate(formatter.getDate(instant), pattern),
        time: formatter.formatTime(instant),
      }),
    formatLocalTime(instant) {
      const time = format(new Date(instant), 'HH:mm');
      const date = format(new Date(instant), 'yyyy-MM-dd');
      if (date !== formatter.getDate(instant)) {
        return t('time.dateAndTime', { date: formatter.formatDate(date, 'weekday'), time });
      }
      return time === formatter.formatTime(instant) ? null : time;
    },
    formatRelativeDate(date, today) {
      if (date === today) return t('time.today');
      const ageInDays = countDaysBetween(date, today);
      if (ageInDays === 1) return t('time.yesterday');
      return formatter.formatDate(date, ageInDays < YEARLESS_DATE_DAYS ? 'dayMonth' : 'shortDate');
    },
    formatRelativeDateTime: (instant, today) =>
      t('time.dateAndTime', {
        date: formatter.formatRelativeDate(formatter.getDate(instant), today),
        time: formatter.formatTime(instant),
      }),
    formatWeekday: (weekday) =>
      formatter.formatDate(addDays(ANY_MONDAY, WEEKDAYS.indexOf(weekday)), 'weekday'),
    formatSize(sizeBytes) {
      const kilobytes = Math.ceil(sizeBytes / KILOBYTE);
      if (kilobytes < KILOBYTE) return t('files.kilobytes', { size: kilobytes });
      const megabytes = String(Math.round((sizeBytes / MEGABYTE) * 10) / 10);
      return t('files.megabytes', { size: megabytes.replace('.', t('formats.decimalSeparator')) });
    },
    localizeText: (text) => text[language] ?? text[agency.workingLanguage] ?? '',
    formatTopic(mailbox, topicId) {
      const topic = agency.topics[mailbox].find(({ id }) => id === topicId);
      return topic ? formatter.localizeText(topic.label) : topicId;
    },
    isolateNumber: (text) => isolate(LEFT_TO_RIGHT_ISOLATE, text),
    isolateName: (text) => isolate(FIRST_STRONG_ISOLATE, text),
    joinFacts: (parts) =>
      isolate(
        RIGHT_TO_LEFT_ISOLATE,
        parts.flatMap((part) => (part ? formatter.isolateName(part) : [])).join(' · '),
      ),
  };
  return formatter;
}
