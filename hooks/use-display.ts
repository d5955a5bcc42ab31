import { createContext, useContext } from 'react';
import type { Palette } from '@/constants/colors';
import type { Formatter } from '@/rules/formatter';

export interface Display {
  palette: Palette;
  colorScheme: 'light' | 'dark';
  formatter: Formatter;
  isRightToLeft: boolean;
  /** The window's width divided by the font scale. */
  textWidth: number;
  /** Text has so little room that rows stack their parts and drop decoration. */
  isNarrow: boolean;
  /** A pinned footer would leave too little room for the content. */
  isShort: boolean;
}

export const DisplayContext = createContext<Display | null>(null);

export function useDisplay(): Display {
  const display = useContext(DisplayContext);
  if (!display) throw new Error('useDisplay was called outside DisplayContext.');
  return display;
}

export function usePalette(): Palette {
  return useDisplay().palette;
}

export function useFormatter(): Formatter {
  return useDisplay().formatter;
}
