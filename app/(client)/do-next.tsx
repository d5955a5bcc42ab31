import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DutyNotice } from '@/components/overview/duty-notices';
import { AppText } from '@/components/ui/app-text';
import { DetailScreen } from '@/components/ui/remote-state';
import { StateCard } from '@/components/ui/state-card';
import { useDuties } from '@/hooks/use-duties';
import { useGoBack } from '@/hooks/use-go-back';
import { useNow } from '@/hooks/use-now';
import { useOverview } from '@/hooks/use-remote';

function DutyList(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const duties = useDuties(useNow().now);
  if (duties.length === 0) {
    return (
      <StateCard
        icon="check-circle"
        tone="success"
        title={t('duties.emptyTitle')}
        text={t('duties.emptyText')}
        actions={[{ label: t('actions.done'), onPress: goBack }]}
      />
    );
  }
  return (
    <>
      <AppText isSecondary>{t('duties.order')}</AppText>
      {duties.map((duty) => (
        <DutyNotice key={duty.route} duty={duty} />
      ))}
    </>
  );
}

export default function DoNextScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('duties.title')} remote={useOverview()}>
      {() => <DutyList />}
    </DetailScreen>
  );
}
