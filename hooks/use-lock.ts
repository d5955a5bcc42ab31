import { useIsFocused } from 'expo-router';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import type { LockState } from '@/store/app-lock';
import { useSession } from './use-runtime';

const visitorLock = createStore<LockState>(() => ({ isLocked: false, isForeground: true }));

/** True beneath the lock screen or the app switcher's cover. A modal would show above both, so it reads this. */
export const ConcealedContext = createContext(false);

export function useLockState(): LockState {
  return useStore(useSession(({ client }) => client?.lock.store) ?? visitorLock);
}

export function useIsConcealed(): boolean {
  return useContext(ConcealedContext);
}

/** Whether the user can actually see the calling screen. */
export function useIsScreenVisible(): boolean {
  const isConcealed = useIsConcealed();
  return useIsFocused() && !isConcealed;
}
