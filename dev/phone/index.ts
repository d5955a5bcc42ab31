import { SECOND_MS } from '@/constants/durations';
import { launch } from '@/launch';
import { nativePorts } from '@/native';
import { readBundledAgency } from '@/native/agency';
import { createPollingPush } from '../polling-push';

const PUSH_PREFIX = 'push.';

const backendUrl = process.env.EXPO_PUBLIC_BACKEND_URL ?? 'http://localhost:4010';
const { notifications, clock, crypto } = nativePorts;

// A polled push is shown as a local notification, so that its tap goes through the real adapter.
const push = createPollingPush({
  backendUrl,
  token: crypto.createUuid(),
  lastSequence: 0,
  onTap: nativePorts.push.onTap,
  showNotification: ({ sequence, type, id }) =>
    notifications.schedule({
      identifier: PUSH_PREFIX + sequence,
      fireAt: clock.now() + 2 * SECOND_MS,
      title: `Push: ${type}`,
      body: '',
      target: { type, id },
    }),
});

// The app would cancel a scheduled notification that is none of its reminders.
async function listScheduledIdentifiers(): Promise<string[]> {
  return (await notifications.listScheduledIdentifiers()).filter(
    (identifier) => !identifier.startsWith(PUSH_PREFIX),
  );
}

launch(
  { ...nativePorts, push, notifications: { ...notifications, listScheduledIdentifiers } },
  { ...readBundledAgency(), backendUrl },
);
