import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LanguageSheet } from '@/components/settings/preference-sheets';
import { ActionButton } from '@/components/ui/action-button';
import { GradientScreen } from '@/components/ui/gradient-screen';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/stack';
import { TextLink } from '@/components/ui/text-link';
import { joinLabelParts } from '@/components/ui/touchable';
import { ROUTES } from '@/constants/routes';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useFormatter, usePalette } from '@/hooks/use-display';
import { useAgency } from '@/hooks/use-runtime';
import { LANGUAGE_NAMES } from '@/i18n/languages';

export default function WelcomeScreen(): ReactNode {
  const { t, language } = useFormatter();
  const { onGradient } = usePalette();
  const { appName } = useAgency();
  const [languageSheet, languageButtonRef] = useDisclosure();
  const languageButton = (
    <ActionButton
      ref={languageButtonRef}
      isCompact
      variant="onGradient"
      icon="globe"
      label={LANGUAGE_NAMES[language]}
      spokenLabel={joinLabelParts([t('settings.language'), LANGUAGE_NAMES[language]])}
      onPress={languageSheet.onOpen}
    />
  );
  return (
    <GradientScreen icon="briefcase" title={appName} text={t('welcome.text')} topAction={languageButton}>
      <Notice tone="onGradient" text={t('welcome.notAuthenticator')} />
      <ActionButton
        variant="onGradient"
        label={t('signIn.action')}
        onPress={() => router.navigate(ROUTES.signIn)}
      />
      <Row isSpread gap="md">
        <TextLink color={onGradient} label={t('help.title')} onPress={() => router.navigate(ROUTES.help)} />
        <TextLink
          color={onGradient}
          label={t('accessibility.title')}
          onPress={() => router.navigate(ROUTES.accessibility)}
        />
        <TextLink
          color={onGradient}
          label={t('feedback.title')}
          onPress={() => router.navigate(ROUTES.feedback)}
        />
      </Row>
      <LanguageSheet {...languageSheet} />
    </GradientScreen>
  );
}
