import { printToFileAsync } from 'expo-print';
import type { PdfPrinter } from '@/ports/media.port';

// The library's default is US Letter.
const A4_SIZE_PT = { width: 595, height: 842 };

export const printer: PdfPrinter = {
  async printHtml(html) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_PT });
    return uri;
  },
};
