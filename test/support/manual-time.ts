import type { Clock } from '@/ports/system.port';

const START_TIME_MS = Date.parse('2027-03-26T10:00:00Z');

interface Timer {
  dueAt: number;
  callback(): void;
}

/** Time that passes only when a test says so. The backend reads `nowMs`; the phone adds its offset. */
export class ManualTime {
  nowMs = START_TIME_MS;
  /** As on a phone, changing the wall clock moves no timer. */
  phoneOffsetMs = 0;
  private readonly timers = new Set<Timer>();

  getPhoneTime() {
    return this.nowMs + this.phoneOffsetMs;
  }

  createClock(processSignal: AbortSignal): Clock {
    processSignal.addEventListener('abort', () => this.timers.clear());
    return {
      now: () => this.getPhoneTime(),
      setTimeout: (callback, delayMs) => {
        const timer = { dueAt: this.nowMs + Math.ceil(delayMs), callback };
        if (!processSignal.aborted) this.timers.add(timer);
        return () => this.timers.delete(timer);
      },
    };
  }

  /** Advances to the earliest timer that is due by `endMs` and fires it. Returns false if there is none. */
  fireNextTimer(endMs: number) {
    const [timer] = [...this.timers].sort((first, second) => first.dueAt - second.dueAt);
    if (!timer || timer.dueAt > endMs) return false;
    this.timers.delete(timer);
    this.nowMs = Math.max(this.nowMs, timer.dueAt);
    timer.callback();
    return true;
  }
}
