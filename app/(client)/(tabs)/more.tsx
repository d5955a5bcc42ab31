import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppearanceSheet, LanguageSheet } from '@/components/settings/preference-sheets';
import { ProfileHeader } from '@/components/settings/profile-header';
import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import { Panel } from '@/components/ui/panel';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { TileGrid } from '@/components/ui/tile-grid';
import { ROUTES } from '@/constants/routes';
import { useSignOut } from '@/hooks/use-auth';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useRuntime } from '@/hooks/use-runtime';

export default function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { agency, ports } = useRuntime();
  const confirmSignOut = useSignOut();
  const [languageSheet, languageRef] = useDisclosure();
  const [appearanceSheet, appearanceRef] = useDisclosure();
  return (
    <Screen isTab>
      <ScrollContent>
        <ProfileHeader />
        <Panel title={t('more.yourCase')}>
          <TileGrid
            tiles={[
              {
                icon: 'edit-3',
                tone: 'accent',
                label: t('change.title'),
                onPress: () => router.navigate(ROUTES.reportChange()),
              },
              {
                icon: 'briefcase',
                tone: 'violet',
                label: t('proposals.shortTitle'),
                onPress: () => router.navigate(ROUTES.proposals),
              },
              {
                icon: 'layers',
                tone: 'teal',
                label: t('applications.title'),
                onPress: () => router.navigate(ROUTES.applications),
              },
            ]}
          />
        </Panel>
        <Panel title={t('more.settings')}>
          <TileGrid
            tiles={[
              {
                icon: 'bell',
                tone: 'warning',
                label: t('notifications.title'),
                onPress: () => router.navigate(ROUTES.notificationSettings),
              },
              {
                icon: 'globe',
                tone: 'info',
                label: t('settings.language'),
                onPress: languageSheet.onOpen,
                ref: languageRef,
              },
              {
                icon: 'moon',
                tone: 'neutral',
                label: t('settings.appearance'),
                onPress: appearanceSheet.onOpen,
                ref: appearanceRef,
              },
            ]}
          />
        </Panel>
        <Panel title={t('more.support')}>
          <TileGrid
            tiles={[
              {
                icon: 'phone',
                tone: 'success',
                label: t('help.title'),
                onPress: () => router.navigate(ROUTES.help),
              },
              {
                icon: 'eye',
                tone: 'info',
                label: t('accessibility.title'),
                onPress: () => router.navigate(ROUTES.accessibility),
              },
              {
                icon: 'star',
                tone: 'accent',
                label: t('feedback.title'),
                onPress: () => router.navigate(ROUTES.feedback),
              },
            ]}
          />
        </Panel>
        <ActionButton
          variant="secondary"
          icon="log-out"
          label={t('signOut.action')}
          onPress={confirmSignOut}
        />
        <AppText variant="caption" isSecondary isCentered>
          {`${agency.appName} ${ports.device.appVersion}`}
        </AppText>
      </ScrollContent>
      <LanguageSheet {...languageSheet} />
      <AppearanceSheet {...appearanceSheet} />
    </Screen>
  );
}
