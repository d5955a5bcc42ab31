import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { usePalette } from '@/hooks/use-display';
import type { Action } from './action-button';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

export interface IconAction extends Action {
  icon: IconName;
}

interface IconButtonProps extends IconAction {
  variant?: 'plain' | 'inset' | 'primary' | 'onGradient';
  isBusy?: boolean;
  isDisabled?: boolean;
  isExpanded?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'plain',
  isBusy,
  isDisabled,
  isExpanded,
}: IconButtonProps): ReactNode {
  const palette = usePalette();
  const [color, backgroundColor] = {
    plain: [palette.secondaryText],
    inset: [palette.secondaryText, palette.inset],
    primary: [palette.onAccent, palette.accent],
    onGradient: [palette.onGradient],
  }[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      aria-busy={isBusy}
      aria-expanded={isExpanded}
      style={[styles.button, { backgroundColor }]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.field },
});
