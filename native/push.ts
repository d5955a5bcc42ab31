import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';
import type { PushChannel } from '@/ports/notifications.port';
import { readNotificationTarget } from './notification-target';

export const push: PushChannel = {
  async register() {
    try {
      const { type, data } = await getDevicePushTokenAsync();
      return { platform: type, token: data };
    } catch {
      // Always the case on Android, unless the agency adds a transport.
      return null;
    }
  },

  onReceive(listener) {
    const subscription = addNotificationReceivedListener((notification) => {
      const target = readNotificationTarget(notification);
      if (target) listener(target.type, target.id);
    });
    return () => subscription.remove();
  },

  onTap(listener) {
    let previousDeliveryKey: string | undefined;

    function handleResponse({ notification }: NotificationResponse): void {
      // The library would replay its last response to the next subscriber.
      clearLastNotificationResponse();
      // The tap that starts the app can arrive both as the last response and as an event.
      const deliveryKey = `${notification.request.identifier}@${notification.date}`;
      if (deliveryKey === previousDeliveryKey) return;
      previousDeliveryKey = deliveryKey;
      const target = readNotificationTarget(notification);
      if (target) listener(target.type, target.id);
    }

    const subscription = addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
