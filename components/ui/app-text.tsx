import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  FONT_FAMILIES,
  NARROW_VARIANTS,
  SYSTEM_FONT_WEIGHTS,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '@/constants/typography';
import { useDisplay } from '@/hooks/use-display';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: string;
  isSecondary?: boolean;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  weight,
  color,
  isSecondary,
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { palette, isNarrow, isRightToLeft } = useDisplay();
  const {
    fontSize,
    lineHeight,
    weight: variantWeight,
  } = TEXT_VARIANTS[(isNarrow && NARROW_VARIANTS[variant]) || variant];
  const font = isRightToLeft
    ? { fontWeight: SYSTEM_FONT_WEIGHTS[weight ?? variantWeight] }
    : { fontFamily: FONT_FAMILIES[weight ?? variantWeight] };
  return (
    <Text
      {...textProps}
      android_hyphenationFrequency="normal"
      style={[
        styles.text,
        {
          ...font,
          fontSize,
          lineHeight,
          color: color ?? (isSecondary ? palette.secondaryText : palette.text),
          // React Native mirrors 'left' in a right-to-left layout.
          textAlign: isCentered ? 'center' : 'left',
        },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1, maxWidth: '100%' } });
