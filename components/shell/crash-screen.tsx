import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HotlinePanel } from '@/components/support/hotline-panel';
import { ActionButton } from '@/components/ui/action-button';
import { GradientScreen } from '@/components/ui/gradient-screen';
import { PromptProvider } from '@/components/ui/prompt';
import { useHomeRoute } from '@/hooks/use-go-back';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const homeRoute = useHomeRoute();

  // Rendering the same screen again would most likely fail again.
  async function restartAtHome(): Promise<void> {
    router.replace(homeRoute);
    await retry();
  }

  return (
    <PromptProvider>
      <GradientScreen icon="alert-triangle" title={t('errors.crashTitle')} text={t('errors.crashText')}>
        <ActionButton variant="onGradient" label={t('actions.toStart')} onPress={restartAtHome} />
        <HotlinePanel />
      </GradientScreen>
    </PromptProvider>
  );
}
