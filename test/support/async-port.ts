type SynchronousMethods<Port> = {
  [Name in keyof Port]: Port[Name] extends (...values: infer Values) => Promise<infer Result>
    ? (...values: Values) => Result
    : never;
};

/** Makes `methods` asynchronous. Once the process is killed, a call has no effect and never settles. */
export function createAsyncPort<Port>(processSignal: AbortSignal, methods: SynchronousMethods<Port>): Port {
  function callMethod(method: () => unknown) {
    return new Promise((resolve, reject) => {
      if (processSignal.aborted) return;
      try {
        resolve(method());
      } catch (error) {
        if (!processSignal.aborted) reject(error);
      }
    });
  }

  const entries = Object.entries<(...values: unknown[]) => unknown>(methods);
  return Object.fromEntries(
    entries.map(([name, method]) => [name, (...values: unknown[]) => callMethod(() => method(...values))]),
  ) as Port;
}
