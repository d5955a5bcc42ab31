import type { ReactNode, Ref } from 'react';
import { ActivityIndicator, StyleSheet, type View } from 'react-native';
import { LIGHT_PALETTE, type Palette } from '@/constants/colors';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '@/constants/layout';
import { useDisplay } from '@/hooks/use-display';
import { usePorts } from '@/hooks/use-runtime';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'quiet' | 'danger' | 'onGradient';

export interface Action {
  label: string;
  onPress(): void;
  icon?: IconName;
}

interface ActionButtonProps extends Action {
  variant?: ButtonVariant;
  /** Sized to its label, for a row of actions. */
  isCompact?: boolean;
  isBusy?: boolean;
  /** Distinguishes buttons with the same label. It must contain `label`. */
  spokenLabel?: string;
  ref?: Ref<View>;
}

function getColors(
  variant: ButtonVariant,
  palette: Palette,
): { text: string; fill?: string; border?: string } {
  const { danger } = palette.tones;
  return {
    primary: { text: palette.onAccent, fill: palette.accent },
    secondary: { text: palette.text, fill: palette.card, border: palette.outline },
    quiet: { text: palette.secondaryText },
    danger: { text: danger.foreground, fill: danger.background, border: danger.foreground },
    onGradient: { text: LIGHT_PALETTE.accent, fill: palette.onGradient },
  }[variant];
}

export function ActionButton({
  label,
  onPress,
  icon,
  variant = 'primary',
  isCompact,
  isBusy,
  spokenLabel,
  ref,
}: ActionButtonProps): ReactNode {
  const { palette, isNarrow } = useDisplay();
  const { haptics } = usePorts();
  const { text, fill, border } = getColors(variant, palette);

  function handlePress(): void {
    if (variant === 'primary') haptics.playImpact('medium');
    onPress();
  }

  return (
    <Touchable
      ref={ref}
      label={spokenLabel ?? label}
      aria-busy={isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.regular,
        { backgroundColor: fill, borderColor: border, borderWidth: border ? 1 : 0 },
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={text} />}
      {icon && !isBusy && !isNarrow && <Icon name={icon} size={18} color={text} />}
      <AppText variant="label" weight={isCompact ? 'semibold' : 'bold'} color={text} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    maxWidth: '100%',
  },
  regular: { minHeight: CONTROL_HEIGHT, borderRadius: RADIUS.card },
  compact: { borderRadius: RADIUS.field },
});
