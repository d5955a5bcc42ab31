import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { createEntryPill } from '@/components/outbox/entry-status';
import { GlyphTile } from '@/components/ui/glyph-tile';
import { ItemRow, type RowLayout } from '@/components/ui/item-row';
import type { Tone } from '@/constants/colors';
import { ROUTES } from '@/constants/routes';
import { useFormatter } from '@/hooks/use-display';
import { useIsUnread } from '@/hooks/use-mail';
import { useClient } from '@/hooks/use-runtime';
import { getUnsentStatus } from '@/rules/mail';
import type { Mailbox, Thread } from '@/types/mail.type';

export const MAILBOX_TONES: Record<Mailbox, Tone> = { benefits: 'info', placement: 'violet' };

interface ThreadRowProps {
  thread: Thread;
  today: string;
  layout: RowLayout;
}

export const ThreadRow = memo(function ThreadRow({ thread, today, layout }: ThreadRowProps): ReactNode {
  const { t, getDate, formatTime, formatRelativeDate, formatTopic } = useFormatter();
  const { id, mailbox, topic, subject, lastMessageAt } = thread;
  const isUnread = useIsUnread(thread);
  const unsentStatus = useStore(useClient().outbox.store, ({ entries }) => getUnsentStatus(id, entries));
  const date = getDate(lastMessageAt);
  return (
    <ItemRow
      layout={layout}
      tile={<GlyphTile icon="mail" tone={isUnread ? MAILBOX_TONES[mailbox] : 'neutral'} />}
      title={subject}
      titleWeight="regular"
      subtitle={layout === 'card' ? formatTopic(mailbox, topic) : t(`mail.mailboxes.${mailbox}`)}
      date={date === today ? formatTime(lastMessageAt) : formatRelativeDate(date, today)}
      dotLabel={isUnread ? t('mail.unread') : undefined}
      status={unsentStatus && createEntryPill(t, unsentStatus)}
      onPress={() => router.navigate(ROUTES.thread(id))}
    />
  );
});
