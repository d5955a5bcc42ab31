import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  PermissionStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationCenter, NotificationPermission } from '@/ports/notifications.port';
import { NOTIFICATION_CHANNEL_ID } from './notification-channel';
import { readNotificationTarget } from './notification-target';

// Without a handler, nothing is shown in the foreground. Android shows no banner without the sound.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function toPermission({ status, canAskAgain }: NotificationPermissionsStatus): NotificationPermission {
  if (status === PermissionStatus.GRANTED) return 'granted';
  // Android 13 and later report the status "denied" before the first prompt.
  return canAskAgain ? 'undetermined' : 'denied';
}

export const notifications: NotificationCenter = {
  async setChannelName(name) {
    if (Platform.OS !== 'android') return;
    await setNotificationChannelAsync(NOTIFICATION_CHANNEL_ID, { name, importance: AndroidImportance.HIGH });
  },

  getPermission: async () => toPermission(await getPermissionsAsync()),
  requestPermission: async () => toPermission(await requestPermissionsAsync()),

  async listScheduledIdentifiers() {
    const requests = await getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  async schedule({ identifier, fireAt, title, body, target }) {
    await scheduleNotificationAsync({
      identifier,
      content: { title, body, data: target, sound: true },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: NOTIFICATION_CHANNEL_ID },
    });
  },

  cancel: (identifier) => cancelScheduledNotificationAsync(identifier),

  async dismissByType(targetType) {
    for (const notification of await getPresentedNotificationsAsync()) {
      if (readNotificationTarget(notification)?.type === targetType) {
        await dismissNotificationAsync(notification.request.identifier);
      }
    }
  },

  async clearAll() {
    await cancelAllScheduledNotificationsAsync();
    await dismissAllNotificationsAsync();
  },
};
