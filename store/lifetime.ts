/** The scope of one signed-in client. Nothing that belongs to it takes effect after `end`. */
export interface Lifetime {
  signal: AbortSignal;
  assertActive(): void;
  /** Runs a short local operation that writes to the phone. `end` waits for it. */
  runTracked<Result>(operation: () => Promise<Result>): Promise<Result>;
  addCleanup(cleanup: () => void): void;
  end(): Promise<void>;
}

export function createLifetime(): Lifetime {
  const controller = new AbortController();
  const pendingOperations = new Set<Promise<unknown>>();
  const cleanups: (() => void)[] = [];

  function assertActive(): void {
    if (controller.signal.aborted) throw new Error('The lifetime has ended.');
  }

  return {
    signal: controller.signal,
    assertActive,
    async runTracked(operation) {
      assertActive();
      const promise = operation();
      pendingOperations.add(promise);
      try {
        return await promise;
      } finally {
        pendingOperations.delete(promise);
      }
    },
    addCleanup(cleanup) {
      cleanups.push(cleanup);
    },
    async end() {
      controller.abort();
      cleanups.splice(0).forEach((cleanup) => cleanup());
      await Promise.allSettled([...pendingOperations]);
    },
  };
}
