import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/app-text';
import { Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { Column, Row } from '@/components/ui/stack';
import { StatusPill } from '@/components/ui/status-pill';
import { useFormatter } from '@/hooks/use-display';
import { useEntryActions } from '@/hooks/use-entry-actions';
import { useNow } from '@/hooks/use-now';
import { getEntryTitle } from '@/rules/entry-texts';
import { getEntryStatus } from '@/rules/outbox-status';
import type { OutboxEntry } from '@/types/outbox.type';
import { EntryFileRow } from './entry-file-row';
import { createEntryPill, EntryState } from './entry-status';

export function UnsentCard({ entry, onDiscarded }: { entry: OutboxEntry; onDiscarded?(): void }): ReactNode {
  const formatter = useFormatter();
  const { t, formatRelativeDateTime, formatDate, joinFacts } = formatter;
  const { today } = useNow();
  const { payload } = entry;
  const title = getEntryTitle(formatter, entry);
  return (
    <Panel role="group" aria-label={title}>
      <Column gap="xs">
        <Row isSpread>
          <AppText variant="cardTitle" role="heading">
            {title}
          </AppText>
          <StatusPill {...createEntryPill(t, getEntryStatus(entry))} />
        </Row>
        <AppText variant="caption" isSecondary>
          {joinFacts([t(`outbox.kinds.${payload.kind}`), formatRelativeDateTime(entry.createdAt, today)])}
        </AppText>
      </Column>
      {'body' in payload && <AppText selectable>{payload.body}</AppText>}
      {payload.kind === 'changeReport' && (
        <AppText selectable>
          {`${t('change.effectiveDate')}: ${formatDate(payload.effectiveDate, 'longDate')}\n${payload.note}`.trim()}
        </AppText>
      )}
      {entry.files.map((file) => (
        <EntryFileRow key={file.id} entry={entry} file={file} />
      ))}
      <EntryState entry={entry} alwaysShowsActions onDiscarded={onDiscarded} />
    </Panel>
  );
}

export function UnreadableCard({ entryId }: { entryId: string }): ReactNode {
  const { t } = useTranslation();
  const { confirmDiscard } = useEntryActions();
  return (
    <Panel title={t('outbox.unreadableTitle')}>
      <Notice
        tone="danger"
        text={t('outbox.unreadableText')}
        actions={[{ label: t('actions.discard'), onPress: () => confirmDiscard(entryId, true) }]}
      />
    </Panel>
  );
}
