import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { DelayCause } from '@/outbox/failures';
import { findSubmission } from '@/rules/case-status';
import { isSent } from '@/rules/outbox-status';
import type { Delivery, OutboxEntry } from '@/types/outbox.type';
import { useClient } from './use-runtime';

/** The caller renders again only when an entry that passes `isRelevant` changes. */
export function useEntries(isRelevant: (entry: OutboxEntry) => boolean = () => true): OutboxEntry[] {
  return useStore(
    useClient().outbox.store,
    useShallow(({ entries }) => entries.filter(isRelevant)),
  );
}

export function useEntry(entryId: string | undefined): OutboxEntry | undefined {
  return useStore(useClient().outbox.store, ({ entries }) => entries.find(({ id }) => id === entryId));
}

export function useUnsentEntries(): OutboxEntry[] {
  return useEntries((entry) => !isSent(entry));
}

export function useUnsentSubmission(matterId: string): OutboxEntry | undefined {
  return useStore(useClient().outbox.store, ({ entries }) =>
    findSubmission(
      matterId,
      entries.filter((entry) => !isSent(entry)),
    ),
  );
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
