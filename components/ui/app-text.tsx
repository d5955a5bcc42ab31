import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { FONT_FAMILIES, TEXT_STYLES, type FontWeight, type TextVariant } from '@/constants/typography';
import { usePalette } from '@/hooks/use-display';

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
  const palette = usePalette();
  return (
    <Text
      {...textProps}
      android_hyphenationFrequency="normal"
      style={[
        styles.text,
        variantStyles[variant],
        weight && { fontFamily: FONT_FAMILIES[weight] },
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

const variantStyles = StyleSheet.create(TEXT_STYLES);
const styles = StyleSheet.create({ text: { flexShrink: 1, maxWidth: '100%' } });
