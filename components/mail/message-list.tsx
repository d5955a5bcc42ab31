import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import { GlyphTile } from '@/components/ui/glyph-tile';
import { Panel } from '@/components/ui/panel';
import { MissingData, StaleNotice } from '@/components/ui/remote-state';
import { ContentColumn } from '@/components/ui/screen';
import { ScrollContent, useRefreshControl } from '@/components/ui/scroll-content';
import { SPACE } from '@/constants/layout';
import { useDisplay, useFormatter } from '@/hooks/use-display';
import { useNow } from '@/hooks/use-now';
import type { RemoteList } from '@/hooks/use-remote';
import type { ThreadItem } from '@/rules/mail';
import type { Thread } from '@/types/mail.type';
import { EntryMessageCard, MessageCard } from './message-card';
import { MAILBOX_TONES } from './thread-row';

interface MessageListProps {
  thread: Thread;
  list: RemoteList<ThreadItem>;
}

function ThreadHead({ thread: { mailbox, subject, topic } }: { thread: Thread }): ReactNode {
  const { isNarrow, formatter } = useDisplay();
  return (
    <Panel style={styles.head}>
      {!isNarrow && <GlyphTile icon="mail" tone={MAILBOX_TONES[mailbox]} size={56} />}
      <View style={styles.headTexts}>
        <AppText variant="section" role="heading">
          {subject}
        </AppText>
        <AppText variant="caption" isSecondary>
          {formatter.formatTopic(mailbox, topic)}
        </AppText>
      </View>
    </Panel>
  );
}

function getItemKey({ key }: ThreadItem): string {
  return key;
}

function LoadedMessages({ thread, list, items }: MessageListProps & { items: ThreadItem[] }): ReactNode {
  const { t } = useFormatter();
  const { today } = useNow();
  const listRef = useRef<FlashListRef<ThreadItem>>(null);
  // Opens at the first unread message, or else at the last one.
  const [initialIndex] = useState(() => Math.max(0, items.length - Math.max(1, thread.unreadCount)));
  const lastKey = items.at(-1)?.key;
  const shownLastKey = useRef(lastKey);

  useEffect(() => {
    if (shownLastKey.current !== lastKey) listRef.current?.scrollToEnd({ animated: false });
    shownLastKey.current = lastKey;
  }, [lastKey]);

  const renderItem = useCallback(
    ({ item }: { item: ThreadItem }) => (
      <ContentColumn>
        {'message' in item ? (
          <MessageCard message={item.message} today={today} />
        ) : (
          <EntryMessageCard entry={item.entry} today={today} />
        )}
      </ContentColumn>
    ),
    [today],
  );

  return (
    <FlashList
      ref={listRef}
      tabIndex={0}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      refreshControl={useRefreshControl(list.refreshData)}
      ListHeaderComponent={
        <ContentColumn>
          <ThreadHead thread={thread} />
          {list.hasMore && list.loadMore && (
            <ActionButton variant="secondary" label={t('actions.showOlder')} onPress={list.loadMore} />
          )}
        </ContentColumn>
      }
      ListFooterComponent={<ContentColumn>{list.error && <StaleNotice remote={list} />}</ContentColumn>}
      contentContainerStyle={styles.content}
    />
  );
}

export function MessageList({ thread, list }: MessageListProps): ReactNode {
  if (list.data) return <LoadedMessages thread={thread} list={list} items={list.data} />;
  return (
    <ScrollContent isFocusable>
      <ThreadHead thread={thread} />
      <MissingData remote={list} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACE.md },
  head: { flexDirection: 'row', alignItems: 'center' },
  headTexts: { flex: 1 },
});
