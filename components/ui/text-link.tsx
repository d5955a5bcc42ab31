import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '@/hooks/use-display';
import type { Action } from './action-button';
import { AppText } from './app-text';
import { Touchable } from './touchable';

interface TextLinkProps extends Action {
  /** A link in another color than the accent is underlined. */
  color?: string;
  spokenLabel?: string;
  isCentered?: boolean;
}

export function TextLink({ label, onPress, color, spokenLabel, isCentered }: TextLinkProps): ReactNode {
  const { accent } = usePalette();
  return (
    <Touchable label={spokenLabel ?? label} onPress={() => onPress()} style={styles.link}>
      <AppText
        weight="semibold"
        color={color ?? accent}
        isCentered={isCentered}
        style={color !== undefined && styles.underlined}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', maxWidth: '100%' },
  underlined: { textDecorationLine: 'underline' },
});
