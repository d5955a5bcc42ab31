import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/app-text';
import { Notice } from '@/components/ui/notice';
import { Divider, Panel } from '@/components/ui/panel';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SwitchRow } from '@/components/ui/switch-row';
import { useLinks } from '@/hooks/use-links';
import { useNotificationPermission, usePreference } from '@/hooks/use-preferences';
import { notificationPrefsSchema } from '@/types/push.type';

const CATEGORIES = notificationPrefsSchema.keyof().options;

export default function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { openSettings } = useLinks();
  const [prefs, setPrefs] = usePreference('notifications');
  const { permission = 'granted', requestPermission } = useNotificationPermission();
  const permissionAction =
    permission === 'denied'
      ? { label: t('actions.openSettings'), onPress: openSettings }
      : { label: t('notifications.allow'), onPress: requestPermission };
  return (
    <Screen title={t('notifications.title')}>
      <ScrollContent>
        {permission !== 'granted' && (
          <Notice
            tone="warning"
            icon="bell-off"
            text={t('notifications.denied')}
            actions={[permissionAction]}
          />
        )}
        <Panel>
          {CATEGORIES.map((category, index) => (
            <Fragment key={category}>
              {index > 0 && <Divider />}
              <SwitchRow
                label={t(`notifications.categories.${category}.label`)}
                hint={t(`notifications.categories.${category}.hint`)}
                isOn={prefs[category]}
                onChange={(isOn) => setPrefs({ ...prefs, [category]: isOn })}
              />
            </Fragment>
          ))}
        </Panel>
        <AppText variant="caption" isSecondary>
          {t('notifications.privacy')}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
