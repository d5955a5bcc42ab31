import { router } from 'expo-router';
import { useCallback, useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/app-text';
import { DataList } from '@/components/ui/data-list';
import type { StateCardProps } from '@/components/ui/state-card';
import { TextBox } from '@/components/ui/text-field';
import { ROUTES } from '@/constants/routes';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useThreads } from '@/hooks/use-mail';
import { useMailSearch } from '@/hooks/use-mail-search';
import { useNow } from '@/hooks/use-now';
import type { Mailbox, Thread } from '@/types/mail.type';
import { ThreadRow } from './thread-row';

export function ThreadList({ mailbox }: { mailbox: Mailbox }): ReactNode {
  const { t } = useTranslation();
  const { today } = useNow();
  const threads = useThreads(mailbox);
  const [query, setQuery] = useState('');
  const search = useMailSearch(threads, useDeferredValue(query));
  const resultText = search && t('search.resultCount', { count: search.matches.length });
  useAnnouncement(resultText ?? undefined);
  const renderRow = useCallback(
    (thread: Thread) => <ThreadRow thread={thread} today={today} layout="card" />,
    [today],
  );

  const clearAction = { icon: 'x', label: t('search.clear'), onPress: () => setQuery('') } as const;
  const composeAction = {
    label: t('mail.writeMessage'),
    onPress: () => router.navigate(ROUTES.compose({ mailbox })),
  };
  const empty: StateCardProps = search
    ? { icon: 'search', tone: 'neutral', title: t('search.emptyTitle'), text: t('search.emptyText') }
    : {
        icon: 'inbox',
        tone: 'neutral',
        title: t('mail.emptyTitle'),
        text: t('mail.emptyText'),
        actions: [composeAction],
      };

  const header = Boolean(threads.data?.length) && (
    <>
      <TextBox
        role="searchbox"
        icon="search"
        label={t('search.label')}
        placeholder={t('search.label')}
        enterKeyHint="search"
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
        action={query ? clearAction : undefined}
      />
      {search && (
        <AppText variant="caption" isSecondary>
          {search.isPartial ? `${resultText} ${t('search.partial')}` : resultText}
        </AppText>
      )}
    </>
  );
  return (
    <DataList
      list={{ ...threads, data: search?.matches ?? threads.data }}
      isFiltered={Boolean(search)}
      renderRow={renderRow}
      selectedTab={mailbox}
      header={header}
      empty={empty}
    />
  );
}
