import { showMessage } from 'react-native-flash-message';
import { TEXT_STYLES } from '@/constants/typography';
import { usePalette } from './use-display';
import { usePorts } from './use-runtime';

/** For confirmations only. Errors stay inline. */
export function useToast(): (message: string) => void {
  const { accessibility } = usePorts();
  const palette = usePalette();
  return (message) => {
    showMessage({
      message,
      backgroundColor: palette.text,
      color: palette.page,
      titleStyle: TEXT_STYLES.label,
    });
    accessibility.announce(message);
  };
}
