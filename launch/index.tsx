import { registerRootComponent } from 'expo';
import { startRuntime, type Runtime } from '@/client/runtime';
import type { Ports } from '@/ports';
import { createSynchronizer } from '@/queries/synchronizer';
import type { Agency } from '@/types/agency.type';
import { AppRoot } from './app-root';

export function mountApp(runtimePromise: Promise<Runtime>): void {
  registerRootComponent(() => <AppRoot runtimePromise={runtimePromise} />);
}

export function launch(ports: Ports, agency: Agency): void {
  mountApp(startRuntime(ports, agency, createSynchronizer));
}
