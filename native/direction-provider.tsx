import { LocaleProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DirectionProviderProps } from '@/ports/ui.port';

/**
 * Descendants, modals included, inherit the `direction` style, and LocaleProvider mirrors the navigators.
 * I18nManager.forceRTL would need a restart, so I18nManager.isRTL does not reflect the app's language.
 */
export function DirectionProvider({ isRightToLeft, children }: DirectionProviderProps): ReactElement {
  const direction = isRightToLeft ? 'rtl' : 'ltr';
  return (
    <LocaleProvider direction={direction}>
      <View style={[styles.fill, { direction }]}>{children}</View>
    </LocaleProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
