import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInForm } from '@/components/auth/sign-in-form';
import { ServiceNotice } from '@/components/shell/service-notice';
import { Notice } from '@/components/ui/notice';
import { Outcome } from '@/components/ui/outcome';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Row } from '@/components/ui/stack';
import { TextLink } from '@/components/ui/text-link';
import { ROUTES } from '@/constants/routes';
import { useLinks } from '@/hooks/use-links';
import { useAgency, useSession } from '@/hooks/use-runtime';

export default function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { appName, portal } = useAgency();
  const { openUrl } = useLinks();
  const isExpired = useSession(({ phase }) => phase === 'expired');
  return (
    <Screen title={t('signIn.action')}>
      <ScrollContent>
        <Outcome icon="briefcase" tone="accent" title={appName} text={t('signIn.text')} />
        <ServiceNotice />
        {isExpired && <Notice tone="warning" text={t('signIn.expired')} />}
        <SignInForm />
        <Row isSpread gap="xl">
          <TextLink label={t('signIn.forgotPassword')} onPress={() => openUrl(portal.passwordResetUrl)} />
          <TextLink label={t('help.title')} onPress={() => router.navigate(ROUTES.help)} />
        </Row>
      </ScrollContent>
    </Screen>
  );
}
