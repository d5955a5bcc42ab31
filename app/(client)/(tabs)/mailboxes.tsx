import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ThreadList } from '@/components/mail/thread-list';
import { ShortcutsButton } from '@/components/shell/shortcuts-button';
import { Screen } from '@/components/ui/screen';
import { UnderlineTabs } from '@/components/ui/underline-tabs';
import { ROUTES } from '@/constants/routes';
import { useUnreadMail } from '@/hooks/use-mail';
import { MAILBOXES } from '@/types/mail.type';
import { parseMailbox } from '@/validation/mail.schema';

export default function MailboxesScreen(): ReactNode {
  const { t } = useTranslation();
  const mailbox = parseMailbox(useLocalSearchParams().mailbox);
  const unreadMail = useUnreadMail();
  const tabs = MAILBOXES.map((value) => {
    const count = unreadMail?.[value].count;
    return {
      value,
      label: t(`mail.mailboxes.${value}`),
      badge: count ? { count, label: t('mail.unreadCount', { count }) } : undefined,
    };
  });
  return (
    <Screen
      isTab
      title={t('tabs.mailboxes')}
      action={{
        icon: 'edit',
        label: t('mail.newMessage'),
        onPress: () => router.navigate(ROUTES.compose({ mailbox })),
      }}
      tabs={
        <UnderlineTabs
          tabs={tabs}
          selected={mailbox}
          onSelect={(value) => router.setParams({ mailbox: value })}
        />
      }
    >
      <ThreadList mailbox={mailbox} />
      <ShortcutsButton />
    </Screen>
  );
}
