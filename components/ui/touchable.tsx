import type { ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { MIN_TARGET_SIZE } from '@/constants/layout';
import { useIsConcealed } from '@/hooks/use-lock';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  label: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: a role, an accessible name, a minimum size and pressed feedback. */
export function Touchable({ label, role = 'button', style, ...pressableProps }: TouchableProps): ReactNode {
  return (
    <Pressable
      {...pressableProps}
      // iOS has no trait for a tab, and VoiceOver would read it as plain text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      // A hardware keyboard must not reach controls beneath the lock screen.
      focusable={!useIsConcealed()}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, (pressed || pressableProps.disabled) && styles.dimmed]}
    />
  );
}

/** Joins the parts of a row into one spoken sentence. */
export function joinLabelParts(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ').replaceAll(' · ', ', ');
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  dimmed: { opacity: 0.55 },
});
