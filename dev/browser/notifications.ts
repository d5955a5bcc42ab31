import type { NotificationCenter, PushChannel, PushListener } from '@/ports/notifications.port';
import { createEmitter } from '../emitter';
import { createPollingPush } from '../polling-push';
import { deviceStore } from './device-state';
import { clock } from './system';

const taps = createEmitter<Parameters<PushListener>>();

export function deliverDueNotifications(): void {
  const { scheduledNotifications, deliveredNotifications } = deviceStore.getState();
  const due = scheduledNotifications.filter(({ fireAt }) => fireAt <= clock.now());
  if (due.length === 0) return;
  deviceStore.setState({
    scheduledNotifications: scheduledNotifications.filter((notification) => !due.includes(notification)),
    deliveredNotifications: [...deliveredNotifications, ...due],
  });
}

export function tapNotification(identifier: string): void {
  const { deliveredNotifications } = deviceStore.getState();
  const tapped = deliveredNotifications.find((notification) => notification.identifier === identifier);
  if (!tapped) throw new Error(`No delivered notification has the identifier ${identifier}.`);
  deviceStore.setState({
    deliveredNotifications: deliveredNotifications.filter((notification) => notification !== tapped),
  });
  taps.emit(tapped.target.type, tapped.target.id);
}

export const notifications: NotificationCenter = {
  setChannelName: async () => undefined,
  async getPermission() {
    const { notificationPermission, allowsNotifications } = deviceStore.getState();
    return notificationPermission === 'granted' && !allowsNotifications ? 'denied' : notificationPermission;
  },
  requestPermission() {
    deviceStore.setState({ notificationPermission: 'granted' });
    return notifications.getPermission();
  },
  listScheduledIdentifiers: async () =>
    deviceStore.getState().scheduledNotifications.map(({ identifier }) => identifier),
  schedule: async (notification) =>
    deviceStore.setState((state) => ({
      scheduledNotifications: [...state.scheduledNotifications, notification],
    })),
  cancel: async (identifier) =>
    deviceStore.setState((state) => ({
      scheduledNotifications: state.scheduledNotifications.filter(
        (notification) => notification.identifier !== identifier,
      ),
    })),
  dismissByType: async (targetType) =>
    deviceStore.setState((state) => ({
      deliveredNotifications: state.deliveredNotifications.filter(({ target }) => target.type !== targetType),
    })),
  clearAll: async () => deviceStore.setState({ scheduledNotifications: [], deliveredNotifications: [] }),
};

export function createBrowserPush(backendUrl: string): PushChannel {
  const { pushToken, lastPushSequence } = deviceStore.getState();
  return createPollingPush({
    backendUrl,
    token: pushToken,
    lastSequence: lastPushSequence,
    onTap: taps.subscribe,
    showNotification({ sequence, type, id }) {
      const notification = {
        identifier: `push.${sequence}`,
        fireAt: clock.now(),
        title: `Push: ${type}`,
        body: '',
        target: { type, id },
      };
      deviceStore.setState(({ allowsNotifications, deliveredNotifications }) => ({
        lastPushSequence: sequence,
        deliveredNotifications: allowsNotifications
          ? [...deliveredNotifications, notification]
          : deliveredNotifications,
      }));
    },
  });
}
