import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import type { Glyph } from '@/components/ui/glyph-tile';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/stack';
import type { Status } from '@/components/ui/status-pill';
import { useFormatter } from '@/hooks/use-display';
import { useEntryActions } from '@/hooks/use-entry-actions';
import { useDelayCause, useEntries } from '@/hooks/use-outbox';
import { listReadyTasks } from '@/outbox/tasks';
import { describeFailure } from '@/rules/entry-texts';
import { getEntryStatus, isEditable, mayHaveArrived, type EntryStatus } from '@/rules/outbox-status';
import type { OutboxEntry } from '@/types/outbox.type';

export const ENTRY_GLYPHS: Record<EntryStatus, Glyph> = {
  waiting: { icon: 'clock', tone: 'warning' },
  failed: { icon: 'alert-triangle', tone: 'danger' },
  sent: { icon: 'check', tone: 'success' },
};

export function createEntryPill(t: TFunction, status: EntryStatus): Status {
  return { ...ENTRY_GLYPHS[status], label: t(`outbox.statuses.${status}`) };
}

interface EntryStateProps {
  entry: OutboxEntry;
  /** Without it, actions appear only once the entry has failed. */
  alwaysShowsActions?: boolean;
  onDiscarded?(): void;
}

/** Why an unsent entry has not arrived, and what the user can do about it. */
export function EntryState({ entry, alwaysShowsActions, onDiscarded }: EntryStateProps): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const { retryEntry, editEntry, confirmDiscard } = useEntryActions();
  const delayCause = useDelayCause([entry, ...entry.files]);
  const isQueuedBehind = !listReadyTasks(useEntries()).some((task) => task.entry.id === entry.id);
  const isFailed = getEntryStatus(entry) === 'failed';
  const button = { variant: 'secondary', isCompact: true } as const;

  return (
    <>
      {isFailed ? (
        <Notice tone="danger" text={describeFailure(formatter, entry)} />
      ) : (
        <AppText variant="caption" isSecondary>
          {`${t('outbox.notReceived')} ${t(`outbox.delays.${isQueuedBehind ? 'order' : (delayCause ?? 'none')}`)}`}
        </AppText>
      )}
      {(isFailed || alwaysShowsActions) && (
        <Row>
          <ActionButton
            {...button}
            icon="refresh-cw"
            label={t('actions.retry')}
            onPress={() => retryEntry(entry.id)}
          />
          {isEditable(entry) && (
            <ActionButton
              {...button}
              icon="edit-2"
              label={t('actions.edit')}
              onPress={() => editEntry(entry)}
            />
          )}
          <ActionButton
            {...button}
            icon="trash-2"
            label={t('actions.discard')}
            onPress={() => confirmDiscard(entry.id, mayHaveArrived(entry), onDiscarded)}
          />
        </Row>
      )}
    </>
  );
}
