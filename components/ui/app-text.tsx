import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  FONT_FAMILIES,
  NARROW_VARIANTS,
  DEFAULT_WEIGHTS,
  TEXT_SIZES,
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
  const shownVariant = (isNarrow && NARROW_VARIANTS[variant]) || variant;
  const weightStyles = isRightToLeft ? systemFontStyles : brandFontStyles;
  return (
    <Text
      {...textProps}
      android_hyphenationFrequency="normal"
      style={[
        styles.text,
        sizeStyles[shownVariant],
        weightStyles[weight ?? DEFAULT_WEIGHTS[variant] ?? 'bold'],
        // React Native mirrors 'left' in a right-to-left layout.
        {
          color: color ?? (isSecondary ? palette.secondaryText : palette.text),
          textAlign: isCentered ? 'center' : 'left',
        },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1, maxWidth: '100%' } });
const sizeStyles = StyleSheet.create(TEXT_SIZES);
const brandFontStyles = StyleSheet.create({
  regular: { fontFamily: FONT_FAMILIES.regular },
  semibold: { fontFamily: FONT_FAMILIES.semibold },
  bold: { fontFamily: FONT_FAMILIES.bold },
});
// Source Sans 3 has no Arabic glyphs, and the fallback for a missing glyph loses the weight.
const systemFontStyles = StyleSheet.create({
  regular: { fontWeight: '400' },
  semibold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
});
