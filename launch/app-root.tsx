import { ExpoRoot } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import type { Runtime } from '@/client/runtime';
import { AppProviders } from '@/components/shell/app-providers';
import { routeContext } from './route-context';

/** Renders nothing, which keeps the splash screen up, until it is known whether the app is locked. */
export function AppRoot({ runtimePromise }: { runtimePromise: Promise<Runtime> }): ReactNode {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  useEffect(() => {
    void runtimePromise.then(setRuntime);
  }, [runtimePromise]);

  return (
    runtime && (
      <AppProviders runtime={runtime}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    )
  );
}
