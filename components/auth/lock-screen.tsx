import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ActionButton } from '@/components/ui/action-button';
import { GradientScreen } from '@/components/ui/gradient-screen';
import { Row } from '@/components/ui/stack';
import { TextLink } from '@/components/ui/text-link';
import { useDeviceUnlock, useSignOut } from '@/hooks/use-auth';
import { usePalette } from '@/hooks/use-display';
import { useSession } from '@/hooks/use-runtime';
import { SignInForm } from './sign-in-form';

export function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const { onGradient } = usePalette();
  const username = useSession(({ client }) => client?.account.username);
  const { isAvailable, unlockApp } = useDeviceUnlock();
  const confirmSignOut = useSignOut();
  const [prefersPassword, setPrefersPassword] = useState(false);
  const showsPassword = prefersPassword || isAvailable === false;
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <GradientScreen icon="lock" title={t('lock.title')} text={t('lock.text')}>
      {showsPassword && <SignInForm storedUsername={username} />}
      {isAvailable && (
        <ActionButton variant="onGradient" icon="unlock" label={t('lock.unlock')} onPress={unlockApp} />
      )}
      <Row isSpread gap="xl">
        {!showsPassword && (
          <TextLink
            color={onGradient}
            label={t('lock.usePassword')}
            onPress={() => setPrefersPassword(true)}
          />
        )}
        <TextLink color={onGradient} label={t('signOut.action')} onPress={confirmSignOut} />
      </Row>
    </GradientScreen>
  );
}
