import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { usePalette } from '@/hooks/use-display';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { Panel } from './panel';

const PULSE_DURATION_MS = 700;
const CARD_COUNT = 4;

/** Cards in the shape of the content that is loading. */
export function Placeholder({ hasHeadings }: { hasHeadings?: boolean }): ReactNode {
  const { t } = useTranslation();
  const fill = { backgroundColor: usePalette().line };
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return;
    const steps = [0.5, 1].map((toValue) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true }),
    );
    const pulse = Animated.loop(Animated.sequence(steps));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, isMotionReduced]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.cards, { opacity }]}
    >
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Panel key={index}>
          {hasHeadings && <View style={[styles.heading, fill]} />}
          <View style={styles.row}>
            <View style={[styles.tile, fill]} />
            <View style={styles.lines}>
              <View style={[styles.title, fill]} />
              <View style={[styles.subtitle, fill]} />
            </View>
          </View>
        </Panel>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  tile: { width: 46, height: 46, borderRadius: RADIUS.field },
  lines: { flex: 1, gap: SPACE.sm },
  heading: { width: '45%', height: 20, borderRadius: RADIUS.full },
  title: { width: '70%', height: 14, borderRadius: RADIUS.full },
  subtitle: { width: '40%', height: 10, borderRadius: RADIUS.full },
});
