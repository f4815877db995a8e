/** A place in the app's private area. The system may empty `cache/` while the app is closed. */
export type FilePath = `${'documents' | 'cache'}/${string}`;

interface SliceReader {
  /** Gives `length` bytes, fewer at the end of the file, and then none. */
  read(length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface SliceWriter {
  write(bytes: Uint8Array): Promise<void>;
  /** Rejects unless every byte reached the file. */
  close(): Promise<void>;
}

/** Nothing here is atomic. Missing parent folders are created. */
export interface Files {
  /** Null when there is no such file. */
  size(path: FilePath): Promise<number | null>;
  /** The names in a folder; none when it is missing. */
  list(folder: FilePath): Promise<string[]>;
  openReader(path: FilePath): Promise<SliceReader>;
  /** Starts the file afresh. */
  openWriter(path: FilePath): Promise<SliceWriter>;
  /** Reads all of a small UTF-8 file. */
  readText(path: FilePath): Promise<string>;
  /** Reads all of a small file, which the system encodes far faster than JavaScript can. */
  readBase64(path: FilePath): Promise<string>;
  /** Starts the file afresh. Characters that are not base64 may be skipped or refused. */
  writeBase64(path: FilePath, base64: string): Promise<void>;
  /** The target must not exist. */
  copy(from: FilePath, to: FilePath): Promise<void>;
  /** The target must not exist. */
  move(from: FilePath, to: FilePath): Promise<void>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: FilePath): Promise<void>;
  /** An address from which an image can be shown. */
  displayUri(path: FilePath): Promise<string>;
}
