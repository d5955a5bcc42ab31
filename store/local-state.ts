import { z } from 'zod/v3';
import type { RecordStorage } from '@/ports/storage.port';
import { createPersistedMap, type PersistedMap } from './persisted-map';

/** `fingerprint` is that of the appointment when the event was last written. */
const calendarLinkSchema = z.object({ calendarEventId: z.string(), fingerprint: z.string() });
export type CalendarLink = z.infer<typeof calendarLinkSchema>;

/** What only this phone knows about the client's case. */
export interface LocalState {
  /** By appointment id. */
  calendarLinks: PersistedMap<CalendarLink>;
  /** Appointment id to the fingerprint that the client last saw. */
  seenAppointments: PersistedMap<string>;
  /** Ids of the applications whose decision the client has opened. */
  seenDecisions: PersistedMap<true>;
  /** Ids of answered proposals, for a backend that omits `answerThreadId`. */
  answeredProposals: PersistedMap<true>;
  /** First day of an illness that was reported without a note, to the time of that report. */
  owedSickNotes: PersistedMap<number>;
}

export function createLocalState(storage: RecordStorage): LocalState {
  return {
    calendarLinks: createPersistedMap(storage, 'calendarLink', calendarLinkSchema),
    seenAppointments: createPersistedMap(storage, 'seenAppointment', z.string()),
    seenDecisions: createPersistedMap(storage, 'seenDecision', z.literal(true)),
    answeredProposals: createPersistedMap(storage, 'answeredProposal', z.literal(true)),
    owedSickNotes: createPersistedMap(storage, 'owedSickNote', z.number()),
  };
}
