import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportForm, type ReportParams } from '@/components/changes/report-form';
import { Screen } from '@/components/ui/screen';
import { dateSchema } from '@/types/common.type';

export default function ReportChangeScreen(): ReactNode {
  const { t } = useTranslation();
  const { entryId, sickSince } = useLocalSearchParams<ReportParams>();
  return (
    <Screen title={t('change.title')}>
      <ReportForm
        key={entryId ?? sickSince}
        entryId={entryId}
        sickSince={dateSchema.safeParse(sickSince).data}
      />
    </Screen>
  );
}
