import { z } from 'zod/v3';
import { LANGUAGES } from '@/i18n/languages';
import { WEEKDAYS, type Agency } from '@/types/agency.type';

function isHttpsUrl(value: string): boolean {
  return /^https:\/\/\S+$/.test(value) && URL.canParse(value);
}

function isIanaTimeZone(timeZone: string): boolean {
  // Node also accepts offsets, abbreviations and lowercase names, which phones may reject.
  if (!/^(UTC|[A-Z]\w+(\/[A-Z][\w+-]+)+)$/.test(timeZone)) return false;
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const textSchema = z.string().trim().min(1, 'must not be empty');
const localizedTextSchema = z.record(z.enum(LANGUAGES), textSchema);
const dateSchema = z.string().date('must be a date as YYYY-MM-DD');
const timeSchema = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'must be a time as HH:mm');
const httpsUrlSchema = z.string().refine(isHttpsUrl, 'must be an https:// URL');

const identifiersSchema = z.strictObject({
  ios: z.string().regex(/^[a-z\d-]+(\.[a-z\d-]+)+$/i, 'must be a bundle identifier such as org.example.app'),
  android: z.string().regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'must be a package name such as org.example.app'),
  scheme: z.string().regex(/^[a-z][a-z\d+.-]*$/, 'must be a lowercase URL scheme without "://"'),
});

const hostSchema = z
  .string()
  .regex(/^([a-z\d-]+\.)+[a-z][a-z\d-]*$/, 'must be a lowercase host name without scheme, port or wildcard');

const pinsSchema = z
  .array(z.string().regex(/^[A-Za-z\d+/]{43}=$/, 'must be a SHA-256 hash as 44 base64 characters'))
  .refine(
    (pins) => new Set(pins).size >= 2,
    'must hold at least two distinct pins: the current key and a backup key',
  );

const openingHoursSchema = z.strictObject({
  days: z.array(z.enum(WEEKDAYS)).min(1, 'must not be empty'),
  opens: timeSchema,
  closes: timeSchema,
});

const hotlineSchema = z.strictObject({
  phoneNumber: z
    .string()
    .regex(/^\+?\d([ -]?\d){2,}$/, 'must be digits, optionally grouped by spaces or hyphens and led by "+"'),
  hours: z.array(openingHoursSchema).min(1, 'must not be empty'),
  closedDates: z.array(dateSchema).default([]),
});

const topicsSchema = z
  .array(z.strictObject({ id: textSchema, label: localizedTextSchema }))
  .refine(
    (topics) => new Set(topics.map(({ id }) => id)).size === topics.length,
    'must not repeat a topic id',
  );

const accessibilitySchema = z.strictObject({
  complianceStatus: z.enum(['notAssessed', 'none', 'partial', 'full']).default('notAssessed'),
  nonAccessibleContent: localizedTextSchema,
  preparedOn: dateSchema,
  preparationMethod: localizedTextSchema,
  feedbackContact: localizedTextSchema,
  enforcementProcedure: localizedTextSchema,
});

/** Checks each field on its own. findConflicts checks the rules between fields. */
export const agencySchema: z.ZodType<Agency, z.ZodTypeDef, unknown> = z.strictObject({
  appName: textSchema,
  agencyName: localizedTextSchema,
  identifiers: identifiersSchema,
  backendUrl: httpsUrlSchema.refine(
    (url) => !/[@?#]/.test(url),
    'must not hold credentials, a query or a fragment',
  ),
  pinnedHosts: z.record(hostSchema, pinsSchema),
  timeZone: z.string().refine(isIanaTimeZone, 'must be an IANA time zone such as Europe/Berlin'),
  workingLanguage: z.enum(LANGUAGES),
  hotline: hotlineSchema,
  portal: z.strictObject({
    passwordResetUrl: httpsUrlSchema,
    consentUrl: httpsUrlSchema,
    appDownloadUrl: httpsUrlSchema,
  }),
  topics: z.strictObject({ benefits: topicsSchema, placement: topicsSchema }),
  templateTopics: z.strictObject({
    proposalAnswer: textSchema,
    appointment: textSchema,
    sickness: textSchema,
    receiptQuestion: textSchema,
  }),
  accessibility: accessibilitySchema,
});
