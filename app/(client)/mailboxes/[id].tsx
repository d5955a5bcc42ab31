import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageList } from '@/components/mail/message-list';
import { ReplyBox } from '@/components/mail/reply-box';
import { RemoteScreen } from '@/components/ui/remote-state';
import { useConversation } from '@/hooks/use-mail';

export default function ThreadScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { thread, items, stableId } = useConversation(id);
  return (
    <RemoteScreen
      key={stableId}
      title={thread.data ? t(`mail.mailboxes.${thread.data.mailbox}`) : t('mail.message')}
      remote={thread}
    >
      {(data) => (
        <>
          <MessageList thread={data} list={items} />
          <ReplyBox thread={data} stableId={stableId} />
        </>
      )}
    </RemoteScreen>
  );
}
