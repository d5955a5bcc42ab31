import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { RADIUS, SPACE } from '@/constants/layout';
import { useDisplay } from '@/hooks/use-display';
import { useProfile } from '@/hooks/use-profile';

function getInitials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return first + (others.at(-1) ?? '');
}

export function ProfileHeader(): ReactNode {
  const { palette, isNarrow, formatter } = useDisplay();
  const { t, isolateNumber } = formatter;
  const profile = useProfile('cacheOnly').data;
  return (
    <View style={styles.header}>
      {!isNarrow && (
        <View aria-hidden style={[styles.avatar, { backgroundColor: palette.accent }]}>
          {profile ? (
            <AppText variant="cardTitle" color={palette.onAccent}>
              {getInitials(profile.displayName)}
            </AppText>
          ) : (
            <Icon name="user" color={palette.onAccent} />
          )}
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="section" role="heading">
          {profile?.displayName ?? t('tabs.more')}
        </AppText>
        {profile && (
          <AppText variant="caption" isSecondary selectable>
            {`${t('profile.clientNumber')} ${isolateNumber(profile.clientNumber)}`}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  avatar: {
    minWidth: 52,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  texts: { flex: 1 },
});
