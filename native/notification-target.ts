import type { Notification } from 'expo-notifications';
import type { LocalNotification } from '@/ports/notifications.port';

/** Returns null when the notification does not carry `type` and `id` as strings. */
export function readNotificationTarget({ request }: Notification): LocalNotification['target'] | null {
  // For a remote push, iOS fills content.data only from the payload's "body" key.
  const payload = request.trigger && 'payload' in request.trigger ? request.trigger.payload : undefined;
  const { type, id } = { ...payload, ...request.content.data };
  return typeof type === 'string' && typeof id === 'string' ? { type, id } : null;
}
