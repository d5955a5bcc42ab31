import { useMemo } from 'react';
import { getMessagesResource } from '@/queries/resources';
import { getEntryThreadId, hasLatestMessage } from '@/rules/mail';
import { matchesAllTerms, normalizeForSearch, parseSearchTerms } from '@/rules/search';
import { PAGE_SIZE } from '@/constants/limits';
import type { Thread } from '@/types/mail.type';
import { useFormatter } from './use-display';
import { useEntries } from './use-outbox';
import type { RemoteList } from './use-remote';
import { useClient } from './use-runtime';

interface SearchResult {
  matches: Thread[];
  /** Some threads or messages are not on the phone and were not searched. */
  isPartial: boolean;
}

/** Searches what is on the phone. Returns null while `query` is blank. */
export function useMailSearch(
  { data: threads, hasMore }: RemoteList<Thread>,
  query: string,
): SearchResult | null {
  const { cache } = useClient();
  const { formatTopic } = useFormatter();
  const isSearching = query.trim() !== '';
  const entries = useEntries(() => isSearching);

  // Built on the first keystroke and reused for the following ones.
  const index = useMemo(
    () =>
      (isSearching ? threads : undefined)?.map((thread) => {
        const messages = cache.readItems(getMessagesResource(thread.id)) ?? [];
        const payloads = entries
          .filter((entry) => getEntryThreadId(entry, entries) === thread.id)
          .map(({ payload }) => payload);
        const bodies = [...messages, ...payloads].map((item) => ('body' in item ? item.body : ''));
        const isOnlyLocal = entries.some(({ id }) => id === thread.id);
        return {
          thread,
          text: normalizeForSearch(
            [thread.subject, formatTopic(thread.mailbox, thread.topic), ...bodies].join('\n'),
          ),
          isComplete: isOnlyLocal || (hasLatestMessage(thread, messages) && messages.length < PAGE_SIZE),
        };
      }),
    [isSearching, threads, entries, cache, formatTopic],
  );

  return useMemo(() => {
    if (!index) return null;
    const terms = parseSearchTerms(query);
    return {
      matches: index.filter(({ text }) => matchesAllTerms(text, terms)).map(({ thread }) => thread),
      isPartial: Boolean(hasMore) || index.some(({ isComplete }) => !isComplete),
    };
  }, [index, query, hasMore]);
}
