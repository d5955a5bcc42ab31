import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/constants/layout';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE;
}

export function Column({ gap = 'md', style, ...viewProps }: StackProps): ReactNode {
  return <View {...viewProps} style={[{ gap: SPACE[gap] }, style]} />;
}

/** Wraps when its children do not fit, as with large text. */
export function Row({
  gap = 'sm',
  isSpread,
  style,
  ...viewProps
}: StackProps & { isSpread?: boolean }): ReactNode {
  return (
    <View {...viewProps} style={[styles.row, isSpread && styles.spread, { columnGap: SPACE[gap] }, style]} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: SPACE.sm, maxWidth: '100%' },
  spread: { justifyContent: 'space-between' },
});
