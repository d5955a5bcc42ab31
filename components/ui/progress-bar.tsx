import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePalette } from '@/hooks/use-display';

const ANNOUNCED_STEP_PERCENT = 25;

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const percent = Math.round(fraction * 100);
  const announcedPercent = percent - (percent % ANNOUNCED_STEP_PERCENT);
  useAnnouncement(
    announcedPercent > 0 ? t('common.progress', { label, percent: announcedPercent }) : undefined,
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: palette.line }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: palette.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 6, borderRadius: RADIUS.full } });
