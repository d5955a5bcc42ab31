import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { StateCard } from '@/components/ui/state-card';
import { useHomeRoute } from '@/hooks/use-go-back';
import { useAgency } from '@/hooks/use-runtime';

export default function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const homeRoute = useHomeRoute();
  return (
    <Screen title={useAgency().appName}>
      <ScrollContent>
        <StateCard
          icon="compass"
          tone="neutral"
          title={t('errors.notFoundTitle')}
          text={t('errors.notFoundText')}
          actions={[{ label: t('actions.toStart'), onPress: () => router.dismissTo(homeRoute) }]}
        />
      </ScrollContent>
    </Screen>
  );
}
