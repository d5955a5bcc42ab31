import type { Ports } from '@/ports';
import type { Unsubscribe } from '@/ports/common.port';

/** Calls `listener` when the app returns to the foreground or the phone reconnects. */
export function subscribeToResume({ lifecycle, connectivity }: Ports, listener: () => void): Unsubscribe {
  // Android repeats "connected" whenever a capability of the network changes.
  let wasConnected = false;
  connectivity.isConnected().then(
    (isConnected) => (wasConnected = isConnected),
    () => (wasConnected = false),
  );
  const subscriptions = [
    lifecycle.onChange((state) => {
      if (state === 'active') listener();
    }),
    connectivity.onChange((isConnected) => {
      if (isConnected && !wasConnected) listener();
      wasConnected = isConnected;
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
