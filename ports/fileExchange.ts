import type { FilePath } from './files';

export interface PickedFile {
  /** A copy under `cache/picked`, which the caller moves or removes. */
  path: FilePath;
  name: string;
  mimeType: string;
  /** Measured, since pickers can report none. */
  sizeBytes: number;
}

export type SizeCheck = (bytes: number) => void;

/** How files enter and leave the app. */
export interface FileExchange {
  /**
   * Null when the user cancels. `checkSize` throws to refuse a file. It is given the reported size
   * before anything is copied, and then the measured one.
   */
  pick(checkSize?: SizeCheck): Promise<PickedFile | null>;
  /** Shares under the path's last name. Also resolves when the user cancels. */
  share(path: FilePath, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Shows a file in whichever app the system has for it. */
  open(path: FilePath, mimeType: string): Promise<void>;
}

/** A folder outside the app, which stays usable after a restart. */
export interface Folder {
  address: string;
  name: string;
}

export interface Folders {
  /** Null when the user cancels. */
  pick(): Promise<Folder | null>;
  /** False once it is gone, or the app may no longer use it. */
  canReach(folder: Folder): Promise<boolean>;
  /** Keeps the path's last name, which must be new there. Gives the file's address. */
  moveInto(folder: Folder, path: FilePath): Promise<string>;
  /** Removes the file at an address that `moveInto` gave, if it is still there. */
  remove(address: string): Promise<void>;
}
