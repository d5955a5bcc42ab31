import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SameDayAppointments } from '@/components/changes/same-day-appointments';
import { ServerFileRow } from '@/components/files/server-file-row';
import { ENTRY_GLYPHS } from '@/components/outbox/entry-status';
import { UnsentCard } from '@/components/outbox/unsent-card';
import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import { FactRow } from '@/components/ui/fact-row';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Outcome } from '@/components/ui/outcome';
import { Divider, Panel } from '@/components/ui/panel';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Row } from '@/components/ui/stack';
import { TextLink } from '@/components/ui/text-link';
import { ROUTES } from '@/constants/routes';
import { useDisplay, useFormatter } from '@/hooks/use-display';
import { useExport } from '@/hooks/use-export';
import { useGoBack } from '@/hooks/use-go-back';
import { useReceiptExport } from '@/hooks/use-receipt-export';
import { useMatterTitles } from '@/hooks/use-receipts';
import { getEntryStatus } from '@/rules/outbox-status';
import { listReceiptFacts } from '@/rules/receipt-document';
import type { Receipt } from '@/rules/receipts';
import type { OutboxEntry } from '@/types/outbox.type';

function ReferenceNumber({ referenceNo }: { referenceNo: string }): ReactNode {
  const { palette, formatter } = useDisplay();
  const { t, isolateNumber } = formatter;
  const { copyText } = useExport();
  return (
    <View style={styles.reference}>
      <AppText variant="caption" isSecondary>
        {t('receipt.referenceNo')}
      </AppText>
      <Row gap="xs" style={styles.referenceRow}>
        <AppText variant="reference" color={palette.accent} selectable>
          {isolateNumber(referenceNo)}
        </AppText>
        <IconButton icon="copy" label={t('receipt.copyReference')} onPress={() => copyText(referenceNo)} />
      </Row>
      <Divider />
    </View>
  );
}

export function ReceiptContent({ receipt }: { receipt: Receipt }): ReactNode {
  const formatter = useFormatter();
  const { t, isolateNumber } = formatter;
  const goBack = useGoBack();
  const { matter, referenceNo, files } = receipt;
  const matterTitle = useMatterTitles()(matter);
  const { copyReceipt, shareReceipt, isSharing } = useReceiptExport(receipt, matterTitle);
  const footer = (
    <>
      <ActionButton label={t('actions.done')} onPress={goBack} />
      <ActionButton
        variant="secondary"
        icon="share"
        label={t('receipt.share')}
        isBusy={isSharing}
        onPress={shareReceipt}
      />
    </>
  );

  return (
    <ScrollContent footer={footer}>
      <Outcome
        {...ENTRY_GLYPHS.sent}
        title={t('receipt.outcomes.sent.title')}
        text={t('receipt.outcomes.sent.text')}
      />
      {matter.kind === 'changeReport' && matter.type === 'absence' && (
        <Notice tone="warning" text={t('receipt.notApproved')} />
      )}
      {matter.kind === 'changeReport' && <SameDayAppointments {...matter} />}
      <Panel>
        {referenceNo ? <ReferenceNumber referenceNo={referenceNo} /> : null}
        {listReceiptFacts(formatter, receipt, matterTitle).map((fact) => (
          <FactRow key={fact.label} {...fact} />
        ))}
        {matter.kind === 'changeReport' && matter.note !== '' && <AppText selectable>{matter.note}</AppText>}
        {files.map((file) => (
          <ServerFileRow
            key={file.id}
            file={file}
            detail={file.referenceNo && isolateNumber(file.referenceNo)}
          />
        ))}
      </Panel>
      <Row isSpread gap="xl">
        <TextLink label={t('receipt.copy')} onPress={copyReceipt} />
        {referenceNo ? (
          <TextLink
            label={t('receipt.ask')}
            onPress={() => router.navigate(ROUTES.compose({ reference: referenceNo }))}
          />
        ) : null}
      </Row>
    </ScrollContent>
  );
}

/** Stands in the receipt's place, without any reference number, until the server has acknowledged everything. */
export function PendingReceiptContent({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const status = getEntryStatus(entry);
  return (
    <ScrollContent footer={<ActionButton variant="secondary" label={t('actions.close')} onPress={goBack} />}>
      <Outcome
        {...ENTRY_GLYPHS[status]}
        title={t(`receipt.outcomes.${status}.title`)}
        text={t(`receipt.outcomes.${status}.text`)}
      />
      <UnsentCard entry={entry} onDiscarded={goBack} />
      {entry.payload.kind === 'changeReport' && <SameDayAppointments {...entry.payload} />}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  reference: { alignItems: 'center' },
  referenceRow: { justifyContent: 'center', marginBottom: 4 },
});
