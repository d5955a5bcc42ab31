import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { LinkedText } from '@/components/ui/linked-text';
import { RADIUS, SPACE } from '@/constants/layout';
import { useDisplay } from '@/hooks/use-display';
import { sortHistory } from '@/rules/case-status';
import type { Application } from '@/types/application.type';
import { createApplicationPill } from './application-row';

export function StatusTimeline({ application }: { application: Application }): ReactNode {
  const { palette, formatter } = useDisplay();
  const history = sortHistory(application);
  return (
    <View role="list">
      {history.map(({ status, at, note }, index) => {
        const { label, tone } = createApplicationPill(formatter.t, status);
        const isLast = index === history.length - 1;
        return (
          <View key={index} role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <View
                style={[
                  styles.dot,
                  { backgroundColor: isLast ? palette.tones[tone].foreground : palette.outline },
                ]}
              />
              {!isLast && <View style={[styles.line, { backgroundColor: palette.line }]} />}
            </View>
            <View style={[styles.texts, !isLast && styles.spaced]}>
              <AppText variant="label">{label}</AppText>
              <AppText variant="caption" isSecondary>
                {formatter.formatDateTime(at, 'longDate')}
              </AppText>
              {note !== '' && <LinkedText text={note} />}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACE.md },
  rail: { alignItems: 'center', paddingTop: 5, gap: SPACE.xs },
  dot: { width: 12, height: 12, borderRadius: RADIUS.full },
  line: { flex: 1, width: 2 },
  texts: { flex: 1 },
  spaced: { paddingBottom: SPACE.lg },
});
