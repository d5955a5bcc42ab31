import type { LocalNotification } from '@/ports/notifications.port';
import { appointmentsResource, uploadRequestsResource } from '@/queries/resources';
import type { TargetType } from '@/rules/notification-targets';
import { isSent } from '@/rules/outbox-status';
import { planReminders } from '@/rules/reminders';
import { createTaskQueue, ignoreError } from '@/store/task-queue';
import type { Client } from './client';
import type { Environment } from './environment';

function planNotifications(
  { ports, agency, i18n, preferences }: Environment,
  client: Client,
): LocalNotification[] {
  const reminders = planReminders({
    now: ports.clock.now(),
    timeZone: agency.timeZone,
    prefs: preferences.store.getState().notifications,
    appointments: client.cache.readData(appointmentsResource) ?? [],
    uploadRequests: client.cache.readData(uploadRequestsResource) ?? [],
    entries: client.outbox.store.getState().entries,
    owedSickNotes: client.localState.owedSickNotes.store.getState(),
  });
  return reminders.map(({ kind, fireAt, target }) => ({
    // Holds everything that can change, so that comparing identifiers finds each outdated notification.
    identifier: [target.type, kind, target.id, fireAt, i18n.language].join('.'),
    title: i18n.t(`reminders.${kind}`),
    body: i18n.t(kind === 'unsent' ? 'reminders.unsentBody' : 'reminders.body'),
    fireAt,
    target,
  }));
}

/** A list that is not cached is unknown, not empty, so its reminders stay until it is fetched. */
function listUnknownTargetTypes({ cache }: Client): TargetType[] {
  const types: TargetType[] = [];
  if (!cache.hasData(appointmentsResource)) types.push('appointment');
  if (!cache.hasData(uploadRequestsResource)) types.push('uploadRequest');
  return types;
}

/** Returns a function that brings the phone's scheduled notifications in line with the client's data. */
export function createReminderScheduler(environment: Environment, client: Client): () => void {
  const { notifications } = environment.ports;
  const enqueueTask = createTaskQueue();
  let isQueued = false;

  async function applyPlan(): Promise<void> {
    isQueued = false;
    const planned = planNotifications(environment, client);
    const scheduledIdentifiers = await notifications.listScheduledIdentifiers();
    const unknownTypes = listUnknownTargetTypes(client);
    for (const identifier of scheduledIdentifiers) {
      if (unknownTypes.some((type) => identifier.startsWith(`${type}.`))) continue;
      if (!planned.some((plan) => plan.identifier === identifier)) await notifications.cancel(identifier);
    }
    if (client.outbox.store.getState().entries.every(isSent)) await notifications.dismissByType('unsent');

    const missing = planned.filter(({ identifier }) => !scheduledIdentifiers.includes(identifier));
    if (missing.length === 0 || (await notifications.getPermission()) !== 'granted') return;
    await notifications.setChannelName(environment.i18n.t('reminders.channelName'));
    for (const notification of missing) await notifications.schedule(notification);
  }

  return () => {
    if (isQueued) return;
    isQueued = true;
    enqueueTask(() => client.lifetime.runTracked(applyPlan)).catch(ignoreError);
  };
}
