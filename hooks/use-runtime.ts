import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Client } from '@/client/client';
import type { Runtime } from '@/client/runtime';
import type { SessionState } from '@/client/session';
import type { Ports } from '@/ports';
import type { Agency } from '@/types/agency.type';

export const RuntimeContext = createContext<Runtime | null>(null);
export const ClientContext = createContext<Client | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext.');
  return runtime;
}

export function useClient(): Client {
  const client = useContext(ClientContext);
  if (!client) throw new Error('useClient was called outside the (client) route group.');
  return client;
}

export function usePorts(): Ports {
  return useRuntime().ports;
}

export function useAgency(): Agency {
  return useRuntime().agency;
}

export function useSession<Selection>(select: (state: SessionState) => Selection): Selection {
  return useStore(useRuntime().session.store, select);
}
