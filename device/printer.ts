import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { type FilePrintOptions, printAsync, printToFileAsync } from 'expo-print';
import type { Printer } from '@/ports/printer';
import { targetAt } from './files';

// In points.
const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
const MARGIN = 42;

const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH', 'CL', 'CO'];

/** How iOS reports that the user closed the print dialog. */
const CANCELLED = 'ERR_PRINT_INCOMPLETE';

function onPaper(html: string): FilePrintOptions {
  const paper = LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '') ? LETTER : A4;
  return {
    html,
    ...paper,
    // Only iOS reads these; Android takes its margins from the page's own `@page` rule.
    margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
    // Android would otherwise print at the phone's text size.
    textZoom: 100,
  };
}

export const printer: Printer = {
  async print(html) {
    try {
      await printAsync(onPaper(html));
    } catch (error) {
      if ((error as { code?: string }).code !== CANCELLED) throw error;
    }
  },
  async printToFile(html, to) {
    const { uri } = await printToFileAsync(onPaper(html));
    await new File(uri).move(targetAt(to));
  },
  fileType: { extension: 'pdf', mimeType: 'application/pdf' },
};
