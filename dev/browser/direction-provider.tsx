import { useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import type { DirectionProviderProps } from '@/ports/ui.port';

export function DirectionProvider({ language, isRightToLeft, children }: DirectionProviderProps): ReactNode {
  const dir = isRightToLeft ? 'rtl' : 'ltr';
  useLayoutEffect(() => {
    Object.assign(document.documentElement, { dir, lang: language });
  }, [dir, language]);
  // react-native-web resolves start and end from `dir`, a prop that React Native's types lack.
  const webProps = { dir };
  return (
    <View {...webProps} style={{ flex: 1 }}>
      {children}
    </View>
  );
}
