import { LIGHT_PALETTE } from '@/constants/colors';
import { isRightToLeft } from '@/i18n/languages';
import type { Formatter } from './formatter';
import type { Receipt } from './receipts';

export interface ReceiptRow {
  label: string;
  value: string;
}

interface ReceiptParties {
  agencyName: string;
  clientNumber: string | undefined;
}

/** The rows that the screen and the exported proof have in common. */
export function listReceiptFacts(formatter: Formatter, receipt: Receipt, matterTitle: string): ReceiptRow[] {
  const { t, formatDate, formatDateTime } = formatter;
  const { matter, receivedAt } = receipt;
  return [
    { label: t('upload.matter'), value: matterTitle },
    ...(matter.kind === 'changeReport'
      ? [{ label: t('change.effectiveDate'), value: formatDate(matter.effectiveDate, 'longDate') }]
      : []),
    ...(receivedAt ? [{ label: t('receipt.received'), value: formatDateTime(receivedAt, 'longDate') }] : []),
  ];
}

export function listProofRows(
  formatter: Formatter,
  receipt: Receipt,
  matterTitle: string,
  { agencyName, clientNumber }: ReceiptParties,
): ReceiptRow[] {
  const { t, formatSize, isolateName, isolateNumber } = formatter;
  return [
    { label: t('receipt.agency'), value: agencyName },
    { label: t('profile.clientNumber'), value: clientNumber ?? '' },
    { label: t('receipt.referenceNo'), value: receipt.referenceNo ?? '' },
    ...listReceiptFacts(formatter, receipt, matterTitle),
    ...receipt.files.map(({ fileName, sizeBytes, referenceNo }) => ({
      label: isolateName(fileName),
      value: [formatSize(sizeBytes), referenceNo && isolateNumber(referenceNo)].filter(Boolean).join(', '),
    })),
  ].filter(({ value }) => value !== '');
}

export function createReceiptText({ t }: Formatter, rows: ReceiptRow[]): string {
  return [t('receipt.title'), ...rows.map(({ label, value }) => `${label}: ${value}`)].join('\n');
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function createReceiptHtml({ t, language }: Formatter, rows: ReceiptRow[]): string {
  const { text, secondaryText, accent, line } = LIGHT_PALETTE;
  const tableRows = rows.map(
    ({ label, value }) => `<tr><th>${escapeHtml(label)}</th><td><bdi>${escapeHtml(value)}</bdi></td></tr>`,
  );
  return `<!DOCTYPE html>
<html lang="${language}" dir="${isRightToLeft(language) ? 'rtl' : 'ltr'}">
<head><meta charset="utf-8"><title>${escapeHtml(t('receipt.title'))}</title><style>
body { margin: 56px; font: 15px/1.5 sans-serif; color: ${text}; }
h1 { color: ${accent}; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 10px 4px; border-bottom: 1px solid ${line}; text-align: start; overflow-wrap: anywhere; }
th, p { font-weight: normal; color: ${secondaryText}; }
td { font-weight: bold; }
</style></head>
<body><h1>${escapeHtml(t('receipt.title'))}</h1><table>${tableRows.join('')}</table>
<p>${escapeHtml(t('receipt.proofFooter'))}</p></body>
</html>`;
}
