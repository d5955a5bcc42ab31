import { setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '@/ports/system.port';

export const clipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};
