import type { Unsubscribe } from '@/ports/common.port';

export interface Emitter<Arguments extends unknown[]> {
  subscribe(listener: (...values: Arguments) => void): Unsubscribe;
  emit(...values: Arguments): void;
}

export function createEmitter<Arguments extends unknown[]>(): Emitter<Arguments> {
  const subscriptions = new Set<{ listener(...values: Arguments): void }>();
  return {
    subscribe(listener) {
      const subscription = { listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
    emit: (...values) => [...subscriptions].forEach(({ listener }) => listener(...values)),
  };
}
