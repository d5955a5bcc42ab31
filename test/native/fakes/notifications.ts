import { Platform } from 'react-native';
import { createCodedError, createEventEmitter, installExpoModule } from './native-modules';

interface NativeRequest {
  identifier: string;
  content: object;
  trigger: object | null;
}

export interface NativeNotification {
  date: number;
  request: NativeRequest;
}

function createState() {
  return {
    /** Null until the user has answered the prompt. */
    isGranted: null as boolean | null,
    grantsOnPrompt: true,
    /** Null makes the token request fail, as on Android without a transport. */
    token: Platform.OS === 'ios' ? 'apns-token' : null,
    channels: new Map<string, { name: string }>(),
    scheduled: new Map<string, NativeRequest>(),
    presented: new Map<string, NativeNotification>(),
    lastResponse: null as { notification: NativeNotification } | null,
  };
}

const state = createState();
let emitter = createEventEmitter();
let handlerEmitter = createEventEmitter();

async function getPermissionsAsync() {
  if (state.isGranted) return { status: 'granted', granted: true, canAskAgain: true };
  if (state.isGranted === false) return { status: 'denied', granted: false, canAskAgain: false };
  return { status: Platform.OS === 'ios' ? 'undetermined' : 'denied', granted: false, canAskAgain: true };
}

function install() {
  emitter = createEventEmitter();
  handlerEmitter = createEventEmitter();
  installExpoModule('NotificationsServerRegistrationModule', { getRegistrationInfoAsync: async () => null });
  installExpoModule('ExpoPushTokenManager', {
    ...createEventEmitter(),
    async getDevicePushTokenAsync() {
      if (!state.token) throw createCodedError('E_REGISTRATION_FAILED');
      return state.token;
    },
  });
  installExpoModule('ExpoNotificationPermissionsModule', {
    getPermissionsAsync,
    requestPermissionsAsync() {
      state.isGranted ??= state.grantsOnPrompt;
      return getPermissionsAsync();
    },
  });
  installExpoModule('ExpoTopicSubscriptionModule', {});
  installExpoModule('ExpoNotificationChannelGroupManager', {});
  installExpoModule('ExpoNotificationChannelManager', {
    setNotificationChannelAsync: async (id: string, channel: { name: string }) =>
      state.channels.set(id, channel),
  });
  installExpoModule('ExpoNotificationScheduler', {
    async scheduleNotificationAsync(identifier: string, content: object, trigger: object | null) {
      state.scheduled.set(identifier, { identifier, content, trigger });
      return identifier;
    },
    getAllScheduledNotificationsAsync: async () => [...state.scheduled.values()],
    cancelScheduledNotificationAsync: async (identifier: string) => state.scheduled.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => state.scheduled.clear(),
  });
  installExpoModule('ExpoNotificationPresenter', {
    getPresentedNotificationsAsync: async () => [...state.presented.values()],
    dismissNotificationAsync: async (identifier: string) => state.presented.delete(identifier),
    dismissAllNotificationsAsync: async () => state.presented.clear(),
  });
  installExpoModule('ExpoNotificationsHandlerModule', {
    ...handlerEmitter,
    handleNotificationAsync: (id: string, behavior: object) =>
      handlerEmitter.emit(`behavior:${id}`, behavior),
  });
  installExpoModule('ExpoNotificationsEmitter', {
    ...emitter,
    getLastNotificationResponse: () => state.lastResponse,
    clearLastNotificationResponse() {
      state.lastResponse = null;
    },
  });
}

export const fakeNotifications = {
  state,
  install,

  reset() {
    Object.assign(state, createState());
  },

  /** Delivers in the foreground, where a notification is presented only if the app's handler asks for it. */
  async receive(notification: NativeNotification) {
    const id = notification.request.identifier;
    const subscription = handlerEmitter.addListener(`behavior:${id}`, (behavior) => {
      if ((behavior as { shouldShowBanner: boolean }).shouldShowBanner) state.presented.set(id, notification);
    });
    await emitter.emit('onDidReceiveNotification', notification);
    await handlerEmitter.emit('onHandleNotification', { id, notification });
    subscription.remove();
  },

  /** Before the app subscribes, this is the tap that starts it. */
  async tap(notification: NativeNotification) {
    state.lastResponse = { notification };
    await emitter.emit('onDidReceiveNotificationResponse', { notification });
  },
};

export function createPush(type: string, id: string): NativeNotification {
  const request = { identifier: `${type}-${id}`, content: { data: { type, id } }, trigger: { type: 'push' } };
  return { date: 0, request };
}
