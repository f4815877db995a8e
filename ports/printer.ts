import type { FilePath } from './files';

/** Lays out a page of HTML, which must load nothing, on paper. */
export interface Printer {
  /** Opens the system's print dialog. Also resolves when the user cancels. */
  print(html: string): Promise<void>;
  /** The target must not exist. */
  printToFile(html: string, to: FilePath): Promise<void>;
  /** What `printToFile` writes: a PDF on a phone. */
  fileType: { extension: string; mimeType: string };
}
