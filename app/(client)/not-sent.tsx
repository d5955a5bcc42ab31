import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnreadableCard, UnsentCard } from '@/components/outbox/unsent-card';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { StateCard } from '@/components/ui/state-card';
import { useGoBack } from '@/hooks/use-go-back';
import { useUnreadableIds, useUnsentEntries } from '@/hooks/use-outbox';

export default function NotSentScreen(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const entries = useUnsentEntries();
  const unreadableIds = useUnreadableIds();
  return (
    <Screen title={t('outbox.title')}>
      <ScrollContent>
        {entries.length + unreadableIds.length > 0 ? (
          <Notice tone="info" text={t('outbox.keepOpen')} />
        ) : (
          <StateCard
            icon="check-circle"
            tone="success"
            title={t('outbox.emptyTitle')}
            text={t('outbox.emptyText')}
            actions={[{ label: t('actions.done'), onPress: goBack }]}
          />
        )}
        {unreadableIds.map((entryId) => (
          <UnreadableCard key={entryId} entryId={entryId} />
        ))}
        {entries.map((entry) => (
          <UnsentCard key={entry.id} entry={entry} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
