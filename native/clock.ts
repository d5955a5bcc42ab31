import type { Clock } from '@/ports/system.port';

export const clock: Clock = {
  now: () => Date.now(),

  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
