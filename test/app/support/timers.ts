/** Records each timeout from now on. The returned function cancels them all and stops recording. */
export function recordTimeouts(): () => void {
  const originalSetTimeout = globalThis.setTimeout;
  const timers: ReturnType<typeof setTimeout>[] = [];

  // Not a Jest spy, which Testing Library would mistake for fake timers.
  function setRecordedTimeout(...parameters: Parameters<typeof setTimeout>) {
    const timer = originalSetTimeout(...parameters);
    timers.push(timer);
    return timer;
  }

  Object.assign(globalThis, { setTimeout: setRecordedTimeout });
  return () => {
    globalThis.setTimeout = originalSetTimeout;
    for (const timer of timers) clearTimeout(timer);
  };
}
