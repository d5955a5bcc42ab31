import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAILBOX_TONES, ThreadRow } from '@/components/mail/thread-row';
import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/stack';
import { joinLabelParts, Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACE } from '@/constants/layout';
import { OVERVIEW_ITEM_COUNT } from '@/constants/limits';
import { ROUTES } from '@/constants/routes';
import { useDisplay } from '@/hooks/use-display';
import { useUnreadMail } from '@/hooks/use-mail';
import { compareInstants } from '@/rules/time';
import { MAILBOXES, type Mailbox } from '@/types/mail.type';
import { OverviewCard } from './overview-card';

function MailboxCounter({ mailbox, count }: { mailbox: Mailbox; count: number }): ReactNode {
  const { t } = useTranslation();
  const { palette, isNarrow } = useDisplay();
  const name = t(`mail.mailboxes.${mailbox}`);
  const countText = t('mail.unreadCount', { count });
  const colors = {
    backgroundColor: palette.page,
    borderColor: palette.tones[MAILBOX_TONES[mailbox]].foreground,
  };
  return (
    <Touchable
      label={joinLabelParts([name, countText])}
      onPress={() => router.navigate(ROUTES.mailboxes(mailbox))}
      style={[styles.counter, isNarrow && styles.fullWidth, colors]}
    >
      <AppText variant="caption" isSecondary>
        {name}
      </AppText>
      <Row gap="xs" style={styles.count}>
        <AppText variant="page">{count}</AppText>
        <AppText variant="caption" isSecondary>
          {t('overview.unreadSuffix')}
        </AppText>
      </Row>
    </Touchable>
  );
}

export function MessagesCard({ today }: { today: string }): ReactNode {
  const { t } = useTranslation();
  const unreadMail = useUnreadMail();
  if (!unreadMail) return null;
  const count = unreadMail.benefits.count + unreadMail.placement.count;
  const threads = MAILBOXES.flatMap((mailbox) => unreadMail[mailbox].items)
    .sort((first, second) => compareInstants(second.lastMessageAt, first.lastMessageAt))
    .slice(0, OVERVIEW_ITEM_COUNT);
  return (
    <OverviewCard
      title={t('overview.messages')}
      count={count}
      listRoute={ROUTES.mailboxes(threads[0]?.mailbox)}
    >
      {count > 0 && (
        <Row gap="md" style={styles.counters}>
          {MAILBOXES.map((mailbox) => (
            <MailboxCounter key={mailbox} mailbox={mailbox} count={unreadMail[mailbox].count} />
          ))}
        </Row>
      )}
      {threads.map((thread) => (
        <ThreadRow key={thread.id} thread={thread} today={today} layout="inline" />
      ))}
    </OverviewCard>
  );
}

const styles = StyleSheet.create({
  counters: { alignItems: 'stretch' },
  counter: {
    flexGrow: 1,
    flexBasis: 0,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderStartWidth: 3,
    borderRadius: RADIUS.field,
  },
  count: { alignItems: 'baseline', rowGap: 0 },
  fullWidth: { flexBasis: '100%' },
});
