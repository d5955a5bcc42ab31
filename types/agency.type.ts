import type { Language } from '@/i18n/languages';
import type { Mailbox } from './mail.type';

/** Holds at least the working language, which is the fallback for the others. */
export type LocalizedText = Partial<Record<Language, string>>;

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export interface Hotline {
  phoneNumber: string;
  /** `opens` and `closes` are HH:mm in the agency's time zone; `closes` may be 24:00. */
  hours: { days: Weekday[]; opens: string; closes: string }[];
  /** YYYY-MM-DD. */
  closedDates: string[];
}

export interface AccessibilityStatement {
  complianceStatus: 'notAssessed' | 'none' | 'partial' | 'full';
  nonAccessibleContent: LocalizedText;
  /** YYYY-MM-DD. */
  preparedOn: string;
  preparationMethod: LocalizedText;
  feedbackContact: LocalizedText;
  enforcementProcedure: LocalizedText;
}

/** The agency configuration, validated at build time. */
export interface Agency {
  appName: string;
  agencyName: LocalizedText;
  identifiers: { ios: string; android: string; scheme: string };
  backendUrl: string;
  /** Host name to base64 SHA-256 hashes of public keys. */
  pinnedHosts: Record<string, string[]>;
  timeZone: string;
  workingLanguage: Language;
  hotline: Hotline;
  portal: { passwordResetUrl: string; consentUrl: string; appDownloadUrl: string };
  topics: Record<Mailbox, { id: string; label: LocalizedText }[]>;
  /** Topic ids of the messages that the app words: the first two in Placement, the last two in Benefits. */
  templateTopics: { proposalAnswer: string; appointment: string; sickness: string; receiptQuestion: string };
  accessibility: AccessibilityStatement;
}
