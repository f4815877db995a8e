import type { PickedFile, SizeCheck } from './fileExchange';

export type FileSource = 'camera' | 'photos' | 'files';

/** Where documents come from. */
export interface Pickers {
  hasCamera: boolean;
  /** Whether the camera may be used. The system asks the user, unless they have already decided. */
  askForCamera(): Promise<boolean>;
  /**
   * None when the user cancels. Each file comes in or fails by itself, and leaves no other copy.
   * Photos have no name.
   */
  pickFrom(source: FileSource, checkSize: SizeCheck): Promise<PromiseSettledResult<PickedFile>[]>;
}
