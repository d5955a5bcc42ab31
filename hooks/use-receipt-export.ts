import { createReceiptHtml, createReceiptText, listProofRows } from '@/rules/receipt-document';
import type { Receipt } from '@/rules/receipts';
import { useFormatter } from './use-display';
import { useExclusiveAction } from './use-exclusive-action';
import { useExport } from './use-export';
import { useProfile } from './use-profile';
import { useRuntime } from './use-runtime';

interface ReceiptExport {
  copyReceipt(): void;
  shareReceipt(): void;
  isSharing: boolean;
}

export function useReceiptExport(receipt: Receipt, matterTitle: string): ReceiptExport {
  const { ports, agency } = useRuntime();
  const formatter = useFormatter();
  const { copyText, shareFile } = useExport();
  const rows = listProofRows(formatter, receipt, matterTitle, {
    agencyName: formatter.localizeText(agency.agencyName),
    clientNumber: useProfile('cacheOnly').data?.clientNumber,
  });

  async function printReceipt(): Promise<Uint8Array> {
    const uri = await ports.printer.printHtml(createReceiptHtml(formatter, rows));
    return ports.temporaryFiles.read(uri).finally(() => ports.temporaryFiles.delete(uri));
  }

  const title = `${formatter.t('receipt.title')} ${receipt.referenceNo ?? ''}`;
  const { runAction, isRunning } = useExclusiveAction(() =>
    shareFile(title, 'application/pdf', printReceipt),
  );
  return {
    copyReceipt: () => copyText(createReceiptText(formatter, rows)),
    shareReceipt: runAction,
    isSharing: isRunning,
  };
}
