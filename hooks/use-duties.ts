import { useStore } from 'zustand';
import { listDuties, type Duty } from '@/rules/duties';
import { useApplications } from './use-applications';
import { useAppointments } from './use-appointments';
import { useEntries, useUnreadableIds } from './use-outbox';
import { useProposals } from './use-proposals';
import { useOverview } from './use-remote';
import { useAgency, useClient } from './use-runtime';
import { useUploadRequests } from './use-upload-requests';

/** Until a full list has been fetched, the overview's first items stand in for it. */
export function useDuties(now: number): Duty[] {
  const { localState } = useClient();
  const overview = useOverview().data;
  return listDuties({
    now,
    timeZone: useAgency().timeZone,
    entries: useEntries(),
    unreadableCount: useUnreadableIds().length,
    appointments: useAppointments('cacheOnly').data ?? overview?.appointments.items ?? [],
    uploadRequests: useUploadRequests('cacheOnly').data ?? overview?.uploadRequests.items ?? [],
    applications: useApplications('cacheOnly').data ?? overview?.applications.items ?? [],
    proposals: useProposals('cacheOnly').data ?? overview?.proposals.items ?? [],
    seenAppointments: useStore(localState.seenAppointments.store),
    seenDecisions: useStore(localState.seenDecisions.store),
    answeredProposals: useStore(localState.answeredProposals.store),
    owedSickNotes: useStore(localState.owedSickNotes.store),
  });
}
