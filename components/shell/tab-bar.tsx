import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { joinLabelParts, Touchable } from '@/components/ui/touchable';
import { MAX_CONTENT_WIDTH, RADIUS, SPACE } from '@/constants/layout';
import { useDisplay } from '@/hooks/use-display';
import { useUnreadMail } from '@/hooks/use-mail';

const MAX_BADGE_COUNT = 99;
/** Below this text width, five labels no longer fit side by side. */
const MIN_LABELLED_WIDTH = 320;
/** Below this text width, a long label needs more than a fifth of the bar. */
const MIN_EQUAL_TABS_WIDTH = 384;

export const TABS = [
  { name: 'overview', icon: 'home' },
  { name: 'mailboxes', icon: 'mail' },
  { name: 'appointments', icon: 'calendar' },
  { name: 'documents', icon: 'file-text' },
  { name: 'more', icon: 'more-horizontal' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { palette, textWidth } = useDisplay();
  const unreadMail = useUnreadMail();
  const unreadCount = unreadMail ? unreadMail.benefits.count + unreadMail.placement.count : 0;
  const hasLabels = textWidth >= MIN_LABELLED_WIDTH;

  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: palette.page, borderColor: palette.line, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected ? palette.accent : palette.secondaryText;
          const count = name === 'mailboxes' ? unreadCount : 0;
          return (
            <Touchable
              key={name}
              role="tab"
              label={joinLabelParts([t(`tabs.${name}`), count > 0 && t('mail.unreadCount', { count })])}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={[
                styles.tab,
                textWidth >= MIN_EQUAL_TABS_WIDTH && styles.equalTab,
                { borderColor: isSelected ? palette.accent : palette.page },
              ]}
            >
              <View style={styles.glyph}>
                <Icon name={icon} size={hasLabels ? 22 : 30} color={color} />
                {count > 0 && (
                  <View
                    style={[
                      styles.badge,
                      hasLabels ? styles.cornerBadge : styles.inlineBadge,
                      { backgroundColor: palette.accent },
                    ]}
                  >
                    <AppText variant="tab" color={palette.onAccent} isCentered>
                      {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
                    </AppText>
                  </View>
                )}
              </View>
              {hasLabels && (
                <AppText variant="tab" color={color} isCentered>
                  {t(`tabs.${name}`)}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tab: {
    flexGrow: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderTopWidth: 2,
  },
  equalTab: { flexBasis: 0 },
  glyph: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  badge: { minWidth: 18, paddingHorizontal: SPACE.xs, paddingVertical: 1, borderRadius: RADIUS.full },
  inlineBadge: { paddingHorizontal: SPACE.sm, marginStart: 2 },
  cornerBadge: { position: 'absolute', top: -6, start: '50%', marginStart: SPACE.xs },
});
