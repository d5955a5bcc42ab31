import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { SPACE } from '@/constants/layout';
import { useFormatter } from '@/hooks/use-display';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import type { Remote } from '@/hooks/use-remote';
import type { Overview } from '@/types/overview.type';

const NOON_HOUR = 12;
const EVENING_HOUR = 18;

function getTimeOfDay(now: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(now).getHours();
  if (hour < NOON_HOUR) return 'morning';
  return hour < EVENING_HOUR ? 'afternoon' : 'evening';
}

interface OverviewHeaderProps {
  overview: Remote<Overview>;
  now: number;
  today: string;
}

export function OverviewHeader({
  overview: { data, updatedAt, refreshData },
  now,
  today,
}: OverviewHeaderProps): ReactNode {
  const { t, getDate, formatTime, formatRelativeDateTime, joinFacts } = useFormatter();
  const { runAction, isRunning } = useExclusiveAction(refreshData);
  const time =
    getDate(updatedAt) === today ? formatTime(updatedAt) : formatRelativeDateTime(updatedAt, today);
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <AppText variant="page" role="heading">
          {t(`overview.greetings.${getTimeOfDay(now)}`)}
        </AppText>
        <AppText variant="caption" isSecondary>
          {data
            ? joinFacts([data.profile.displayName, t('stale.lastUpdated', { time })])
            : t('tabs.overview')}
        </AppText>
      </View>
      <IconButton icon="refresh-cw" label={t('actions.refresh')} isBusy={isRunning} onPress={runAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginEnd: -SPACE.sm },
  texts: { flex: 1 },
});
