import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import type { Runtime } from '@/client/runtime';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/constants/colors';
import { NARROW_WIDTH, SHORT_HEIGHT } from '@/constants/layout';
import { DisplayContext, type Display } from '@/hooks/use-display';
import { RuntimeContext } from '@/hooks/use-runtime';
import { isRightToLeft } from '@/i18n/languages';
import { createFormatter } from '@/rules/formatter';

function useResolvedDisplay({ ports, agency, i18n, preferences, language: languageStore }: Runtime): Display {
  const language = useStore(languageStore);
  const appearance = useStore(preferences.store, (state) => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  // The window's dimensions also change when the font scale does.
  const { width, height } = useWindowDimensions();
  const fontScale = ports.accessibility.getFontScale();
  const textWidth = width / fontScale;
  const isShort = height / fontScale < SHORT_HEIGHT;
  const formatter = useMemo(() => createFormatter(i18n, language, agency), [i18n, language, agency]);

  return useMemo(
    () => ({
      palette: colorScheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE,
      isRightToLeft: isRightToLeft(language),
      isNarrow: textWidth < NARROW_WIDTH,
      colorScheme,
      formatter,
      textWidth,
      isShort,
    }),
    [colorScheme, formatter, language, textWidth, isShort],
  );
}

export function AppProviders({ runtime, children }: { runtime: Runtime; children: ReactNode }): ReactNode {
  const { DirectionProvider } = runtime.ports;
  const display = useResolvedDisplay(runtime);
  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>
        <DisplayContext value={display}>
          <DirectionProvider language={display.formatter.language} isRightToLeft={display.isRightToLeft}>
            {children}
          </DirectionProvider>
        </DisplayContext>
      </I18nextProvider>
    </RuntimeContext>
  );
}
