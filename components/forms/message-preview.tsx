import { useMemo, type ReactNode } from 'react';
import { AppText } from '@/components/ui/app-text';
import { Divider, Panel } from '@/components/ui/panel';
import { useFormatter } from '@/hooks/use-display';
import { useRuntime } from '@/hooks/use-runtime';
import { createFormatter, type Formatter } from '@/rules/formatter';
import type { WordedMessage } from '@/rules/message-templates';
import type { Mailbox } from '@/types/mail.type';

/** Words messages in the language that the agency's staff read. */
export function useAgencyFormatter(): Formatter {
  const { i18n, agency } = useRuntime();
  return useMemo(() => createFormatter(i18n, agency.workingLanguage, agency), [i18n, agency]);
}

interface MessagePreviewProps {
  mailbox: Mailbox;
  createMessage(formatter: Formatter): WordedMessage;
}

/** Shows the message in the client's language and, where that differs, as it will be sent. */
export function MessagePreview({ mailbox, createMessage }: MessagePreviewProps): ReactNode {
  const formatter = useFormatter();
  const agencyFormatter = useAgencyFormatter();
  const { t } = formatter;
  const { subject, body } = createMessage(formatter);
  return (
    <Panel hasAccentEdge>
      <AppText variant="caption" isSecondary>
        {t('templates.previewTitle', { mailbox: t(`mail.mailboxes.${mailbox}`) })}
      </AppText>
      <AppText variant="label">{subject}</AppText>
      <AppText>{body}</AppText>
      {agencyFormatter.language !== formatter.language && (
        <>
          <Divider />
          <AppText variant="caption" isSecondary>
            {t('templates.sentAs')}
          </AppText>
          <AppText isSecondary>{createMessage(agencyFormatter).body}</AppText>
        </>
      )}
    </Panel>
  );
}
