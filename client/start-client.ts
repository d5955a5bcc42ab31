import { appointmentsResource, uploadRequestsResource } from '@/queries/resources';
import { getFingerprint } from '@/rules/appointments';
import { isSent } from '@/rules/outbox-status';
import type { Client } from './client';
import type { Environment } from './environment';
import { createReminderScheduler } from './reminders';
import { subscribeToResume } from './resume-events';

const REMINDER_SUBJECTS = [appointmentsResource, uploadRequestsResource].map(({ queryKey }) => queryKey[0]);

/** Notes how each appointment first looked, so that a later change becomes a duty. */
function recordNewAppointments({ cache, localState: { seenAppointments } }: Client): void {
  const appointments = cache.readData(appointmentsResource);
  if (!appointments) return;
  const listedIds = new Set(appointments.map(({ id }) => id));
  for (const [id] of seenAppointments.listEntries()) {
    if (!listedIds.has(id)) seenAppointments.remove(id);
  }
  for (const appointment of appointments.filter(({ state }) => state === 'scheduled')) {
    if (!seenAppointments.get(appointment.id))
      seenAppointments.set(appointment.id, getFingerprint(appointment));
  }
}

/** Keeps the consequences of sent entries, which the outbox itself forgets after a while. */
function recordSentEntries({ outbox, localState: { answeredProposals, owedSickNotes } }: Client): void {
  for (const { payload, createdAt } of outbox.store.getState().entries.filter(isSent)) {
    if (payload.kind === 'newThread' && payload.proposalId && !answeredProposals.get(payload.proposalId)) {
      answeredProposals.set(payload.proposalId, true);
    }
    if (payload.kind === 'changeReport' && payload.type === 'sickNote') {
      for (const [sickSince, reportedAt] of owedSickNotes.listEntries()) {
        if (reportedAt <= createdAt) owedSickNotes.remove(sickSince);
      }
    }
  }
}

/** Starts what runs without a screen: sending, refreshing, push registration and reminders. */
export function startClient(environment: Environment, client: Client, isNewSession: boolean): void {
  const { ports, preferences } = environment;
  const { outbox, marks, synchronizer, pushRegistration, cache, localState } = client;
  const scheduleReminders = createReminderScheduler(environment, client);

  function resumeWork(): void {
    outbox.flushEntries();
    void marks.flushMarks();
    void synchronizer.refreshData().then(() => {
      scheduleReminders();
      return pushRegistration.syncRegistration();
    });
  }

  const subscriptions = [
    subscribeToResume(ports, resumeWork),
    ports.connectivity.onChange((isConnected) => {
      // The OS's report is only a hint: screens turn to their offline view when this refresh fails.
      if (isConnected) outbox.flushEntries();
      else void synchronizer.refreshData();
    }),
    localState.owedSickNotes.store.subscribe(scheduleReminders),
    outbox.store.subscribe(() => {
      recordSentEntries(client);
      scheduleReminders();
    }),
    preferences.store.subscribe(() => {
      scheduleReminders();
      void pushRegistration.syncRegistration();
    }),
    cache.queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'success') return;
      if (!REMINDER_SUBJECTS.includes(event.query.queryKey[0])) return;
      recordNewAppointments(client);
      scheduleReminders();
    }),
  ];
  subscriptions.forEach(client.lifetime.addCleanup);

  resumeWork();
  if (isNewSession) void pushRegistration.enableNotifications().then(scheduleReminders);
}
