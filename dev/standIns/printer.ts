import type { Printer } from '@/ports/printer';
import { putBlob } from './files';

const FRAME_ID = 'printed-page';

/** A browser makes a PDF only from its print dialog, so the shared file is the page itself. */
export const printer: Printer = {
  async print(html) {
    document.getElementById(FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      id: FRAME_ID,
      hidden: true,
      srcdoc: html,
    });
    frame.onload = () => frame.contentWindow?.print();
    document.body.append(frame);
  },
  printToFile: (html, to) => putBlob(to, new Blob([html])),
  fileType: { extension: 'html', mimeType: 'text/html' },
};
