import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { NotificationPermission } from '@/ports/notifications.port';
import type { Preferences } from '@/store/preferences';
import { ignoreError } from '@/store/task-queue';
import { useClient, usePorts, useRuntime } from './use-runtime';

export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const { preferences } = useRuntime();
  return [
    useStore(preferences.store, (state) => state[key]),
    (value) => preferences.update({ [key]: value }),
  ];
}

export function useNotificationPermission(): {
  permission?: NotificationPermission;
  requestPermission(): Promise<void>;
} {
  const { notifications, lifecycle } = usePorts();
  const { pushRegistration, synchronizer } = useClient();
  const [permission, setPermission] = useState<NotificationPermission>();

  useEffect(() => {
    const readPermission = (): void => void notifications.getPermission().then(setPermission, ignoreError);
    readPermission();
    // The user may come back from the phone's settings.
    return lifecycle.onChange(readPermission);
  }, [notifications, lifecycle]);

  return {
    permission,
    async requestPermission() {
      await pushRegistration.enableNotifications();
      await notifications.getPermission().then(setPermission, ignoreError);
      // Reminders are scheduled when the appointments arrive.
      await synchronizer.refreshData(['appointments']);
    },
  };
}
