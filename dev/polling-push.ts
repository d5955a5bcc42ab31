import type { PushChannel, PushListener } from '@/ports/notifications.port';
import { createEmitter } from './emitter';

const POLL_INTERVAL_MS = 1500;

interface PollingPushOptions {
  backendUrl: string;
  token: string;
  /** The sequence number of the last push that was delivered. */
  lastSequence: number;
  showNotification(push: { sequence: number; type: string; id: string }): void;
  onTap: PushChannel['onTap'];
}

/** The local push channel. It polls the stand-in backend, and stops if the backend has no such control. */
export function createPollingPush(options: PollingPushOptions): PushChannel {
  const { backendUrl, token, showNotification, onTap } = options;
  const received = createEmitter<Parameters<PushListener>>();
  let { lastSequence } = options;
  let isPolling = false;

  async function pollPushes(): Promise<void> {
    const response = await fetch(`${backendUrl}/dev/pushes?token=${token}&after=${lastSequence}`).catch(
      () => null,
    );
    if (response && !response.ok) return;
    const { items = [] } = (await response?.json().catch(() => null)) ?? {};
    for (const push of items) {
      lastSequence = push.sequence;
      showNotification(push);
      received.emit(push.type, push.id);
    }
    setTimeout(pollPushes, POLL_INTERVAL_MS);
  }

  return {
    async register() {
      if (!isPolling) setTimeout(pollPushes, POLL_INTERVAL_MS);
      isPolling = true;
      return { platform: 'dev', token };
    },
    onReceive: received.subscribe,
    onTap,
  };
}
