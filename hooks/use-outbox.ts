import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { DelayCause } from '@/outbox/failures';
import { isSent } from '@/rules/outbox-status';
import type { Delivery, OutboxEntry } from '@/types/outbox.type';
import { useClient } from './use-runtime';

export function useEntries(): OutboxEntry[] {
  return useStore(useClient().outbox.store, ({ entries }) => entries);
}

export function useEntry(entryId: string | undefined): OutboxEntry | undefined {
  return useStore(useClient().outbox.store, ({ entries }) => entries.find(({ id }) => id === entryId));
}

export function useUnsentEntries(): OutboxEntry[] {
  const entries = useEntries();
  return useMemo(() => entries.filter((entry) => !isSent(entry)), [entries]);
}

export function useUnreadableIds(): string[] {
  return useStore(useClient().outbox.store, ({ unreadableIds }) => unreadableIds);
}

export function useUploadProgress({ idempotencyKey }: Delivery): number | undefined {
  return useStore(useClient().outbox.activity, (activity) => activity[idempotencyKey]?.progress);
}

export function useDelayCause(deliveries: Delivery[]): DelayCause | undefined {
  return useStore(useClient().outbox.activity, (activity) =>
    deliveries.map(({ idempotencyKey }) => activity[idempotencyKey]?.delayCause).find(Boolean),
  );
}
