import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ENTRY_GLYPHS } from '@/components/outbox/entry-status';
import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import { Notice } from '@/components/ui/notice';
import { Outcome } from '@/components/ui/outcome';
import { Panel } from '@/components/ui/panel';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useFormatter } from '@/hooks/use-display';
import { useGoBack } from '@/hooks/use-go-back';
import { useRuntime } from '@/hooks/use-runtime';
import { describeFailure } from '@/rules/entry-texts';
import { getEntryStatus } from '@/rules/outbox-status';
import { tryWrite } from '@/store/records';

export function FailedFeedback(): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const { entries, outbox } = useStore(useRuntime().feedback.store);
  return entries
    .filter((entry) => getEntryStatus(entry) === 'failed')
    .map((entry) => (
      <Panel key={entry.id}>
        {entry.payload.kind === 'feedback' && <AppText selectable>{entry.payload.feedback.text}</AppText>}
        <Notice
          tone="danger"
          text={describeFailure(formatter, entry)}
          actions={[
            { label: t('actions.retry'), onPress: () => tryWrite(() => outbox?.retryEntry(entry.id)) },
            { label: t('actions.discard'), onPress: () => tryWrite(() => outbox?.discardEntry(entry.id)) },
          ]}
        />
      </Panel>
    ));
}

export function FeedbackResult({ entryId }: { entryId: string }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const entry = useStore(useRuntime().feedback.store, ({ entries }) =>
    entries.find(({ id }) => id === entryId),
  );
  const status = entry ? getEntryStatus(entry) : 'failed';
  return (
    <Screen>
      <ScrollContent footer={<ActionButton label={t('actions.done')} onPress={goBack} />}>
        <Outcome
          {...ENTRY_GLYPHS[status]}
          title={t(`feedback.outcomes.${status}.title`)}
          text={t(`feedback.outcomes.${status}.text`)}
        />
        <FailedFeedback />
      </ScrollContent>
    </Screen>
  );
}
