import { DAY_MS } from '@/constants/durations';
import { DUE_SOON_DAYS, RECENT_DECISION_DAYS, RECENT_PROPOSAL_DAYS } from '@/constants/limits';
import { ROUTES } from '@/constants/routes';
import type { Application } from '@/types/application.type';
import type { Appointment } from '@/types/appointment.type';
import type { OutboxEntry } from '@/types/outbox.type';
import type { PlacementProposal } from '@/types/proposal.type';
import type { UploadRequest } from '@/types/upload-request.type';
import { getChangeSince, listUpcoming } from './appointments';
import {
  findOpenRequest,
  findProposalAnswer,
  findSubmission,
  getStatusChangedAt,
  listOpenRequests,
} from './case-status';
import { getEntryStatus } from './outbox-status';
import { addDays, countDaysBetween, getZonedDate, getZonedInstant } from './time';

/** Most urgent first. */
const DUTY_KINDS = [
  'sendFailed',
  'sendWaiting',
  'appointmentMoved',
  'appointmentCancelled',
  'appointmentToday',
  'uploadOverdue',
  'uploadDueToday',
  'appointmentTomorrow',
  'sickNoteOwed',
  'uploadDueSoon',
  'infoRequested',
  'uploadDueLater',
  'applicationDecided',
  'proposalUnanswered',
  'uploadUndated',
] as const;
export type DutyKind = (typeof DUTY_KINDS)[number];

export interface Duty {
  kind: DutyKind;
  /** Unique among duties. */
  route: string;
  title?: string;
  date?: string;
  startsAt?: string;
  count?: number;
}

export interface DutyInput {
  now: number;
  timeZone: string;
  entries: OutboxEntry[];
  unreadableCount: number;
  appointments: Appointment[];
  uploadRequests: UploadRequest[];
  applications: Application[];
  proposals: PlacementProposal[];
  seenAppointments: Record<string, string>;
  seenDecisions: Record<string, true>;
  answeredProposals: Record<string, true>;
  owedSickNotes: Record<string, number>;
}

function listUnsentDuties({ entries, unreadableCount }: DutyInput): Duty[] {
  const statuses = entries.map(getEntryStatus);
  const failedCount = statuses.filter((status) => status === 'failed').length + unreadableCount;
  const waitingCount = statuses.filter((status) => status === 'waiting').length;
  if (failedCount > 0) return [{ kind: 'sendFailed', route: ROUTES.unsent, count: failedCount }];
  return waitingCount > 0 ? [{ kind: 'sendWaiting', route: ROUTES.unsent, count: waitingCount }] : [];
}

function listAppointmentDuties(
  { appointments, seenAppointments, now, timeZone }: DutyInput,
  today: string,
): Duty[] {
  const endOfToday = getZonedInstant(addDays(today, 1), '00:00', timeZone);
  const endOfTomorrow = getZonedInstant(addDays(today, 2), '00:00', timeZone);

  function getKind(appointment: Appointment): DutyKind | null {
    const change = getChangeSince(appointment, seenAppointments[appointment.id]);
    if (change) return change === 'moved' ? 'appointmentMoved' : 'appointmentCancelled';
    const startsAt = Date.parse(appointment.startsAt);
    if (appointment.state !== 'scheduled' || startsAt >= endOfTomorrow) return null;
    return startsAt < endOfToday ? 'appointmentToday' : 'appointmentTomorrow';
  }

  return listUpcoming(appointments, now).flatMap((appointment) => {
    const kind = getKind(appointment);
    return kind ? { kind, route: ROUTES.appointment(appointment.id), startsAt: appointment.startsAt } : [];
  });
}

function getUploadKind(dueDate: string | undefined, today: string): DutyKind {
  if (!dueDate) return 'uploadUndated';
  const remainingDays = countDaysBetween(today, dueDate);
  if (remainingDays < 0) return 'uploadOverdue';
  if (remainingDays === 0) return 'uploadDueToday';
  return remainingDays <= DUE_SOON_DAYS ? 'uploadDueSoon' : 'uploadDueLater';
}

function listUploadDuties({ uploadRequests, entries }: DutyInput, today: string): Duty[] {
  return listOpenRequests(uploadRequests).flatMap(({ id, title, dueDate }) => {
    // An unsent submission is already a duty. After it is sent, the server says whether the request is open.
    const submission = findSubmission(id, entries);
    if (submission && getEntryStatus(submission) !== 'sent') return [];
    const date = dueDate ?? undefined;
    return { kind: getUploadKind(date, today), route: ROUTES.upload({ requestId: id }), title, date };
  });
}

function hasSentInformation(application: Application, { uploadRequests, entries }: DutyInput): boolean {
  const linkedRequests = uploadRequests.filter((request) => request.relatedApplicationId === application.id);
  return [application, ...linkedRequests].some(
    ({ id }) => (findSubmission(id, entries)?.createdAt ?? 0) > getStatusChangedAt(application),
  );
}

function listApplicationDuties(input: DutyInput): Duty[] {
  return input.applications.flatMap((application): Duty[] => {
    const { id, status, type: title } = application;
    const route = ROUTES.application(id);
    if (status === 'infoRequested') {
      // A linked open request is a duty of its own.
      const isCovered = findOpenRequest(id, input.uploadRequests) ?? hasSentInformation(application, input);
      return isCovered ? [] : [{ kind: 'infoRequested', route, title }];
    }
    if (status !== 'decided' || input.seenDecisions[id]) return [];
    const isRecent = input.now - getStatusChangedAt(application) < RECENT_DECISION_DAYS * DAY_MS;
    return isRecent ? [{ kind: 'applicationDecided', route, title }] : [];
  });
}

function listProposalDuties({ proposals, answeredProposals, entries, now }: DutyInput): Duty[] {
  return proposals
    .filter(
      ({ id, answerThreadId }) =>
        !answerThreadId && !answeredProposals[id] && !findProposalAnswer(id, entries),
    )
    .filter(({ receivedAt }) => now - Date.parse(receivedAt) < RECENT_PROPOSAL_DAYS * DAY_MS)
    .map(({ id, jobTitle }): Duty => ({
      kind: 'proposalUnanswered',
      route: ROUTES.proposal(id),
      title: jobTitle,
    }))
    .reverse();
}

function listSickNoteDuties({ owedSickNotes }: DutyInput): Duty[] {
  return Object.keys(owedSickNotes).map((date) => ({
    kind: 'sickNoteOwed',
    route: ROUTES.reportChange({ sickSince: date }),
    date,
  }));
}

/** Returns everything the client must do, most urgent first; within a kind, earliest first. */
export function listDuties(input: DutyInput): Duty[] {
  const today = getZonedDate(input.now, input.timeZone);
  return [
    ...listUnsentDuties(input),
    ...listAppointmentDuties(input, today),
    ...listUploadDuties(input, today),
    ...listSickNoteDuties(input),
    ...listApplicationDuties(input),
    ...listProposalDuties(input),
  ].sort((first, second) => DUTY_KINDS.indexOf(first.kind) - DUTY_KINDS.indexOf(second.kind));
}
