import { router } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createEntryPill } from '@/components/outbox/entry-status';
import { AppText } from '@/components/ui/app-text';
import { DataList } from '@/components/ui/data-list';
import { GlyphTile } from '@/components/ui/glyph-tile';
import { ItemRow } from '@/components/ui/item-row';
import type { StateCardProps } from '@/components/ui/state-card';
import { ROUTES } from '@/constants/routes';
import { useFormatter } from '@/hooks/use-display';
import { useNow } from '@/hooks/use-now';
import { useUnsentEntries } from '@/hooks/use-outbox';
import { useMatterTitles, useReceipts } from '@/hooks/use-receipts';
import { getEntryTitle } from '@/rules/entry-texts';
import { getEntryStatus } from '@/rules/outbox-status';
import { getEntryMatter, type Receipt } from '@/rules/receipts';
import type { OutboxEntry } from '@/types/outbox.type';

function ReceiptRow({
  receipt,
  title,
  today,
}: {
  receipt: Receipt;
  title: string;
  today: string;
}): ReactNode {
  const { t, getDate, formatRelativeDate, isolateNumber, joinFacts } = useFormatter();
  const { id, referenceNo, receivedAt, files } = receipt;
  return (
    <ItemRow
      layout="card"
      tile={<GlyphTile icon="check-circle" tone="success" />}
      title={title}
      subtitle={joinFacts([
        referenceNo && isolateNumber(referenceNo),
        files.length > 0 && t('files.count', { count: files.length }),
      ])}
      date={receivedAt ? formatRelativeDate(getDate(receivedAt), today) : undefined}
      onPress={() => router.navigate(ROUTES.receipt(id))}
    />
  );
}

function UnsentSubmissions({
  entries,
  hasReceipts,
}: {
  entries: OutboxEntry[];
  hasReceipts: boolean;
}): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  return (
    <>
      <AppText variant="cardTitle" role="heading">
        {t('outbox.title')}
      </AppText>
      {entries.map((entry) => (
        <ItemRow
          key={entry.id}
          layout="card"
          tile={<GlyphTile icon="clock" tone="warning" />}
          title={getEntryTitle(formatter, entry)}
          status={createEntryPill(t, getEntryStatus(entry))}
          onPress={() => router.navigate(ROUTES.receipt(entry.id))}
        />
      ))}
      {hasReceipts && (
        <AppText variant="cardTitle" role="heading">
          {t('documents.receivedHeading')}
        </AppText>
      )}
    </>
  );
}

export function SubmittedList(): ReactNode {
  const { t } = useTranslation();
  const { today } = useNow();
  const receipts = useReceipts();
  const getTitle = useMatterTitles();
  const unsentEntries = useUnsentEntries().filter(getEntryMatter);
  const renderRow = useCallback(
    (receipt: Receipt) => <ReceiptRow receipt={receipt} title={getTitle(receipt.matter)} today={today} />,
    [getTitle, today],
  );
  const header = unsentEntries.length > 0 && (
    <UnsentSubmissions entries={unsentEntries} hasReceipts={Boolean(receipts.data?.length)} />
  );
  const empty: StateCardProps = {
    icon: 'upload',
    tone: 'neutral',
    title: t('documents.noSubmissionsTitle'),
    text: t('documents.noSubmissionsText'),
    actions: [{ label: t('upload.title'), onPress: () => router.navigate(ROUTES.upload()) }],
  };
  return <DataList list={receipts} renderRow={renderRow} header={header} empty={header ? null : empty} />;
}
