import type { Printer } from '@/ports/printer';
import type { MemoryFiles } from './memoryFiles';

export class MemoryPrinter implements Printer {
  printed: string[] = [];
  files: MemoryFiles;

  constructor(files: MemoryFiles) {
    this.files = files;
  }

  async print(html: string) {
    this.printed.push(html);
  }
}
