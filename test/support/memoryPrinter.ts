import type { FilePath } from '@/ports/files';
import type { Printer } from '@/ports/printer';
import type { MemoryFiles } from './memoryFiles';

/** Its files hold the HTML, so that a test can read what was on the page. */
export class MemoryPrinter implements Printer {
  printed: string[] = [];
  fileType = { extension: 'pdf', mimeType: 'application/pdf' };
  private files: MemoryFiles;

  constructor(files: MemoryFiles) {
    this.files = files;
  }

  async print(html: string) {
    this.printed.push(html);
  }

  async printToFile(html: string, to: FilePath) {
    this.files.contents.set(to, new TextEncoder().encode(html));
  }
}
