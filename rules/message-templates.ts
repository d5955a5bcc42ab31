import { MAX_SUBJECT_LENGTH } from '@/constants/limits';
import type { Appointment } from '@/types/appointment.type';
import type { PlacementProposal } from '@/types/proposal.type';
import type { AbsenceReason, ProposalAnswer } from '@/validation/templated-message.schema';
import type { AbsenceTiming } from './appointments';
import type { Formatter } from './formatter';

export interface WordedMessage {
  subject: string;
  body: string;
}

function createMessage(subject: string, paragraphs: string[]): WordedMessage {
  // The regular expression drops half of a surrogate pair at the cut.
  const truncatedSubject = `${subject.slice(0, MAX_SUBJECT_LENGTH - 1).replace(/[\ud800-\udbff]$/, '')}…`;
  return {
    subject: subject.length > MAX_SUBJECT_LENGTH ? truncatedSubject : subject,
    body: paragraphs
      .map((paragraph) => paragraph.trim())
      .filter(Boolean)
      .join('\n\n'),
  };
}

export function createProposalAnswer(
  { t, formatDate, getDate }: Formatter,
  { jobTitle, employer, receivedAt }: PlacementProposal,
  answer: ProposalAnswer,
  note: string,
): WordedMessage {
  const facts = { jobTitle, employer, date: formatDate(getDate(receivedAt), 'longDate') };
  const statement =
    answer === 'applied'
      ? t('templates.proposal.applied', facts)
      : `${t('templates.proposal.notApplied', facts)} ${t(`templates.proposal.reasons.${answer}`)}`;
  return createMessage(t('templates.proposal.subject', facts), [statement, note]);
}

export function createAbsenceMessage(
  { t, formatDate, formatTime, getDate }: Formatter,
  { startsAt }: Appointment,
  { timing, reason, note }: { timing: AbsenceTiming; reason: AbsenceReason; note: string },
): WordedMessage {
  const facts = { date: formatDate(getDate(startsAt), 'longDate'), time: formatTime(startsAt) };
  const statement = `${t(`templates.${timing}.statement`, facts)} ${t(`templates.absenceReasons.${reason}`)}`;
  return createMessage(t(`templates.${timing}.subject`, facts), [
    statement,
    note,
    t('templates.newAppointment'),
  ]);
}

export function createSicknessMessage(
  { t, formatDate }: Formatter,
  sickSince: string,
  note: string,
): WordedMessage {
  const facts = { date: formatDate(sickSince, 'longDate') };
  return createMessage(t('templates.sickness.subject', facts), [
    t('templates.sickness.statement', facts),
    note,
  ]);
}
