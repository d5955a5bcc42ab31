import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingReceiptContent, ReceiptContent } from '@/components/receipts/receipt-content';
import { MissingData, NotAvailableCard } from '@/components/ui/remote-state';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useEntry } from '@/hooks/use-outbox';
import { useReceipts } from '@/hooks/use-receipts';

export default function ReceiptScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useEntry(id);
  const receipts = useReceipts();
  const receipt = receipts.data?.find((candidate) => candidate.id === id);

  if (receipt || entry) {
    return (
      <Screen>
        {receipt ? <ReceiptContent receipt={receipt} /> : entry && <PendingReceiptContent entry={entry} />}
      </Screen>
    );
  }
  return (
    <Screen title={t('receipt.title')}>
      <ScrollContent>
        {receipts.data ? <NotAvailableCard /> : <MissingData remote={receipts} />}
      </ScrollContent>
    </Screen>
  );
}
