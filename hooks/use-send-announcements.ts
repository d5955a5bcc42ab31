import { useEffect } from 'react';
import { getEntryTitle } from '@/rules/entry-texts';
import { getEntryStatus } from '@/rules/outbox-status';
import { useFormatter } from './use-display';
import { useIsConcealed } from './use-lock';
import { useClient, usePorts } from './use-runtime';

/** Announces each change of an entry's status, on whichever screen the user is. */
export function useSendAnnouncements(): void {
  const { outbox } = useClient();
  const { accessibility } = usePorts();
  const formatter = useFormatter();
  const isConcealed = useIsConcealed();

  useEffect(() => {
    if (isConcealed) return;
    return outbox.store.subscribe(({ entries }, previousState) => {
      for (const entry of entries) {
        const previous = previousState.entries.find(({ id }) => id === entry.id);
        const status = getEntryStatus(entry);
        if (previous && getEntryStatus(previous) === status) continue;
        accessibility.announce(
          `${getEntryTitle(formatter, entry)}: ${formatter.t(`outbox.statuses.${status}`)}`,
        );
      }
    });
  }, [outbox, accessibility, formatter, isConcealed]);
}
