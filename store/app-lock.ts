import { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { LOCK_TIMEOUT_MS } from '@/constants/limits';
import type { Ports } from '@/ports';
import type { RecordStorage } from '@/ports/storage.port';
import { hasElapsed } from '@/rules/time';
import type { Lifetime } from './lifetime';
import { createPersistedMap } from './persisted-map';

const LAST_ACTIVE_AT = 'lastActiveAt';

export interface LockState {
  isLocked: boolean;
  isForeground: boolean;
}

export interface AppLock {
  store: StoreApi<LockState>;
  unlock(): void;
}

export function createAppLock(
  { clock, lifecycle }: Ports,
  storage: RecordStorage,
  lifetime: Lifetime,
): AppLock {
  const timestamps = createPersistedMap(storage, 'lock', z.number());
  const store = createStore<LockState>(() => ({
    isLocked: true,
    isForeground: lifecycle.getState() === 'active',
  }));

  function evaluateLock(isForeground: boolean): void {
    const lastActiveAt = timestamps.get(LAST_ACTIVE_AT);
    const isLocked = lastActiveAt === undefined || hasElapsed(lastActiveAt, LOCK_TIMEOUT_MS, clock.now());
    // Without a timestamp, neither a restart nor a change of the clock can unlock the app.
    if (isLocked) timestamps.remove(LAST_ACTIVE_AT);
    store.setState({ isLocked, isForeground });
  }

  evaluateLock(store.getState().isForeground);
  lifetime.addCleanup(
    lifecycle.onChange((appState) => {
      const { isLocked, isForeground: wasForeground } = store.getState();
      const isForeground = appState === 'active';
      if (isForeground === wasForeground) return;
      if (wasForeground && !isLocked) timestamps.set(LAST_ACTIVE_AT, clock.now());
      evaluateLock(isForeground);
    }),
  );

  return {
    store,
    unlock() {
      timestamps.set(LAST_ACTIVE_AT, clock.now());
      store.setState({ isLocked: false });
    },
  };
}
