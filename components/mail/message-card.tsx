import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ServerFileRow } from '@/components/files/server-file-row';
import { EntryFileRow } from '@/components/outbox/entry-file-row';
import { createEntryPill, EntryState } from '@/components/outbox/entry-status';
import { AppText } from '@/components/ui/app-text';
import { LinkedText } from '@/components/ui/linked-text';
import { Panel } from '@/components/ui/panel';
import { Row } from '@/components/ui/stack';
import { StatusPill } from '@/components/ui/status-pill';
import { SPACE } from '@/constants/layout';
import { useDisplay } from '@/hooks/use-display';
import { useAgency } from '@/hooks/use-runtime';
import { getEntryStatus, type EntryStatus } from '@/rules/outbox-status';
import type { Message } from '@/types/mail.type';
import type { OutboxEntry } from '@/types/outbox.type';

interface BubbleProps {
  /** Null for a message from the agency. */
  status: EntryStatus | null;
  sentAt: string | null | undefined;
  today: string;
  body: string;
  children: ReactNode;
}

function Bubble({ status, sentAt, today, body, children }: BubbleProps): ReactNode {
  const { isNarrow, formatter } = useDisplay();
  const { t, localizeText, formatRelativeDateTime } = formatter;
  const { agencyName } = useAgency();
  return (
    <Panel
      role="article"
      hasAccentEdge={status !== null}
      style={[styles.bubble, !isNarrow && (status ? styles.outgoing : styles.incoming)]}
    >
      <Row isSpread accessible>
        <AppText variant="label">{status ? t('mail.you') : localizeText(agencyName)}</AppText>
        <Row>
          {sentAt ? (
            <AppText variant="caption" isSecondary>
              {formatRelativeDateTime(sentAt, today)}
            </AppText>
          ) : null}
          {status && <StatusPill {...createEntryPill(t, status)} />}
        </Row>
      </Row>
      <LinkedText text={body} />
      {children}
    </Panel>
  );
}

export const MessageCard = memo(function MessageCard({
  message,
  today,
}: {
  message: Message;
  today: string;
}): ReactNode {
  return (
    <Bubble
      status={message.direction === 'out' ? 'sent' : null}
      sentAt={message.sentAt}
      today={today}
      body={message.body}
    >
      {message.attachments.map((attachment) => (
        <ServerFileRow key={attachment.id} file={attachment} />
      ))}
    </Bubble>
  );
});

/** A message that so far exists only in the outbox. */
export function EntryMessageCard({ entry, today }: { entry: OutboxEntry; today: string }): ReactNode {
  const status = getEntryStatus(entry);
  return (
    <Bubble
      status={status}
      sentAt={entry.acknowledgement?.receivedAt}
      today={today}
      body={'body' in entry.payload ? entry.payload.body : ''}
    >
      {entry.files.map((file) =>
        status === 'sent' && file.acknowledgement?.serverId ? (
          <ServerFileRow key={file.id} file={{ ...file, id: file.acknowledgement.serverId }} />
        ) : (
          <EntryFileRow key={file.id} entry={entry} file={file} />
        ),
      )}
      {status !== 'sent' && <EntryState entry={entry} />}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  bubble: { gap: SPACE.sm },
  incoming: { marginEnd: SPACE.xxl },
  outgoing: { marginStart: SPACE.xxl },
});
