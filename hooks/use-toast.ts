import { showMessage } from 'react-native-flash-message';
import { FONT_FAMILIES, TEXT_SIZES } from '@/constants/typography';
import { usePalette } from './use-display';
import { usePorts } from './use-runtime';

/** For confirmations only. Errors stay inline. */
export function useToast(): (message: string) => void {
  const { accessibility } = usePorts();
  const palette = usePalette();
  const { fontSize, lineHeight } = TEXT_SIZES.label;
  return (message) => {
    showMessage({
      message,
      backgroundColor: palette.text,
      color: palette.page,
      titleStyle: { fontFamily: FONT_FAMILIES.semibold, fontSize, lineHeight, marginBottom: 0 },
    });
    accessibility.announce(message);
  };
}
