import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDisplay } from '@/hooks/use-display';

export type IconName = ComponentProps<typeof Feather>['name'];

const DIRECTIONAL_ICONS: IconName[] = ['chevron-left', 'chevron-right', 'send', 'log-out'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control around it carries the accessible name. */
export function Icon({ name, size = 20, color }: IconProps): ReactNode {
  const { palette, isRightToLeft } = useDisplay();
  const isMirrored = isRightToLeft && DIRECTIONAL_ICONS.includes(name);
  return (
    <View aria-hidden style={[{ width: size, height: size }, isMirrored && styles.mirrored]}>
      <Feather name={name} size={size} color={color ?? palette.secondaryText} />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
